import { findMinimum, findRoot } from './solve';
import type { Span } from './time';

/**
 * The parts of a span in which `curve` is positive. It is sampled every `stepMs`, and each turning
 * point is refined, so a brief crossing between two samples is found too.
 */
export const spansAbove = (
  curve: (ms: number) => number,
  { startMs, endMs }: Span,
  stepMs: number,
  toleranceMs: number,
): Span[] => {
  const count = Math.max(1, Math.ceil((endMs - startMs) / stepMs));
  const at = (ms: number): { ms: number; value: number } => ({
    ms,
    value: curve(ms),
  });
  const grid = Array.from({ length: count + 1 }, (_, index) =>
    at(startMs + ((endMs - startMs) * index) / count),
  );

  const turns = grid.flatMap((point, index) => {
    const side = point.value > 0 ? 1 : -1;
    const before = grid[index - 1] ?? point;
    const after = grid[index + 1] ?? point;
    const gap = side * point.value;
    const rises = [side * before.value - gap, side * after.value - gap];
    const mayHideCrossing =
      Math.min(...rises) >= 0 && gap <= Math.max(...rises);
    return mayHideCrossing
      ? [
          at(
            findMinimum(
              (ms) => side * curve(ms),
              before.ms,
              after.ms,
              toleranceMs,
            ),
          ),
        ]
      : [];
  });

  const points = [...grid, ...turns].sort((a, b) => a.ms - b.ms);
  const spans: Span[] = grid[0]!.value > 0 ? [{ startMs, endMs }] : [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    if (!before || before.value > 0 === point.value > 0) return;
    const ms = findRoot(
      curve,
      before.ms,
      point.ms,
      toleranceMs,
      before.value,
      point.value,
    );
    if (point.value > 0) spans.push({ startMs: ms, endMs });
    else spans[spans.length - 1]!.endMs = ms;
  });
  return spans;
};
