import {useMemo} from 'react';
import {mayBeClosed} from '../../../../core/gates';
import type {Measured} from '../../../../core/measuredHours';
import {weekdayOf, type Slot} from '../../../../core/seoulTime';
import type {Typical} from '../../../../core/typical';
import {useCity} from '../../../contexts/CityContext';
import {rowSlotOf} from '../../../hooks/shownLevels';
import {useMeasuredHours} from '../../../hooks/useMeasuredHours';
import type {Area} from '../../../lib/area';
import type {Bar, Bars} from './bars';
import {choiceAtStop, STOPS, type Timeline} from './timeline';

/** All that the slider draws and says at one stop. */
export type Stop = {
  /** Null on Now. */
  slot: Slot | null;
  bar: Bar | null;
  /** It reads Sunday's row. */
  holiday?: boolean;
  /** The rest are for one place. */
  closed?: boolean;
  typical?: Typical | null;
  measured?: Measured;
};

/** The stops of the day on show. They change with the day, and never with a step. */
export function useStops(
  {day, firstSlot}: Omit<Timeline, 'stop'>,
  bars: Bars,
  area: Area | undefined,
): Stop[] {
  const city = useCity();
  const {measured} = useMeasuredHours(area?.id);

  return useMemo(
    () =>
      STOPS.map(stop => {
        const choice = choiceAtStop({day, firstSlot}, stop);
        const {slot} = choice;
        const rowSlot = rowSlotOf(choice, city);
        if (slot === null || rowSlot === null) return {slot, bar: bars.live};
        return {
          slot,
          bar: bars.week[rowSlot] ?? null,
          holiday: rowSlot !== slot,
          closed: area && mayBeClosed(area.gate, slot),
          typical: area && city.weekOf(area.id)[rowSlot],
          measured:
            day === weekdayOf(city.nowSlot)
              ? measured.get(city.nowSlot - slot)
              : undefined,
        };
      }),
    [day, firstSlot, bars, area, city, measured],
  );
}
