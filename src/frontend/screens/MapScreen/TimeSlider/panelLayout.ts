import {TARGET} from '../../../lib/theme';

const WIDEST = 720;
export const ROW_INSET = 3;
const LEFT_MARGIN = 4;
/** The column that holds Play, and above it whatever the row of days has no room for. */
export const SIDE_COLUMN = {marginLeft: LEFT_MARGIN, width: TARGET};

/**
 * Every choice of day is 48 dp wide. `row` has all eight in one line; `split` puts
 * "Next 24 h" above Play; `folded` puts a button there, which opens them all.
 */
export type DaysLayout = 'row' | 'split' | 'folded';

const widthOfCells = (count: number) => count * TARGET + 2 * ROW_INSET;

export function panelLayout(
  window: {width: number; height: number},
  textScale: number,
) {
  const width = Math.min(WIDEST, window.width);
  const short = window.height < Math.max(600, 400 * textScale);
  const days: DaysLayout =
    short || width < widthOfCells(7)
      ? 'folded'
      : width < widthOfCells(8)
        ? 'split'
        : 'row';
  return {
    width,
    days,
    trackWidth: width - LEFT_MARGIN - TARGET,
    labelScale: Math.min(textScale, days === 'folded' ? 1.2 : 1.5),
  };
}
