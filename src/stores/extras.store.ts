import { create } from 'zustand';

/** Why the last update of widgets, watch or Siri failed. */
export const useExtrasStore = create<{ error: string | null }>(() => ({
  error: null,
}));
