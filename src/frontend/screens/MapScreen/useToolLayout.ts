import {useMemo} from 'react';
import {visiblePart, type Viewport} from '../../components/map/camera';
import {useTheme} from '../../contexts/ThemeContext';
import {useSize, type Size} from '../../hooks/useSize';
import type {LabelBox} from '../../lib/labelFitting';
import {SCALE_BAR_SIZE} from './ScaleBar';

export const TOOL_MARGIN = 8;
const WIDE = 800;
const TWO_ROW_LEGEND = 52;
/** The least height of uncovered map, at normal text size, for each arrangement. */
const ROOM = {scaleBar: 120, zoomButtons: 200, legend: 220, buttonColumn: 300};

export type ToolLayout = ReturnType<typeof useToolLayout>;

function boxAt(left: number, top: number, {width, height}: Size): LabelBox {
  return {x: left + width / 2, y: top + height / 2, width, height};
}

function coveredMore(viewport: Viewport, by: number): Viewport {
  const {covered} = viewport;
  return {...viewport, covered: {...covered, bottom: covered.bottom + by}};
}

/** Which tools the uncovered part of the map has room for, and the boxes that they take. */
export function useToolLayout(viewport: Viewport, cardOpen: boolean) {
  const {textScale} = useTheme();
  const [legend, measureLegend] = useSize();
  const [buttons, measureButtons] = useSize();

  const {height} = visiblePart(viewport);
  const shown = !cardOpen || viewport.covered.left > 0;
  const legendFolded = height < ROOM.legend * textScale;
  const scaleBar = height >= ROOM.scaleBar;
  const legendOpen = shown && !legendFolded;

  const boxes = useMemo(() => {
    const {top, left, bottom} = viewport.covered;
    const foot = viewport.height - bottom - TOOL_MARGIN;
    const right = viewport.width - TOOL_MARGIN;
    return [
      scaleBar && boxAt(left + TOOL_MARGIN, top + TOOL_MARGIN, SCALE_BAR_SIZE),
      shown && boxAt(left + TOOL_MARGIN, foot - legend.height, legend),
      shown && boxAt(right - buttons.width, foot - buttons.height, buttons),
    ].filter(box => box !== false);
  }, [viewport, shown, scaleBar, legend, buttons]);

  return {
    covered: viewport.covered,
    shown,
    legendFolded,
    scaleBar,
    buttonsInRow: legendFolded || height < ROOM.buttonColumn,
    zoomButtons: viewport.width >= WIDE && height >= ROOM.zoomButtons,
    measureLegend,
    measureButtons,
    boxes,
    /** What the camera fills. It ignores the legend's wrapping, so that a scrub cannot move the map. */
    framed: useMemo(
      () => coveredMore(viewport, legendOpen ? TWO_ROW_LEGEND : 0),
      [viewport, legendOpen],
    ),
    /** Where Google's logo is in sight. */
    aboveLegend: useMemo(
      () => coveredMore(viewport, shown ? legend.height + TOOL_MARGIN : 0),
      [viewport, shown, legend.height],
    ),
  };
}
