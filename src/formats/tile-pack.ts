// Many tiles in one file, each deflated alone so that it can be read alone. The file starts with the
// offset of each slot and of the end, as little-endian 32-bit numbers.
import { deflateSync, inflateSync } from 'fflate';

const OFFSET_BYTES = 4;
const NOTHING = new Uint8Array(0);

/** An empty tile takes no room. */
export const writePack = (tiles: readonly Uint8Array[]): Uint8Array => {
  const bodies = tiles.map((tile) =>
    tile.length ? deflateSync(tile, { level: 9 }) : NOTHING,
  );
  let at = (tiles.length + 1) * OFFSET_BYTES;
  const pack = new Uint8Array(
    bodies.reduce((size, body) => size + body.length, at),
  );
  const offsets = new DataView(pack.buffer);
  [...bodies, NOTHING].forEach((body, slot) => {
    offsets.setUint32(slot * OFFSET_BYTES, at, true);
    pack.set(body, at);
    at += body.length;
  });
  return pack;
};

const offsetIn = (pack: Uint8Array, slot: number): number =>
  new DataView(pack.buffer, pack.byteOffset, pack.length).getUint32(
    slot * OFFSET_BYTES,
    true,
  );

const slotCount = (pack: Uint8Array): number =>
  offsetIn(pack, 0) / OFFSET_BYTES - 1;

/** Throws unless the bytes are a whole pack. A web server may answer a missing file with a page. */
export const checkPack = (pack: Uint8Array): Uint8Array => {
  const hasOffsets =
    pack.length >= OFFSET_BYTES && offsetIn(pack, 0) <= pack.length;
  if (!hasOffsets || offsetIn(pack, slotCount(pack)) !== pack.length)
    throw new Error('The file is not a whole pack of tiles.');
  return pack;
};

/** Throws if the tile is missing or damaged. */
export const readPackedTile = (pack: Uint8Array, slot: number): Uint8Array => {
  if (slot >= slotCount(pack)) throw new Error(`The pack has no tile ${slot}.`);
  const [start, end] = [offsetIn(pack, slot), offsetIn(pack, slot + 1)];
  return start === end ? NOTHING : inflateSync(pack.subarray(start, end));
};
