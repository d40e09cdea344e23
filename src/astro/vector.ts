export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export const add = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.x + b.x,
  y: a.y + b.y,
  z: a.z + b.z,
});

export const subtract = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.x - b.x,
  y: a.y - b.y,
  z: a.z - b.z,
});

export const scale = (a: Vector3, factor: number): Vector3 => ({
  x: a.x * factor,
  y: a.y * factor,
  z: a.z * factor,
});

export const dot = (a: Vector3, b: Vector3): number =>
  a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const norm = (a: Vector3): number =>
  Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z);

export const unit = (a: Vector3): Vector3 => scale(a, 1 / norm(a));

/** Accurate for tiny angles too. */
export const angleBetweenRad = (a: Vector3, b: Vector3): number =>
  Math.atan2(norm(cross(a, b)), dot(a, b));

/** Turns a vector anticlockwise about the z axis. */
export const rotateZ = (a: Vector3, angleRad: number): Vector3 => {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return { x: a.x * cos - a.y * sin, y: a.x * sin + a.y * cos, z: a.z };
};
