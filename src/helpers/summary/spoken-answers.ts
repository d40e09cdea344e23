// What Siri says.
import { compassPoint, formatCount } from '../figures';
import { scoreVerdict, toMinute } from '../night-text';
import { timeFormat } from '../times';
import type { Summary } from './summary';
import {
  NEEDS_LOCATION,
  NEEDS_UPDATE,
  nightOf,
  orbitWarning,
  passesAt,
} from './timeline';

const POINTS: Record<string, string> = {
  N: 'north',
  E: 'east',
  S: 'south',
  W: 'west',
};

const direction = (azDeg: number): string =>
  compassPoint(azDeg, 8).replace(/./g, (letter) => POINTS[letter]!);

const sentences = (...parts: (string | false)[]): string =>
  parts
    .filter(Boolean)
    .map((part) => `${part}.`)
    .join(' ');

export const nextPassAnswer = (summary: Summary, ms: number): string => {
  const { passes, whyNone } = passesAt(summary, ms);
  const [pass] = passes;
  const warning = orbitWarning((pass ?? summary.sky)?.epoch, ms);
  if (!pass) return sentences(whyNone, warning);
  const { rise, peak } = pass.points;
  const when = timeFormat(summary.timeZone).pattern(
    pass.startMs,
    "EEEE 'at' h:mm a",
  );
  return sentences(
    `${pass.name} appears on ${when} in the ${direction(rise.azDeg)}, and reaches ${peak.elDeg} degrees in the ${direction(peak.azDeg)}`,
    warning,
  );
};

export const tonightAnswer = (summary: Summary, ms: number): string => {
  const night = nightOf(summary, ms);
  if (!night) return sentences(summary.sky ? NEEDS_UPDATE : NEEDS_LOCATION);
  const { score, cloudsKnown, dark, overMs } = night;
  const clock = (at: number): string =>
    timeFormat(summary.timeZone).pattern(toMinute(at), 'h:mm a');
  const passes = passesAt(summary, ms).passes.filter(
    ({ startMs }) => startMs < overMs,
  );
  return sentences(
    `${scoreVerdict(score)}: ${score} out of 100${cloudsKnown ? '' : ', with clouds unknown'}`,
    dark
      ? `Dark from ${clock(dark.startMs)} to ${clock(dark.endMs)}`
      : 'It does not get fully dark',
    passes.length > 0 &&
      `${formatCount(passes.length, 'bright pass', 'bright passes')} to come`,
    orbitWarning(passes[0]?.epoch, ms),
  );
};
