export interface JobUpdate<Item> {
  /** From 0 to 1. */
  progress: number;
  /** Results found since the last update. */
  items?: Item[];
}

/**
 * Long, pure work. It yields every few milliseconds, so that it can report, share the thread and be
 * stopped. Input and items cross threads as JSON.
 */
export type Job<Input, Item> = (
  input: Input,
) => Generator<JobUpdate<Item>, void>;
