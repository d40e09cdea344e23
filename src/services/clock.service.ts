/** The one source of the present time, in ms since 1970. */
export const now = (): number => Date.now();

export const nowIso = (): string => new Date(now()).toISOString();

export const deviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;
