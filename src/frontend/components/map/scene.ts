import {
  METRES_PER_LAT,
  METRES_PER_LNG,
  type LatLng,
  type Ring,
} from '../../../core/geometry';
import {
  areasAtTap,
  areasContaining,
  withAreasAtItsDot,
} from '../../../core/hitTest';
import type {GridCell} from '../../../core/wire/crowds';
import type {Area} from '../../lib/area';
import {PALETTES} from '../../lib/theme';
import {
  cellCircles,
  leaderEnd,
  unusualCircles,
  userCircles,
  type SceneCircle,
} from './circles';
import {onScreen, pointAt, type Frame} from './frame';
import type {Labelling} from './labels/labelling';
import {layOutLabels} from './labels/layOutLabels';
import {labelAt, type MapLabel} from './labels/mapLabel';
import {NO_PAINTS, type Paints} from './paints';

/** All that either renderer draws, laid out for one frame. */
export type Scene = {
  frame: Frame;
  /** Largest first. */
  areas: readonly Area[];
  paints: Paints;
  dottedIds: ReadonlySet<string>;
  /** Drawn over the other areas, and outlined. */
  selected: Area | null;
  /** Everything outside the selected area is dimmed. */
  spotlit: boolean;
  circles: SceneCircle[];
  labels: MapLabel[];
};

export type SceneState = {
  frame: Frame;
  selected: Area | null;
  dark: boolean;
  areas?: readonly Area[];
  paints?: Paints;
  ringedIds?: ReadonlySet<string>;
  user?: LatLng;
  labelling?: Labelling;
  cells?: readonly GridCell[];
  selectedCellId?: string;
};

export const DIM_COLOR = 'rgba(0, 0, 0, 0.5)';

const READABLE_SHAPE_DP = {across: 14, thick: 5};

function isTooSmallToRead({areaM2, bounds}: Area, metresPerDp: number) {
  const length = Math.hypot(
    (bounds.east - bounds.west) * METRES_PER_LNG,
    (bounds.north - bounds.south) * METRES_PER_LAT,
  );
  return (
    Math.sqrt(areaM2) < READABLE_SHAPE_DP.across * metresPerDp ||
    areaM2 / length < READABLE_SHAPE_DP.thick * metresPerDp
  );
}

export function isUnder(area: Area, selected: Area): boolean {
  return areasContaining([selected], area.centroid).length > 0;
}

function isHidden(area: Area, selected: Area | null): boolean {
  if (area === selected) return false;
  return area.buried || (selected !== null && isUnder(area, selected));
}

export function buildScene({
  frame,
  selected,
  dark,
  areas = [],
  paints = NO_PAINTS,
  ringedIds = new Set(),
  user,
  labelling,
  cells = [],
  selectedCellId,
}: SceneState): Scene {
  const ringed = areas.filter(area => ringedIds.has(area.id));
  const dotted = areas.filter(
    area =>
      isTooSmallToRead(area, frame.metresPerDp) ||
      isHidden(area, selected) ||
      ringedIds.has(area.id),
  );
  const dottedIds = new Set(dotted.map(area => area.id));
  const colors = dark ? PALETTES.dark : PALETTES.light;

  const labels = labelling
    ? layOutLabels({frame, areas, dottedIds, selected, user, ...labelling})
    : [];

  return {
    frame,
    areas,
    paints,
    dottedIds,
    selected,
    spotlit: dark && selected !== null,
    circles: [
      ...areas
        .filter(({id}) =>
          labels.some(label => label.leader && label.key === id),
        )
        .map(area => leaderEnd(area, colors)),
      ...ringed.flatMap(area =>
        unusualCircles(area, frame.metresPerDp, colors),
      ),
      ...cellCircles(cells, selectedCellId, dark),
      ...(user ? userCircles(user) : []),
    ],
    labels,
  };
}

/** The lines that join names to their places. */
export function leaderLines({labels, frame}: Scene): Ring[] {
  return labels.flatMap(({leader}) =>
    leader
      ? [
          leader
            .map(({x, y}) => pointAt(frame, x, y))
            .map(({lng, lat}): Ring[number] => [lng, lat]),
        ]
      : [],
  );
}

/** The area that a tap opens, then the others there. A name lies over everything. */
export function areasTapped(
  {areas, labels, frame}: Scene,
  point: LatLng,
  metresPerDp: number,
): Area[] {
  const label = labelAt(labels, onScreen(point, frame));
  const named = areas.find(area => area.id === label?.areaId);
  return named
    ? withAreasAtItsDot(areas, named)
    : areasAtTap(areas, point, metresPerDp);
}
