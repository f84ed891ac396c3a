import type {IntlShape} from 'react-intl';
import {hourOf, slotOf, weekdayOf, type Slot} from '../../../core/seoulTime';
import {weekdayName} from '../../../core/wording/timeWords';
import {clamp} from '../../lib/clamp';
import {estimateTextWidth} from '../../lib/labelFitting';

/** The rows, which keep the weekend together at the foot. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
export const HOURS = Array.from({length: 24}, (_, hour) => hour);

const EDGE = 2;

export type WeekLayout = ReturnType<typeof weekLayout>;

/** Cells are numbered as they are read: along Monday's row first. */
export function cellOf(slot: Slot): number {
  return MONDAY_FIRST.indexOf(weekdayOf(slot)) * 24 + hourOf(slot);
}

export function slotOfCell(cell: number): Slot {
  return slotOf((Math.floor(cell / 24) + 1) % 7, cell % 24);
}

export function weekLayout(intl: IntlShape, width: number, textScale: number) {
  const fontSize = 12 * Math.min(textScale, 1.5);
  const left =
    Math.max(
      ...MONDAY_FIRST.map(day =>
        estimateTextWidth(weekdayName(intl, day), fontSize),
      ),
    ) + 8;
  const pitch = (width - left - EDGE) / 24;
  const rowHeight = Math.max(24, fontSize * 1.5);
  return {
    width,
    height: EDGE + 7 * rowHeight + fontSize * 1.5,
    fontSize,
    pitch,
    rowHeight,
    cornerOf: (cell: number) => ({
      x: left + (cell % 24) * pitch,
      y: EDGE + Math.floor(cell / 24) * rowHeight,
    }),
    cellAt: (x: number, y: number) =>
      clamp(Math.floor((y - EDGE) / rowHeight), 0, 6) * 24 +
      clamp(Math.floor((x - left) / pitch), 0, 23),
  };
}
