import {
  HOURS_IN_WEEK,
  hourOf,
  slotAfter,
  slotOf,
  weekdayOf,
  type Slot,
} from '../../../../core/seoulTime';
import type {Day, TimeChoice} from '../../../stores/mapView';

/** Stop 0 is Now, and stops 1 to 24 are the hours. */
export const LAST_STOP = 24;
export const STOPS = Array.from({length: LAST_STOP + 1}, (_, stop) => stop);

export type Timeline = {day: Day; firstSlot: Slot; stop: number};

/** Where the thumb is. An hour that has left the next 24 is shown on its weekday. */
export function timelineOf({day, slot}: TimeChoice, nowSlot: Slot): Timeline {
  const firstSlot = day === 'next' ? slotAfter(nowSlot, 1) : slotOf(day, 0);
  if (slot === null) return {day, firstSlot, stop: 0};
  const stop = ((slot - firstSlot + HOURS_IN_WEEK) % HOURS_IN_WEEK) + 1;
  return stop <= LAST_STOP
    ? {day, firstSlot, stop}
    : timelineOf({day: weekdayOf(slot), slot}, nowSlot);
}

export function slotAtStop(firstSlot: Slot, stop: number): Slot {
  return slotAfter(firstSlot, stop - 1);
}

export function choiceAtStop(
  {day, firstSlot}: Omit<Timeline, 'stop'>,
  stop: number,
): TimeChoice {
  return {day, slot: stop === 0 ? null : slotAtStop(firstSlot, stop)};
}

/** Picking a day keeps the hour; from Now, a weekday takes the current one. */
export function choiceOnDay(
  day: Day,
  slot: Slot | null,
  nowSlot: Slot,
): TimeChoice {
  if (day !== 'next') return {day, slot: slotOf(day, hourOf(slot ?? nowSlot))};
  if (slot === null) return {day, slot};
  const hoursAhead = (hourOf(slot) - hourOf(nowSlot) + 24) % 24 || 24;
  return {day, slot: slotAfter(nowSlot, hoursAhead)};
}
