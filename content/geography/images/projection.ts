import type { Point } from "./correctBorders";

export type Vector = [x: number, y: number, z: number];

export type Pixel = [x: number, y: number];

export type Projection = (vector: Vector) => Pixel;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function toUnitVector([longitude, latitude]: Point): Vector {
  const lambda = longitude * RADIANS_PER_DEGREE;
  const phi = latitude * RADIANS_PER_DEGREE;
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

/**
 * Lambert's azimuthal equal-area projection, with `center` at the origin and north up. It works on
 * unit vectors computed once: d3-geo repeats the trigonometry of each vertex for each map.
 */
export function createProjection(center: Point, scale: number): Projection {
  const [longitude, latitude] = center;
  const forward = toUnitVector(center);
  const east = toUnitVector([longitude + 90, 0]);
  const south = toUnitVector([longitude, latitude - 90]);
  return (vector) => {
    const factor = scale * Math.sqrt(2 / (1 + getDotProduct(vector, forward)));
    return [factor * getDotProduct(vector, east), factor * getDotProduct(vector, south)];
  };
}

/** Returns the angles in radians from `center` to the nearest and the farthest of `vectors`. */
export function measureAngleRange(center: Vector, vectors: Vector[]): { min: number; max: number } {
  let [minCosine, maxCosine] = [1, -1];
  for (const vector of vectors) {
    // Rounding can put the product of equal vectors above 1.
    const cosine = Math.min(1, getDotProduct(center, vector));
    minCosine = Math.min(minCosine, cosine);
    maxCosine = Math.max(maxCosine, cosine);
  }
  return { min: Math.acos(maxCosine), max: Math.acos(minCosine) };
}

export function measureAngle(left: Vector, right: Vector): number {
  return Math.acos(Math.min(1, getDotProduct(left, right)));
}
