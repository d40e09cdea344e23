import fc from 'fast-check';

import { checkPack, readPackedTile, writePack } from './tile-pack';

test('each tile comes back from its slot, and there is none beyond', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (tiles) => {
      const pack = checkPack(writePack(tiles));
      expect(tiles.map((_, slot) => readPackedTile(pack, slot))).toEqual(tiles);
      expect(() => readPackedTile(pack, tiles.length)).toThrow('has no tile');
    }),
  );
});

test.each([
  ['nothing', new Uint8Array(0)],
  ['a web page', new TextEncoder().encode('<!doctype html><p>Not found')],
  ['a pack cut short', writePack([Uint8Array.of(1, 2, 3)]).subarray(0, -1)],
])('%s is refused', (_, bytes) => {
  expect(() => checkPack(bytes)).toThrow('not a whole pack');
});
