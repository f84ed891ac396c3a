import type {LatLng} from '../../../core/geometry';
import type {Level} from '../../../core/levels';
import type {GridCell} from '../../../core/wire/crowds';
import type {Area} from '../../lib/area';
import {LEVEL_SWATCHES, PALETTES} from '../../lib/theme';

export type AreaPaint = {
  level: Level | 'none';
  fill: string;
  dotFill: string;
  edge: string;
  dotRadius: number;
};
export type SceneArea = {area: Area; paint: AreaPaint};
export type SceneCircle = {
  id: string;
  center: LatLng;
  radiusMetres: number;
  fill: string;
  edge: string;
};

/** All that either renderer draws, in the order of drawing. */
export type Scene = {
  areas: SceneArea[];
  /** Everything outside this area is dimmed. */
  spotlight: Area | null;
  outlined: Area | null;
  outlineColor: string;
  cells: SceneCircle[];
  selectedCell: SceneCircle | null;
  user: LatLng | null;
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
export const USER_DOT = {
  radius: 7,
  haloRadius: 16,
  fill: PALETTES.light.accent,
  halo: `${PALETTES.light.accent}33`,
  edge: '#FFFFFF',
};
/** Drawn in this order about the selected cell; `offset` is in dp beyond its edge. */
export const CELL_OUTLINES = [
  {color: '#FFFFFF', offset: 3.5, width: 3},
  {color: '#000000', offset: 1, width: 2},
];
const CELL_SHADES = ['#DCE8FC', '#A9C5F5', '#6F9CEB', '#336FD6', '#12408F'];
export const CELL_EDGE = '#4F86E0';

/** From the fewest residents to the most, which stand out most from the ground. */
export function cellShades(dark: boolean): string[] {
  return dark ? [...CELL_SHADES].reverse() : CELL_SHADES;
}

export const DOT_RADII = {
  none: 3.5,
  quiet: 4,
  normal: 5.25,
  busy: 6.5,
  crowded: 8,
};
const WHOLE_CITY_METRES_PER_DP = 85;
const CELL_RADIUS_METRES = {smallest: 30, largest: 118};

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

function circlesOf(cells: readonly GridCell[], dark: boolean): SceneCircle[] {
  const shades = cellShades(dark);
  const most = Math.max(1, ...cells.map(cell => cell.residents));
  const {smallest, largest} = CELL_RADIUS_METRES;
  return cells.map(({id, center, residents}) => ({
    id,
    center,
    // A circle's area, not its radius, follows the count.
    radiusMetres: Math.max(smallest, largest * Math.sqrt(residents / most)),
    fill:
      shades[Math.round((residents / most) * (shades.length - 1))] ?? CELL_EDGE,
    edge: CELL_EDGE,
  }));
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
  const circles = circlesOf(cells, dark);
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
    cells: circles,
    selectedCell: circles.find(circle => circle.id === selectedCellId) ?? null,
    user: user ?? null,
  };
}
