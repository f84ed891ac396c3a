import {
  METRES_PER_LNG,
  partsOf,
  type LatLng,
  type Ring,
  type Shape,
} from '../../../../core/geometry';
import type {Camera} from '../camera';

/** At zoom 0 Google draws the world 256 dp wide. */
const METRES_PER_DP_AT_ZOOM_0 = (360 * METRES_PER_LNG) / 256;

export function toCoordinate({lat, lng}: LatLng) {
  return {latitude: lat, longitude: lng};
}

export function toLatLng({
  latitude,
  longitude,
}: {
  latitude: number;
  longitude: number;
}): LatLng {
  return {lat: latitude, lng: longitude};
}

export function toCoordinates(ring: Ring) {
  return ring.map(([lng, lat]) => toCoordinate({lat, lng}));
}

/** One Google polygon for each part. `holes` must be a list even when empty. */
export function toPolygons(shape: Shape) {
  return partsOf(shape).map(([outer = [], ...holes]) => ({
    coordinates: toCoordinates(outer),
    holes: holes.map(toCoordinates),
  }));
}

export function toGoogleCamera({center, metresPerDp}: Camera) {
  return {
    center: toCoordinate(center),
    zoom: Math.log2(METRES_PER_DP_AT_ZOOM_0 / metresPerDp),
    heading: 0,
    pitch: 0,
  };
}

export function metresPerDpAt(zoom: number): number {
  return METRES_PER_DP_AT_ZOOM_0 / 2 ** zoom;
}
