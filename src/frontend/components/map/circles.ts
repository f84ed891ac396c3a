import type {LatLng} from '../../../core/geometry';
import type {GridCell} from '../../../core/wire/crowds';
import type {Area} from '../../lib/area';
import {PALETTES, type Colors} from '../../lib/theme';
import {DOT_RADII, dotScale} from './paints';

/** Its radius is part distance on the ground and part size on the screen. */
export type SceneCircle = {
  id: string;
  center: LatLng;
  metres: number;
  dp: number;
  fill: string;
  edge: string;
  edgeWidth: number;
};

export const CLEAR = '#00000000';
export const USER_HALO_DP = 16;
export const CELL_EDGE = '#4F86E0';
const CELL_SHADES = ['#DCE8FC', '#A9C5F5', '#6F9CEB', '#336FD6', '#12408F'];
const CELL_RADIUS_METRES = {smallest: 30, largest: 118};

/** From the fewest residents to the most, which stand out most from the ground. */
export function cellShades(dark: boolean): string[] {
  return dark ? [...CELL_SHADES].reverse() : CELL_SHADES;
}

export function cellCircles(
  cells: readonly GridCell[],
  selectedId: string | undefined,
  dark: boolean,
): SceneCircle[] {
  const shades = cellShades(dark);
  const most = Math.max(1, ...cells.map(cell => cell.residents));
  const {smallest, largest} = CELL_RADIUS_METRES;
  const circles = cells.map(({id, center, residents}) => ({
    id: `cell-${id}`,
    center,
    // A circle's area, not its radius, follows the count.
    metres: Math.max(smallest, largest * Math.sqrt(residents / most)),
    dp: 0,
    fill:
      shades[Math.round((residents / most) * (shades.length - 1))] ?? CELL_EDGE,
    edge: CELL_EDGE,
    edgeWidth: 1,
  }));

  const selected = circles[cells.findIndex(cell => cell.id === selectedId)];
  if (!selected) return circles;
  return [
    ...circles,
    {
      ...selected,
      id: 'outline-outer',
      dp: 3.5,
      fill: CLEAR,
      edge: '#FFFFFF',
      edgeWidth: 3,
    },
    {
      ...selected,
      id: 'outline-inner',
      dp: 1,
      fill: CLEAR,
      edge: '#000000',
      edgeWidth: 2,
    },
  ];
}

export function ringRadius(metresPerDp: number): number {
  return DOT_RADII.crowded * dotScale(metresPerDp) + 5;
}

/** A ring on a casing, so that it shows on a red area too. */
export function unusualCircles(
  {id, centroid}: Area,
  metresPerDp: number,
  colors: Colors,
): SceneCircle[] {
  const ring = {
    center: centroid,
    metres: 0,
    dp: ringRadius(metresPerDp),
    fill: CLEAR,
  };
  return [
    {...ring, id: `casing-${id}`, edge: colors.mapLand, edgeWidth: 6},
    {...ring, id: `unusual-${id}`, edge: colors.danger, edgeWidth: 2.5},
  ];
}

/** Tells which of several dots a leader points at. */
export function leaderEnd({id, centroid}: Area, colors: Colors): SceneCircle {
  return {
    id: `leader-${id}`,
    center: centroid,
    metres: 0,
    dp: 1.5,
    fill: colors.text,
    edge: CLEAR,
    edgeWidth: 0,
  };
}

export function userCircles(center: LatLng): SceneCircle[] {
  const blue = PALETTES.light.accent;
  return [
    {
      id: 'user-halo',
      center,
      metres: 0,
      dp: USER_HALO_DP,
      fill: `${blue}33`,
      edge: CLEAR,
      edgeWidth: 0,
    },
    {
      id: 'user-position',
      center,
      metres: 0,
      dp: 7,
      fill: blue,
      edge: '#FFFFFF',
      edgeWidth: 2.5,
    },
  ];
}
