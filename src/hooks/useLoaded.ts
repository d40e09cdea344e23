import { useEffect, useState } from 'react';

interface Loaded<Value> {
  /** Undefined while it loads, and null after a failure. */
  value: Value | null | undefined;
  retry(): void;
}

/** The result of `load`, which must be a stable function. */
export const useLoaded = <Value>(load: () => Promise<Value>): Loaded<Value> => {
  const [value, setValue] = useState<Value | null>();
  const isWanted = value === undefined;
  useEffect(() => {
    if (isWanted) load().then(setValue, () => setValue(null));
  }, [load, isWanted]);
  return { value, retry: () => setValue(undefined) };
};
