// Keeps labels from overlapping. Ask in order of priority. Nothing here allocates after creation,
// so it can run in every frame, on either thread.

export interface LabelSpace {
  /** Left, top, right and bottom of each box taken. */
  boxes: Float32Array;
  count: number;
  width: number;
  height: number;
  /** The corner of the box taken last. */
  left: number;
  top: number;
}

/** Room for at most `capacity` boxes. */
export const createLabelSpace = (capacity: number): LabelSpace => {
  'worklet';
  return {
    boxes: new Float32Array(4 * capacity),
    count: 0,
    width: 0,
    height: 0,
    left: 0,
    top: 0,
  };
};

export const clearLabelSpace = (
  space: LabelSpace,
  width: number,
  height: number,
): void => {
  'worklet';
  space.count = 0;
  space.width = width;
  space.height = height;
};

/** Takes a box if it is wholly in view and free. */
export const claimBox = (
  space: LabelSpace,
  left: number,
  top: number,
  width: number,
  height: number,
): boolean => {
  'worklet';
  const { boxes } = space;
  const right = left + width;
  const bottom = top + height;
  const end = 4 * space.count;
  const inView =
    left >= 0 && top >= 0 && right <= space.width && bottom <= space.height;
  if (!inView || end >= boxes.length) return false;
  for (let at = 0; at < end; at += 4) {
    if (
      left < boxes[at + 2]! &&
      right > boxes[at]! &&
      top < boxes[at + 3]! &&
      bottom > boxes[at + 1]!
    )
      return false;
  }
  boxes[end] = space.left = left;
  boxes[end + 1] = space.top = top;
  boxes[end + 2] = right;
  boxes[end + 3] = bottom;
  space.count++;
  return true;
};

/** Takes the first free box to the right of a point, to its left, above or below it. */
export const placeBeside = (
  space: LabelSpace,
  x: number,
  y: number,
  width: number,
  height: number,
  gap: number,
): boolean => {
  'worklet';
  return (
    claimBox(space, x + gap, y - height / 2, width, height) ||
    claimBox(space, x - gap - width, y - height / 2, width, height) ||
    claimBox(space, x - width / 2, y - gap - height, width, height) ||
    claimBox(space, x - width / 2, y + gap, width, height)
  );
};
