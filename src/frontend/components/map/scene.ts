import type {LatLng} from '../../../core/geometry';
import type {Level} from '../../../core/levels';
import type {GridCell} from '../../../core/wire/crowds';
import type {Area} from '../../lib/area';
import {LEVEL_SWATCHES, PALETTES} from '../../lib/theme';
import {cellCircles, userCircles, type SceneCircle} from './circles';

export type AreaPaint = {
  level: Level | 'none';
  fill: string;
  dotFill: string;
  edge: string;
  dotRadius: number;
};
export type SceneArea = {area: Area; paint: AreaPaint};

/** All that either renderer draws, in the order of drawing. */
export type Scene = {
  areas: SceneArea[];
  /** Everything outside this area is dimmed. */
  spotlight: Area | null;
  outlined: Area | null;
  outlineColor: string;
  circles: SceneCircle[];
};

export type SceneState = {
  areas: readonly Area[];
  shown: (areaId: string) => {level: Level; stale?: boolean} | null | undefined;
  selected: Area | null;
  dark: boolean;
  user?: LatLng;
  cells?: readonly GridCell[];
  selectedCellId?: string;
};

export const DIM_COLOR = 'rgba(0, 0, 0, 0.5)';

export const DOT_RADII = {
  none: 3.5,
  quiet: 4,
  normal: 5.25,
  busy: 6.5,
  crowded: 8,
};
const WHOLE_CITY_METRES_PER_DP = 85;

const paints = new Map<string, AreaPaint>();

/** Equal paints are one object, which is how a renderer skips the areas that did not change. */
function paintOf(level: Level | 'none', faded: boolean): AreaPaint {
  const key = `${level} ${faded}`;
  const {fill, edge} = LEVEL_SWATCHES[level];
  const thin = faded || level === 'none';
  const paint = paints.get(key) ?? {
    level,
    fill: fill + (thin ? '59' : 'D9'),
    dotFill: fill + (thin ? '73' : 'FF'),
    edge: edge + (faded ? '80' : 'FF'),
    dotRadius: DOT_RADII[level],
  };
  paints.set(key, paint);
  return paint;
}

/** Past the zoom at which a phone shows the whole city, dots shrink rather than merge. */
export function dotRadiusMetres(
  {dotRadius}: AreaPaint,
  metresPerDp: number,
): number {
  return (
    dotRadius *
    Math.min(metresPerDp, Math.sqrt(WHOLE_CITY_METRES_PER_DP * metresPerDp))
  );
}

export function buildScene({
  areas,
  shown,
  selected,
  dark,
  user,
  cells = [],
  selectedCellId,
}: SceneState): Scene {
  return {
    areas: areas.map(area => {
      const value = shown(area.id);
      return {
        area,
        paint: paintOf(value?.level ?? 'none', value?.stale ?? false),
      };
    }),
    spotlight: dark ? selected : null,
    outlined: selected,
    outlineColor: (dark ? PALETTES.dark : PALETTES.light).text,
    circles: [
      ...cellCircles(cells, selectedCellId, dark),
      ...(user ? userCircles(user) : []),
    ],
  };
}
