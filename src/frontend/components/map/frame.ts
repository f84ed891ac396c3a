import type {LatLng} from '../../../core/geometry';
import {clamp} from '../../lib/clamp';
import {
  CLOSEST_METRES_PER_DP,
  FARTHEST_METRES_PER_DP,
  fromWorld,
  toWorld,
  visiblePart,
  type Camera,
  type Viewport,
} from './camera';

/** The world point at the map's top left corner, and its scale. */
export type Frame = {left: number; top: number; metresPerDp: number};

const FARTHEST_FROM_CITY_HALL = 28_000;

export function frameFor(
  {center, metresPerDp}: Camera,
  viewport: Viewport,
): Frame {
  const {x, y} = toWorld(center);
  const {middleX, middleY} = visiblePart(viewport);
  return {
    left: x - middleX * metresPerDp,
    top: y - middleY * metresPerDp,
    metresPerDp,
  };
}

export function pointAt(
  {left, top, metresPerDp}: Frame,
  x: number,
  y: number,
): LatLng {
  return fromWorld({x: left + x * metresPerDp, y: top + y * metresPerDp});
}

export function onScreen(point: LatLng, {left, top, metresPerDp}: Frame) {
  const {x, y} = toWorld(point);
  return {x: (x - left) / metresPerDp, y: (y - top) / metresPerDp};
}

export function cameraOf(frame: Frame, viewport: Viewport): Camera {
  const {middleX, middleY} = visiblePart(viewport);
  return {
    center: pointAt(frame, middleX, middleY),
    metresPerDp: frame.metresPerDp,
  };
}

export function panned(frame: Frame, dx: number, dy: number): Frame {
  'worklet';
  return {
    ...frame,
    left: frame.left - dx * frame.metresPerDp,
    top: frame.top - dy * frame.metresPerDp,
  };
}

/** The point under (x, y) stays where it is. */
export function zoomed(
  {left, top, metresPerDp: before}: Frame,
  factor: number,
  x: number,
  y: number,
): Frame {
  'worklet';
  const metresPerDp = clamp(
    before / factor,
    CLOSEST_METRES_PER_DP,
    FARTHEST_METRES_PER_DP,
  );
  return {
    left: left + x * (before - metresPerDp),
    top: top + y * (before - metresPerDp),
    metresPerDp,
  };
}

/** The drawing ends near the city, so the map does not leave it. */
export function keptNearCity(
  {left, top, metresPerDp}: Frame,
  viewport: Viewport,
): Frame {
  'worklet';
  const {middleX, middleY} = visiblePart(viewport);
  const limited = (edge: number, middle: number) =>
    clamp(
      edge + middle * metresPerDp,
      -FARTHEST_FROM_CITY_HALL,
      FARTHEST_FROM_CITY_HALL,
    ) -
    middle * metresPerDp;
  return {
    left: limited(left, middleX),
    top: limited(top, middleY),
    metresPerDp,
  };
}

export function sameFrame(a: Frame, b: Frame): boolean {
  'worklet';
  return (
    a.left === b.left && a.top === b.top && a.metresPerDp === b.metresPerDp
  );
}
