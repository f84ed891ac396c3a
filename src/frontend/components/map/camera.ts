import {
  CITY_HALL,
  METRES_PER_LAT,
  METRES_PER_LNG,
  type Bounds,
  type LatLng,
} from '../../../core/geometry';
import {clamp} from '../../lib/clamp';

export const CLOSEST_METRES_PER_DP = 1.5;
export const FARTHEST_METRES_PER_DP = 220;

/** Metres east and south of City Hall. */
export type WorldPoint = {x: number; y: number};

/** `center` lies in the middle of the part of the map that nothing covers. */
export type Camera = {center: LatLng; metresPerDp: number};

export type Viewport = {
  width: number;
  height: number;
  covered: {top: number; bottom: number; left: number};
};

export function toWorld({lat, lng}: LatLng): WorldPoint {
  return {
    x: (lng - CITY_HALL.lng) * METRES_PER_LNG,
    y: (CITY_HALL.lat - lat) * METRES_PER_LAT,
  };
}

export function fromWorld({x, y}: WorldPoint): LatLng {
  return {
    lat: CITY_HALL.lat - y / METRES_PER_LAT,
    lng: CITY_HALL.lng + x / METRES_PER_LNG,
  };
}

export function visiblePart({width, height, covered}: Viewport) {
  'worklet';
  const visible = {
    width: width - covered.left,
    height: Math.max(1, height - covered.top - covered.bottom),
  };
  return {
    ...visible,
    middleX: covered.left + visible.width / 2,
    middleY: covered.top + visible.height / 2,
  };
}

export function cameraShowing(
  {south, west, north, east}: Bounds,
  viewport: Viewport,
  {share, closest = CLOSEST_METRES_PER_DP}: {share: number; closest?: number},
): Camera {
  const {width, height} = visiblePart(viewport);
  const fitting = Math.max(
    ((east - west) * METRES_PER_LNG) / width,
    ((north - south) * METRES_PER_LAT) / height,
  );
  return {
    center: {lat: (south + north) / 2, lng: (west + east) / 2},
    metresPerDp: clamp(fitting / share, closest, FARTHEST_METRES_PER_DP),
  };
}
