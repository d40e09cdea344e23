import { useEffect, useState } from 'react';

import { messageOf } from '@/helpers/errors';
import type {
  JobInput,
  JobItem,
  JobName,
} from '@/services/jobs/runner.service';
import { runJob } from '@/services/jobs/runner.service';

import { useIsOnScreen } from './useIsOnScreen';

export interface JobState<Item> {
  items: Item[];
  progress: number;
  done: boolean;
  error?: string;
}

const WAITING: JobState<never> = { items: [], progress: 0, done: false };

/**
 * Runs a job whenever `input`, which must be memoised, changes; `null` runs nothing. An unfinished
 * job stops when the user leaves the screen, and starts again on return.
 */
export const useJob = <Name extends JobName>(
  name: Name,
  input: JobInput<Name> | null,
): JobState<JobItem<Name>> => {
  const [latest, setLatest] = useState<{
    input: unknown;
    state: JobState<JobItem<Name>>;
  }>();
  const state = latest?.input === input ? latest.state : WAITING;
  const shouldRun = useIsOnScreen() && !state.done;

  useEffect(() => {
    if (input === null || !shouldRun) return undefined;
    const controller = new AbortController();
    const show = (next: JobState<JobItem<Name>>): void => {
      if (!controller.signal.aborted) setLatest({ input, state: next });
    };
    runJob(name, input, {
      signal: controller.signal,
      onProgress: (progress, items) => show({ items, progress, done: false }),
    }).then(
      (items) => show({ items, progress: 1, done: true }),
      (error: unknown) =>
        show({ ...WAITING, done: true, error: messageOf(error) }),
    );
    return () => controller.abort();
  }, [name, input, shouldRun]);

  return state;
};
