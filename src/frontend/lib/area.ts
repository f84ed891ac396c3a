import {boundsOf, type Bounds} from '../../core/geometry';
import {areasContaining} from '../../core/hitTest';
import {withoutSlivers} from '../../core/slivers';
import type {Neighborhood} from '../../core/wire/areas';

export type Area = Neighborhood & {
  bounds: Bounds;
  /** Smaller areas cover it, even at its `centroid`. */
  buried: boolean;
};

/** Largest first, which is the order of drawing: some areas lie inside others. */
export function toAreas(neighborhoods: readonly Neighborhood[]): Area[] {
  const areas = neighborhoods
    .map(each => ({
      ...each,
      polygon: withoutSlivers(each.polygon),
      bounds: boundsOf(each.polygon),
    }))
    .sort((a, b) => b.areaM2 - a.areaM2);
  return areas.map(area => ({
    ...area,
    buried: areasContaining(areas, area.centroid).some(
      other => other.areaM2 < area.areaM2,
    ),
  }));
}
