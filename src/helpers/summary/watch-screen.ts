// The watch app's one screen. targets/watch/PhoneLink.swift decodes these shapes.
import { compassPoint, formatDegrees, formatMagnitude } from '../figures';
import { timeFormat } from '../times';
import type { Summary, SummaryPass } from './summary';
import { orbitWarning, passesAt } from './timeline';

const PASSES_SHOWN = 4;

export interface WatchScreen {
  redMode: boolean;
  /** The time zone, or why there is no pass. */
  note: string;
  warning: string;
  passes: { id: string; name: string; when: string; lines: string[] }[];
}

const place = ({ azDeg, elDeg }: SummaryPass['points']['peak']): string =>
  `${compassPoint(azDeg)}, ${formatDegrees(elDeg)} up`;

export const watchScreen = (summary: Summary, ms: number): WatchScreen => {
  const { passes, whyNone } = passesAt(summary, ms);
  const shown = passes.slice(0, PASSES_SHOWN);
  const format = timeFormat(summary.timeZone);
  const [oldest = summary.sky?.epoch] = shown.map(({ epoch }) => epoch).sort();
  return {
    redMode: summary.redMode,
    note: shown[0] ? format.zone(shown[0].startMs) : whyNone,
    warning: orbitWarning(oldest, ms),
    passes: shown.map(({ id, name, startMs, points, maxMag }) => ({
      id,
      name,
      when: format.pattern(startMs, 'EEE HH:mm'),
      lines: [
        `Appears ${place(points.rise)}`,
        `Highest ${place(points.peak)}`,
        `Ends ${place(points.set)}`,
        `Magnitude ${formatMagnitude(maxMag)}`,
      ],
    })),
  };
};
