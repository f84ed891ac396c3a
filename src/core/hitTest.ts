import {
  distanceKm,
  shapeContains,
  withinBounds,
  type Bounds,
  type LatLng,
  type Shape,
} from './geometry';

type Target = {
  areaM2: number;
  centroid: LatLng;
  polygon: Shape;
  bounds: Bounds;
};

const REACH_DP = 24;
const DOT_REACH_DP = 8;

/** Smallest first. */
export function areasContaining<T extends Target>(
  areas: readonly T[],
  point: LatLng,
): T[] {
  return areas
    .filter(
      area =>
        withinBounds(point, area.bounds) && shapeContains(area.polygon, point),
    )
    .sort((a, b) => a.areaM2 - b.areaM2);
}

export function nearestTo<T>(
  point: LatLng,
  items: readonly T[],
  placeOf: (item: T) => LatLng,
) {
  let nearest: {item: T; metres: number} | undefined;
  for (const item of items) {
    const metres = distanceKm(point, placeOf(item)) * 1000;
    if (!nearest || metres < nearest.metres) nearest = {item, metres};
  }
  return nearest;
}

/** An area, then the others at its dot. */
export function withAreasAtItsDot<T extends Target>(
  areas: readonly T[],
  area: T,
): T[] {
  const others = areasContaining(areas, area.centroid);
  return [area, ...others.filter(other => other !== area)];
}

/** The area that a tap picks, then the others at that point. */
export function areasAtTap<T extends Target>(
  areas: readonly T[],
  point: LatLng,
  metresPerDp: number,
): T[] {
  const containing = areasContaining(areas, point);
  const nearest = nearestTo(point, areas, area => area.centroid);
  // A dot lies over every shape, so it takes the tap before them.
  const reach = containing.length > 0 ? DOT_REACH_DP : REACH_DP;
  if (!nearest || nearest.metres > reach * metresPerDp) return containing;
  return [
    ...new Set([...withAreasAtItsDot(areas, nearest.item), ...containing]),
  ];
}
