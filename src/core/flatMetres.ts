import {
  boundsOf,
  CITY_HALL,
  METRES_PER_LAT,
  METRES_PER_LNG,
  partsOf,
  type Position,
  type Shape,
} from './geometry';

/** Metres east and north of City Hall. Across Seoul, a flat earth errs by 0.2% at most. */
export type Point = [x: number, y: number];

export const toMetres = ([lng, lat]: Position): Point => [
  (lng - CITY_HALL.lng) * METRES_PER_LNG,
  (lat - CITY_HALL.lat) * METRES_PER_LAT,
];

/** Six decimals are 10 cm; the older edition's fourteen would double the reply. */
export const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

export const toPosition = ([x, y]: Point): Position => [
  roundDegrees(CITY_HALL.lng + x / METRES_PER_LNG),
  roundDegrees(CITY_HALL.lat + y / METRES_PER_LAT),
];

/** A shape in metres, with the corners of its box. */
export type Outline = {rings: Point[][]; low: Point; high: Point};

export function outlineOf(shape: Shape): Outline {
  const {west, south, east, north} = boundsOf(shape);
  return {
    rings: partsOf(shape).flatMap(rings =>
      rings.map(ring => ring.map(toMetres)),
    ),
    low: toMetres([west, south]),
    high: toMetres([east, north]),
  };
}

/** Never more than the distance to the outline, and far quicker to find. */
export const boxGap = ({low, high}: Outline, [x, y]: Point) =>
  Math.max(low[0] - x, x - high[0], low[1] - y, y - high[1]);

/** Metres to the nearest edge, negative outside. Turf's is too slow to ask this often. */
export function depthIn({rings}: Outline, [x, y]: Point): number {
  let inside = false;
  let nearestSquared = Infinity;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1]!;
      const to = ring[index]!;
      const dx = to[0] - from[0];
      const dy = to[1] - from[1];
      const px = x - from[0];
      const py = y - from[1];
      if (from[1] > y !== to[1] > y && px < (dx * py) / dy) inside = !inside;
      const along = (px * dx + py * dy) / (dx * dx + dy * dy || 1);
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const squared = (px - share * dx) ** 2 + (py - share * dy) ** 2;
      if (squared < nearestSquared) nearestSquared = squared;
    }
  }
  return Math.sqrt(nearestSquared) * (inside ? 1 : -1);
}
