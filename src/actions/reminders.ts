export const watchReminders = (): (() => void) => () => {};
