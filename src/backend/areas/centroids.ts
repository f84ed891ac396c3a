import {area} from '@turf/area';
import {
  boxGap,
  depthIn,
  outlineOf,
  toPosition,
  type Outline,
  type Point,
} from '../../core/flatMetres';
import type {LatLng} from '../../core/geometry';
import type {Boundary} from './boundaryFile';

export type PlacedBoundary = Boundary & {areaM2: number; centroid: LatLng};

type Placed = Outline & {dot: Point};

/** With less room than this, what shows of an area is a sliver between its neighbours. */
const SLIVER_METRES = 15;
const AMPLE_METRES = 150;
/** Dots should be this many times as far from each other as from an edge. */
const DOT_SPACING = 3;
/** This far from the middle room counts half, so that a long park is not named at its tip. */
const PULL_METRES = 1000;
const CLEARLY_BETTER = 1.15;

const apart = (a: Point, b: Point) =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

const mayOverlap = (a: Outline, b: Outline) =>
  a.low[0] < b.high[0] &&
  b.low[0] < a.high[0] &&
  a.low[1] < b.high[1] &&
  b.low[1] < a.high[1];

/** Quarters the outline's box again and again, dropping each cell that cannot hold a better spot. */
function bestSpot(
  {low, high}: Outline,
  roomAt: (point: Point) => number,
  finestMetres: number,
) {
  const middle: Point = [(low[0] + high[0]) / 2, (low[1] + high[1]) / 2];
  const spotAt = (point: Point) => ({point, room: roomAt(point)});
  let best = spotAt(middle);
  /** With `reach`, the most that any point within it could be worth. */
  const worth = ({point, room}: typeof best, reach = 0) =>
    Math.max(0, Math.min(room + reach, AMPLE_METRES)) /
    (1 + Math.max(0, apart(point, middle) - reach) / PULL_METRES);

  let cells = [best];
  let half = Math.max(high[0] - low[0], high[1] - low[1]) / 2;
  while (cells.length > 0 && half > finestMetres) {
    const toBeat = worth(best) * CLEARLY_BETTER;
    const step = half / 2;
    cells = cells
      .filter(cell => worth(cell, half * Math.SQRT2) > toBeat)
      .flatMap(({point: [x, y]}) =>
        [x - step, x + step].flatMap(column => [
          spotAt([column, y - step]),
          spotAt([column, y + step]),
        ]),
      );
    best = cells.reduce((a, b) => (worth(b) > worth(a) ? b : a), best);
    half = step;
  }
  return best;
}

/** Keeps off the areas above. Where they leave only slivers, it shares the smallest ones' ground. */
function dotFor(outline: Outline, above: Placed[], avoided = above): Point {
  const roomAt = (at: Point) => {
    let least = depthIn(outline, at);
    for (const {dot} of above)
      least = Math.min(least, apart(dot, at) / DOT_SPACING);
    for (const other of avoided) {
      if (least > 0 && boxGap(other, at) < least)
        least = Math.min(least, -depthIn(other, at));
    }
    return least;
  };
  if (avoided.length === 0) return bestSpot(outline, roomAt, 1).point;
  const {point, room} = bestSpot(outline, roomAt, SLIVER_METRES / 2);
  return room >= SLIVER_METRES
    ? point
    : dotFor(outline, above, avoided.slice(1));
}

/** Gives each area the point for its dot and name. Smaller areas are drawn above it, and take the tap. */
export function withCentroids(boundaries: Boundary[]): PlacedBoundary[] {
  const placed: Placed[] = [];
  return boundaries
    .map(boundary => ({...boundary, areaM2: Math.round(area(boundary.shape))}))
    .sort((a, b) => a.areaM2 - b.areaM2)
    .map(boundary => {
      const outline = outlineOf(boundary.shape);
      const above = placed.filter(other => mayOverlap(other, outline));
      const dot = dotFor(outline, above);
      placed.push({...outline, dot});
      const [lng, lat] = toPosition(dot);
      return {...boundary, centroid: {lat, lng}};
    });
}
