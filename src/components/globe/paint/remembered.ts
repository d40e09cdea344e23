/** Makes each value once. */
export const remembered = <Value>(make: (key: string) => Value) => {
  const values = new Map<string, Value>();
  return (key: string): Value => {
    if (!values.has(key)) values.set(key, make(key));
    return values.get(key)!;
  };
};
