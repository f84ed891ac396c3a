import type {Level} from '../../../core/levels';
import {LEVEL_SWATCHES} from '../../lib/theme';

export type AreaPaint = {
  level: Level | 'none';
  fill: string;
  dotFill: string;
  edge: string;
  dotRadius: number;
};

/** Colours reach the shapes by subscription, so that a slider step renders no scene. */
export type Paints = {
  of: (areaId: string) => AreaPaint;
  subscribe: (onChange: () => void) => () => void;
  /** How long a change made now should take. */
  fadeMs: () => number;
};

export const DOT_RADII = {
  none: 3.5,
  quiet: 4,
  normal: 5.25,
  busy: 6.5,
  crowded: 8,
};
const FULL_DOTS_METRES_PER_DP = 45;

function paintsAt(faded: boolean) {
  const entries = Object.entries(LEVEL_SWATCHES).map(([name, swatch]) => {
    const level = name as AreaPaint['level'];
    const thin = faded || level === 'none';
    const paint: AreaPaint = {
      level,
      fill: swatch.fill + (thin ? '59' : 'D9'),
      dotFill: swatch.fill + (thin ? '73' : 'FF'),
      edge: swatch.edge + (faded ? '80' : 'FF'),
      dotRadius: DOT_RADII[level],
    };
    return [level, paint];
  });
  return Object.fromEntries(entries) as Record<AreaPaint['level'], AreaPaint>;
}
const FRESH = paintsAt(false);
const FADED = paintsAt(true);

/** Equal paints are one object, which is how a renderer skips the areas that did not change. */
export function paintFor(
  shown: {level: Level; stale?: boolean} | null | undefined,
): AreaPaint {
  return (shown?.stale ? FADED : FRESH)[shown?.level ?? 'none'];
}

export const NO_PAINTS: Paints = {
  of: () => paintFor(null),
  subscribe: () => () => {},
  fadeMs: () => 0,
};

/** Far out, dots shrink rather than merge. */
export function dotScale(metresPerDp: number): number {
  return Math.min(1, Math.sqrt(FULL_DOTS_METRES_PER_DP / metresPerDp));
}

export function dotRadiusMetres(paint: AreaPaint, metresPerDp: number): number {
  return paint.dotRadius * dotScale(metresPerDp) * metresPerDp;
}
