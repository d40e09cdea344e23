import fc from 'fast-check';

import { readTypedNumber } from './typed-number';

test('a number reads the same with a comma, a true minus sign or spaces', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(
        readTypedNumber(` ${text.replace('.', ',').replace('-', '−')}\u00a0`),
      ).toBe(Number(text));
    }),
  );
});

test.each(['', ' ', '1,200', '1.2.3', '12 apples', '0x10', 'Infinity'])(
  '"%s" is not guessed at',
  (text) => {
    expect(readTypedNumber(text)).toBeNaN();
  },
);
