type Curve = (x: number) => number;

const MAX_STEPS = 100;

/** The zero of `curve` between `a` and `b`, where its sign differs, by the Anderson–Björck method. */
export const findRoot = (
  curve: Curve,
  a: number,
  b: number,
  tolerance: number,
  atA = curve(a),
  atB = curve(b),
): number => {
  for (let step = 0; step < MAX_STEPS && atB !== 0; step++) {
    const x = b - (atB * (b - a)) / (atB - atA);
    if (Math.abs(b - a) <= tolerance) return x;
    // Stepping at least half the tolerance closes the bracket once the root is found.
    const probe =
      Math.abs(x - b) < tolerance / 2
        ? b + (Math.sign(a - b) * tolerance) / 2
        : x;
    const atProbe = curve(probe);
    if (atProbe > 0 === atB > 0) {
      const damping = 1 - atProbe / atB;
      atA *= damping > 0.1 ? damping : 0.5;
    } else {
      a = b;
      atA = atB;
    }
    b = probe;
    atB = atProbe;
  }
  return b;
};

const GOLDEN = (Math.sqrt(5) - 1) / 2;

/** Where `curve` is lowest between `a` and `b`, given that it has one dip there at most. */
export const findMinimum = (
  curve: Curve,
  a: number,
  b: number,
  tolerance: number,
): number => {
  let left = b - GOLDEN * (b - a);
  let right = a + GOLDEN * (b - a);
  let atLeft = curve(left);
  let atRight = curve(right);
  for (let step = 0; step < MAX_STEPS && b - a > tolerance; step++) {
    if (atLeft < atRight) {
      b = right;
      right = left;
      atRight = atLeft;
      left = b - GOLDEN * (b - a);
      atLeft = curve(left);
    } else {
      a = left;
      left = right;
      atLeft = atRight;
      right = a + GOLDEN * (b - a);
      atRight = curve(right);
    }
  }
  return (a + b) / 2;
};
