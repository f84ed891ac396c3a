import type {IntlShape} from 'react-intl';
import {LEVELS} from '../../../core/levels';
import {levelWord} from '../../../core/wording/levelWords';
import {clamp} from '../../lib/clamp';
import {estimateTextWidth} from '../../lib/labelFitting';

const EDGE = 14;

export type TrendLayout = ReturnType<typeof trendLayout>;

export function trendLayout(
  intl: IntlShape,
  width: number,
  textScale: number,
  hourCount: number,
) {
  // Past this the level names would leave the line no room; the text form scales in full.
  const fontSize = 12 * Math.min(textScale, 1.5);
  const left =
    Math.max(
      ...LEVELS.map(level =>
        estimateTextWidth(levelWord(intl, level), fontSize),
      ),
    ) + EDGE;
  const pitch = (width - left - EDGE) / (hourCount - 1);
  const rowHeight = fontSize * 2.4;
  const yOf = (score: number) => EDGE + (LEVELS.length - score) * rowHeight;
  return {
    width,
    height: yOf(1) + EDGE + fontSize * 1.4,
    fontSize,
    pitch,
    labelY: yOf(1) + EDGE + fontSize,
    xOf: (column: number) => left + column * pitch,
    yOf,
    columnAt: (x: number) =>
      clamp(Math.round((x - left) / pitch), 0, hourCount - 1),
  };
}
