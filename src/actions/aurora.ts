export const watchAurora = (): (() => void) => () => {};
