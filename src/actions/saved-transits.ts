export const watchSavedTransits = (): (() => void) => () => {};
