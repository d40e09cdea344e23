/**
 * A number as people type it: "3,5", "−0.1", " +12 ", "1 200". NaN for anything else, and for
 * "1,200", which could mean either 1200 or 1.2.
 */
export const readTypedNumber = (text: string): number => {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–—]/, '-')
    .replace(/(\d) (?=\d{3}\b)/g, '$1');
  const isNumber =
    /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) &&
    !/^[+-]?[1-9]\d{0,2},\d{3}$/.test(plain);
  return isNumber ? Number(plain.replace(',', '.')) : NaN;
};
