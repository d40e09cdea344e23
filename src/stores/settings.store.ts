import { z } from 'zod';

import { createPersistedStore } from './persisted';

export const GLOBE_STYLES = [
  'realistic',
  'nightLights',
  'vector',
  'minimal',
] as const;

export type GlobeStyle = (typeof GLOBE_STYLES)[number];

export const GLOBE_STYLE_NAMES: Record<GlobeStyle, string> = {
  realistic: 'Realistic',
  nightLights: 'Night Lights',
  vector: 'Vector',
  minimal: 'Minimal',
};

export const NUMBER_SETTINGS = {
  minElevationDeg: { min: 0, max: 89, initial: 10 },
  maxMagnitude: { min: -5, max: 12, initial: 3.5 },
  headsUpMinutes: { min: 1, max: 720, initial: 30 },
  goOutsideMinutes: { min: 0, max: 60, initial: 3 },
  kpThreshold: { min: 1, max: 9, initial: 5 },
};

export type NumberSetting = keyof typeof NUMBER_SETTINGS;

const numberSetting = (key: NumberSetting): z.ZodDefault<z.ZodNumber> => {
  const { min, max, initial } = NUMBER_SETTINGS[key];
  return z.number().min(min).max(max).default(initial);
};

const schema = z.object({
  onboarded: z.boolean().default(false),
  redMode: z.boolean().default(false),
  globeStyle: z.enum(GLOBE_STYLES).default('realistic'),
  units: z.enum(['metric', 'imperial']).default('metric'),
  minElevationDeg: numberSetting('minElevationDeg'),
  maxMagnitude: numberSetting('maxMagnitude'),
  headsUpMinutes: numberSetting('headsUpMinutes'),
  goOutsideMinutes: numberSetting('goOutsideMinutes'),
  kpThreshold: numberSetting('kpThreshold'),
});

export type Settings = z.infer<typeof schema>;

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  title: 'Your settings',
  version: 1,
  schema,
});

/** Why these settings cannot stand together, if so. */
export const settingConflict = ({
  headsUpMinutes,
  goOutsideMinutes,
}: Settings): string | undefined =>
  headsUpMinutes > goOutsideMinutes
    ? undefined
    : 'The heads-up must come before the "go outside" alert.';
