import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {distance} from '@turf/distance';
import {point} from '@turf/helpers';

export type LatLng = {lat: number; lng: number};
export type Position = [lng: number, lat: number];
export type Ring = Position[];
export type Shape =
  | {type: 'Polygon'; coordinates: Ring[]}
  | {type: 'MultiPolygon'; coordinates: Ring[][]};
export type Bounds = {south: number; west: number; north: number; east: number};

export const CITY_HALL: LatLng = {lat: 37.5663, lng: 126.9779};
export const SEOUL_BOUNDS: Bounds = {
  south: 37.41,
  north: 37.72,
  west: 126.73,
  east: 127.27,
};

// Across one city a flat projection is off by under 0.2%.
export const METRES_PER_LNG = 88_240;
export const METRES_PER_LAT = 110_990;

export function withinBounds({lat, lng}: LatLng, bounds: Bounds): boolean {
  const {south, north, west, east} = bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function distanceKm(from: LatLng, to: LatLng): number {
  return distance(point([from.lng, from.lat]), point([to.lng, to.lat]));
}

/** Each part is an outer ring followed by its holes. */
export function partsOf(shape: Shape): Ring[][] {
  return shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
}

export function boundsOf(shape: Shape): Bounds {
  const positions = partsOf(shape).flat(2);
  const lngs = positions.map(([lng]) => lng);
  const lats = positions.map(([, lat]) => lat);
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
}

export function shapeContains(shape: Shape, {lat, lng}: LatLng): boolean {
  return booleanPointInPolygon([lng, lat], shape);
}
