import {startTransition, useLayoutEffect, useMemo, useState} from 'react';
import {rowSlotAt} from '../../core/holidays';
import type {Level} from '../../core/levels';
import {HOUR, type Slot} from '../../core/seoulTime';
import {useCity, type City} from '../contexts/CityContext';
import {hoursAheadIn, useMapView, type TimeChoice} from '../stores/mapView';

export type ShownLevel = {level: Level; stale?: boolean};

/** Looks up what the map shows of an area: its reading on Now, and otherwise its typical value. */
export function shownLevelsAt(
  {readings, weekOf}: Pick<City, 'readings' | 'weekOf'>,
  rowSlot: Slot | null,
): (areaId: string) => ShownLevel | undefined {
  return id =>
    rowSlot === null ? readings.get(id) : (weekOf(id)[rowSlot] ?? undefined);
}

/** The row of the typical week to show: in the next 24 hours, Sunday's on a weekday holiday. Null on Now. */
export function rowSlotOf(
  choice: TimeChoice,
  {now, nowSlot, holidays}: Pick<City, 'now' | 'nowSlot' | 'holidays'>,
): Slot | null {
  const ahead = hoursAheadIn(choice, nowSlot);
  return ahead ? rowSlotAt(now + ahead * HOUR, holidays) : choice.slot;
}

/** `slot` is the hour to name, and `rowSlot` the row to read. */
export type ShownHour = {slot: Slot; rowSlot: Slot; holiday: boolean};

function useFollowedChoice(): TimeChoice {
  const [choice, setChoice] = useState(useMapView.getState().followed);
  useLayoutEffect(() => {
    setChoice(useMapView.getState().followed);
    return useMapView.subscribe(({slot, followed}, before) => {
      if (followed === before.followed) return;
      // A drag's words catch up in a transition, which gives way to its next step.
      if (slot === before.slot) startTransition(() => setChoice(followed));
      else setChoice(followed);
    });
  }, []);
  return choice;
}

/** The chosen hour, or null on Now. During a drag it follows the map once the thumb slows. */
export function useShownHour(): ShownHour | null {
  const choice = useFollowedChoice();
  const {slot} = choice;
  const rowSlot = rowSlotOf(choice, useCity());
  return useMemo(
    () =>
      slot === null || rowSlot === null
        ? null
        : {slot, rowSlot, holiday: rowSlot !== slot},
    [slot, rowSlot],
  );
}
