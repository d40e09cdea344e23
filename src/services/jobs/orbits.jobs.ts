import { readElementsInSteps } from '@/formats/elements/read';
import type { ElementsReading } from '@/formats/elements/reading';
import { BATCH_SIZE } from '@/formats/elements/reading';

import type { Job } from './job';

/** Hands the reading back in parts, so that no single message is large enough to stall a frame. */
export const readOrbits: Job<string, ElementsReading> = function* (text) {
  const steps = readElementsInSteps(text);
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield { progress: step.value };

  const { elements, problems } = step.value;
  const count = Math.max(elements.length, problems.length);
  for (let from = 0; from < count; from += BATCH_SIZE) {
    const part = {
      elements: elements.slice(from, from + BATCH_SIZE),
      problems: problems.slice(from, from + BATCH_SIZE),
    };
    yield { progress: 1, items: [part] };
  }
};
