import {hoursIn} from '../../../core/dayShape';
import {rowSlotAt} from '../../../core/holidays';
import type {Measured} from '../../../core/measuredHours';
import {HOUR, hourOf, slotAt, type Slot} from '../../../core/seoulTime';
import type {Typical} from '../../../core/typical';
import {HOURS_AHEAD} from '../../../core/verdict';
import type {City} from '../../contexts/CityContext';

const HOURS_BACK = 3;

export type TrendHour = {
  /** 0 is the current hour, and the past is negative. */
  ahead: number;
  slot: Slot;
  rowSlot: Slot;
  typical: Typical | null;
  measured: Measured | undefined;
};

/** The past 3 hours and the next 12; or, with nothing typical to draw, today so far. */
export function trendHours(
  {now, nowSlot, holidays, weekOf}: City,
  areaId: string,
  measured: ReadonlyMap<number, Measured>,
): {hours: TrendHour[]; todayOnly: boolean} {
  const between = (from: number, last: number) =>
    hoursIn({from, until: last + 1}).map(ahead => {
      const time = now + ahead * HOUR;
      const rowSlot = rowSlotAt(time, holidays);
      return {
        ahead,
        slot: slotAt(time),
        rowSlot,
        typical: weekOf(areaId)[rowSlot] ?? null,
        measured: measured.get(-ahead),
      };
    });

  const sinceMidnight = hourOf(nowSlot);
  const todayOnly = !between(-sinceMidnight, HOURS_AHEAD).some(
    ({typical}) => typical,
  );
  const hours = todayOnly
    ? between(-Math.max(HOURS_BACK, sinceMidnight), 0)
    : between(-HOURS_BACK, HOURS_AHEAD);
  return {hours, todayOnly};
}
