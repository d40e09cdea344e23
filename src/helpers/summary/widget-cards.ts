// The words of the two widgets.
import { isKpCurrent, KP_PERIOD_MS } from '@/astro/aurora';
import { toMs } from '@/astro/time';

import { CHANCE_NAMES, describeKp, formatKp } from '../kp';
import { formatLaunchTime, splitLaunchName } from '../launches';
import type { Palette } from '../theme';
import { paletteFor } from '../theme';
import { timeFormat } from '../times';
import type { Summary } from './summary';
import {
  NEEDS_UPDATE,
  nightOf,
  orbitWarning,
  passesAt,
  summaryEndMs,
} from './timeline';

export type CardColors = Pick<
  Palette,
  'card' | 'ink' | 'muted' | 'accent' | 'warning'
>;

/** A line that is not wanted is empty, since iOS cannot store a null. */
export interface WidgetCard {
  heading: string;
  figure: string;
  detail: string;
  /** Stale or sample. */
  warning: string;
  /** Left out where room is short. */
  footer: string;
  url: string;
  colors: CardColors;
}

/** The scheme is that of app.json. */
export const linkTo = (route: string): string => `satpass:/${route}`;

export const cardColors = ({ redMode }: Summary): CardColors => {
  const { card, ink, muted, accent, warning } = paletteFor(redMode);
  return { card, ink, muted, accent, warning };
};

export const passCard = (summary: Summary, ms: number): WidgetCard => {
  const { passes, whyNone } = passesAt(summary, ms);
  const [pass] = passes;
  const night = nightOf(summary, ms);
  const format = timeFormat(summary.timeZone);
  return {
    heading: pass?.name ?? 'Next pass',
    figure: pass ? format.pattern(pass.startMs, 'EEE HH:mm') : '',
    detail: pass?.course ?? whyNone,
    warning: orbitWarning((pass ?? summary.sky)?.epoch, ms),
    footer: [
      pass && format.zone(pass.startMs),
      night &&
        `Tonight scores ${night.score}${night.cloudsKnown ? '' : ', clouds unknown'}`,
    ]
      .filter(Boolean)
      .join(' · '),
    url: linkTo(pass ? `/pass/${pass.id}` : '/tonight'),
    colors: cardColors(summary),
  };
};

const nextLaunchLine = (summary: Summary, ms: number): string => {
  const { isSample, coming } = summary.launches;
  const launch = coming.find(({ netTime }) => toMs(netTime) > ms);
  return launch && ms < summaryEndMs(summary)
    ? `${isSample ? 'Sample' : 'Next'} launch: ${splitLaunchName(launch.name).mission}, ${formatLaunchTime(launch, timeFormat(summary.timeZone))}`
    : '';
};

export const weatherCard = (summary: Summary, ms: number): WidgetCard => {
  const { measured, forecast, isSample } = summary.kp;
  const current = measured && isKpCurrent(measured.time, ms) ? measured : null;
  const reading =
    current ??
    forecast.find(
      ({ time }) =>
        toMs(time) <= ms &&
        ms < Math.min(toMs(time) + KP_PERIOD_MS, summaryEndMs(summary)),
    );
  const chance = reading?.chance
    ? `. ${CHANCE_NAMES[reading.chance]} aurora chance`
    : '';
  return {
    heading: reading && !current ? 'Kp forecast' : 'Space weather',
    figure: reading ? `Kp ${formatKp(reading.kp)}` : '',
    detail: reading ? describeKp(reading.kp) + chance : NEEDS_UPDATE,
    warning: isSample ? 'Sample' : reading ? '' : 'No recent Kp',
    footer: nextLaunchLine(summary, ms),
    url: linkTo('/space-weather'),
    colors: cardColors(summary),
  };
};
