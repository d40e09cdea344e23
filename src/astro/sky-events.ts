import table from '@assets/events/table.json';
import { SearchMoonPhase } from 'astronomy-engine';

import { DAY_MS, HOUR_MS } from './constants';
import { toIso } from './time';

export interface SkyEvent {
  id: string;
  type: 'meteor' | 'solarEclipse' | 'lunarEclipse' | 'fullMoon' | 'newMoon';
  peakTime: string;
  title: string;
  detail?: string;
}

type Entry = Omit<SkyEvent, 'id'>;

/** An event is still under way for a while after its peak. */
const LINGER_MS = 3 * HOUR_MS;

const moonPhases = (
  type: Entry['type'],
  title: string,
  elongationDeg: number,
  startMs: number,
  endMs: number,
): Entry[] => {
  const phases: Entry[] = [];
  const next = (fromMs: number): number =>
    SearchMoonPhase(elongationDeg, new Date(fromMs), 40)!.date.getTime();
  for (let ms = next(startMs); ms < endMs; ms = next(ms + 27 * DAY_MS))
    phases.push({ type, title, peakTime: toIso(ms) });
  return phases;
};

/** Meteor peaks and eclipses from the bundled table (2024 to 2040), and computed Full and New Moons, in order. */
export const upcomingSkyEvents = (nowMs: number, days: number): SkyEvent[] => {
  const startMs = nowMs - LINGER_MS;
  const endMs = nowMs + days * DAY_MS;
  const [start, end] = [toIso(startMs), toIso(endMs)];
  return [
    ...(table as Entry[]).filter(
      ({ peakTime }) => peakTime >= start && peakTime < end,
    ),
    ...moonPhases('newMoon', 'New Moon', 0, startMs, endMs),
    ...moonPhases('fullMoon', 'Full Moon', 180, startMs, endMs),
  ]
    .sort((a, b) => Date.parse(a.peakTime) - Date.parse(b.peakTime))
    .map((entry) => ({
      ...entry,
      id: `${entry.title} ${entry.peakTime.slice(0, 10)}`,
    }));
};
