import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/ }).max(2000);

/** An address as people paste it: perhaps quoted, or without its `https://`. Null if it is none. */
export const readAddress = (text: string): string | null => {
  const bare = text
    .trim()
    .replace(/^["'<“‘]|["'>”’]$/g, '')
    .replace(/(\{|%7B)group(\}|%7D)/gi, '{group}');
  const hasScheme = /^[a-z]+:\/\//i.test(bare);
  const address = hasScheme ? bare : `https://${bare}`;
  const isValid =
    !/\s/.test(bare) &&
    (hasScheme || /^[\w-]+(\.[\w-]+)+(:\d+)?([/?]|$)/.test(bare)) &&
    webAddress.safeParse(address).success;
  return isValid ? address : null;
};
