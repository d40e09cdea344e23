import { create } from 'zustand';

interface StorageHealth {
  /** Sentences for the user, by what failed. */
  problems: Record<string, string>;
}

export const useStorageHealthStore = create<StorageHealth>(() => ({
  problems: {},
}));

/** `null` withdraws the report. */
export const reportStorageProblem = (
  key: string,
  text: string | null,
): void => {
  const { [key]: before = null, ...others } =
    useStorageHealthStore.getState().problems;
  if (text !== before)
    useStorageHealthStore.setState({
      problems: text ? { ...others, [key]: text } : others,
    });
};
