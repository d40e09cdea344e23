import { Body } from 'astronomy-engine';
import fc from 'fast-check';

import { DEG_PER_RAD } from './constants';
import { bodyTeme, exactBodyTeme } from './ephemeris';
import { angleBetweenRad } from './vector';

test.each([
  ['sun', Body.Sun],
  ['moon', Body.Moon],
])('interpolating the %s adds under 1″', (name, body) => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
      (ms) => {
        expect(
          angleBetweenRad(bodyTeme[name](ms), exactBodyTeme(body, ms)) *
            DEG_PER_RAD *
            3600,
        ).toBeLessThan(1);
      },
    ),
  );
});
