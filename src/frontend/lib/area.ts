import {boundsOf, type Bounds} from '../../core/geometry';
import type {Neighborhood} from '../../core/wire/areas';

export type Area = Neighborhood & {bounds: Bounds};

/** Largest first, which is the order of drawing: some areas lie inside others. */
export function toAreas(neighborhoods: readonly Neighborhood[]): Area[] {
  return neighborhoods
    .map(each => ({...each, bounds: boundsOf(each.polygon)}))
    .sort((a, b) => b.areaM2 - a.areaM2);
}
