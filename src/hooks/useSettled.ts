import { useEffect, useState } from 'react';

const REST_MS = 120;

/** A value as it was when it last came to rest, for work too heavy to repeat at every frame of a drag. */
export const useSettled = <Value>(value: Value): Value => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
};
