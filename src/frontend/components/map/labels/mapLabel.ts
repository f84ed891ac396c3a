import {estimateTextWidth, type LabelBox} from '../../../lib/labelFitting';

export type Point = {x: number; y: number};

export type LabelKind = 'selected' | 'area' | 'station' | 'district' | 'water';

export type LabelText = {
  kind: LabelKind;
  lines: string[];
  /** The subway lines that stop there. */
  badges: string[];
  fontSize: number;
  width: number;
  height: number;
};

export type Spot = LabelBox & {
  align: 'left' | 'center' | 'right';
  /** Joins a name to its place, where there was no room beside it. */
  leader?: [Point, Point];
};

/** Placed in dp, for the scene's frame. */
export type MapLabel = LabelText & Spot & {key: string; areaId?: string};

const FONT_SIZES = {
  selected: 14,
  area: 12,
  station: 11,
  district: 11,
  water: 11,
};
const MAX_SCALE = 1.4;
const ONE_LINE_EMS = 8;
export const LINE_HEIGHT = 1.2;
/** Room for the halo. */
export const TEXT_INSET = 2;

export function badgeSize(badge: string, fontSize: number) {
  const height = Math.round(fontSize * LINE_HEIGHT);
  const letters = fontSize * 0.82;
  const width = Math.max(height, estimateTextWidth(badge, letters) + 6);
  return {width, height, letters, gap: 2};
}

export function badgesWidth(badges: string[], fontSize: number): number {
  return badges
    .map(badge => badgeSize(badge, fontSize))
    .reduce((sum, {width, gap}) => sum + width + gap, 0);
}

/** A long name breaks at the space nearest its middle. */
function linesOf(name: string): string[] {
  if (estimateTextWidth(name, 1) <= ONE_LINE_EMS) return [name];
  const fromMiddle = (index: number) => Math.abs(index - name.length / 2);
  const [space] = [...name.matchAll(/ /g)]
    .map(({index}) => index)
    .sort((a, b) => fromMiddle(a) - fromMiddle(b));
  return space ? [name.slice(0, space), name.slice(space + 1)] : [name];
}

export function labelText(
  kind: LabelKind,
  name: string,
  textScale: number,
  badges: string[] = [],
): LabelText {
  const fontSize = FONT_SIZES[kind] * Math.min(textScale, MAX_SCALE);
  const lines = name ? linesOf(name) : [];
  const widths = lines.map(
    line => estimateTextWidth(line, fontSize) + 2 * TEXT_INSET,
  );
  return {
    kind,
    lines,
    badges,
    fontSize,
    width: Math.max(0, ...widths) + badgesWidth(badges, fontSize),
    height: Math.max(1, lines.length) * fontSize * LINE_HEIGHT + 1,
  };
}

export function labelAt(labels: readonly MapLabel[], {x, y}: Point) {
  return labels.find(
    label =>
      label.areaId !== undefined &&
      Math.abs(label.x - x) <= label.width / 2 &&
      Math.abs(label.y - y) <= label.height / 2,
  );
}
