import {CITY_HALL, type Position} from '../../core/geometry';

/** Metres east and north of City Hall. Across Seoul, a flat earth errs by 0.2% at most. */
export type Point = [x: number, y: number];

const PER_DEGREE_NORTH = 111_195;
const PER_DEGREE_EAST =
  PER_DEGREE_NORTH * Math.cos((CITY_HALL.lat * Math.PI) / 180);

export const toMetres = ([lng, lat]: Position): Point => [
  (lng - CITY_HALL.lng) * PER_DEGREE_EAST,
  (lat - CITY_HALL.lat) * PER_DEGREE_NORTH,
];

/** Six decimals are 10 cm; the older edition's fourteen would double the reply. */
export const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

export const toPosition = ([x, y]: Point): Position => [
  roundDegrees(CITY_HALL.lng + x / PER_DEGREE_EAST),
  roundDegrees(CITY_HALL.lat + y / PER_DEGREE_NORTH),
];
