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
const ZOOMED_OUT_METRES_PER_DP = 28;
const SMALL_SHAPE_DP = 18;

/** Zoomed out, or where its shape is too small to read, an area also has a dot. */
export function hasDot(
  {areaM2}: {areaM2: number},
  metresPerDp: number,
): boolean {
  return (
    metresPerDp > ZOOMED_OUT_METRES_PER_DP ||
    Math.sqrt(areaM2) / metresPerDp < SMALL_SHAPE_DP
  );
}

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

/** The area that a tap picks, then the others at that point. */
export function areasAtTap<T extends Target>(
  areas: readonly T[],
  point: LatLng,
  metresPerDp: number,
): T[] {
  const containing = areasContaining(areas, point);
  const [smallest] = containing;
  const nearest = nearestTo(point, areas, area => area.centroid);
  if (!nearest) return [];
  const {item: area, metres} = nearest;

  if (!smallest) {
    return metres <= REACH_DP * metresPerDp
      ? [
          area,
          ...areasContaining(areas, area.centroid).filter(
            other => other !== area,
          ),
        ]
      : [];
  }
  // A small area's dot covers the larger shape beneath it, so it takes the tap.
  const onSmallerDot =
    area.areaM2 < smallest.areaM2 &&
    hasDot(area, metresPerDp) &&
    metres <= DOT_REACH_DP * metresPerDp;
  return onSmallerDot ? [area, ...containing] : containing;
}
