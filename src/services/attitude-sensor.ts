import type { Attitude } from '@/astro/attitude';

export interface AttitudeSensor {
  isPresent(): Promise<boolean>;
  /** Shows the system's question only if `mayAsk`. */
  isAllowed(mayAsk: boolean): Promise<boolean>;
  /** Returns the way to stop. */
  watch(listener: (attitude: Attitude) => void): () => void;
}
