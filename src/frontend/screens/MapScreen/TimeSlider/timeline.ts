import {
  HOURS_IN_WEEK,
  hourOf,
  slotAfter,
  slotOf,
  weekdayOf,
  type Slot,
} from '../../../../core/seoulTime';
import {
  choiceOfSlot,
  hoursAheadIn,
  NOW,
  type Day,
  type TimeChoice,
} from '../../../stores/mapView';

/** Stop 0 is Now, and stops 1 to 24 are the hours. */
export const LAST_STOP = 24;
export const STOPS = Array.from({length: LAST_STOP + 1}, (_, stop) => stop);

export type Timeline = {day: Day; firstSlot: Slot; stop: number};

/** Where the thumb is. An hour that has left the next 24 is shown on its weekday. */
export function timelineOf(choice: TimeChoice, nowSlot: Slot): Timeline {
  const {slot} = choice;
  const ahead = hoursAheadIn(choice, nowSlot);
  if (slot === null || ahead)
    return {day: 'next', firstSlot: slotAfter(nowSlot, 1), stop: ahead ?? 0};
  const day = weekdayOf(slot);
  return {day, firstSlot: slotOf(day, 0), stop: hourOf(slot) + 1};
}

export function slotAtStop(firstSlot: Slot, stop: number): Slot {
  return slotAfter(firstSlot, stop - 1);
}

export function choiceAtStop(
  {day, firstSlot}: Omit<Timeline, 'stop'>,
  stop: number,
): TimeChoice {
  return stop === 0 ? NOW : {day, slot: slotAtStop(firstSlot, stop)};
}

/** The week is a ring. Only the next 24 hours have an end, which is Now. */
export function choiceAfter(
  choice: TimeChoice,
  hours: number,
  nowSlot: Slot,
): TimeChoice {
  const timeline = timelineOf(choice, nowSlot);
  const stop = timeline.stop + hours;
  if (timeline.day === 'next' && stop <= LAST_STOP)
    return choiceAtStop(timeline, Math.max(0, stop));
  return choiceOfSlot(slotAtStop(timeline.firstSlot, stop + HOURS_IN_WEEK));
}

/** Picking a day keeps the hour; from Now, a weekday takes the current one. */
export function choiceOnDay(
  day: Day,
  slot: Slot | null,
  nowSlot: Slot,
): TimeChoice {
  if (day !== 'next') return {day, slot: slotOf(day, hourOf(slot ?? nowSlot))};
  if (slot === null) return NOW;
  const hoursAhead = (hourOf(slot) - hourOf(nowSlot) + 24) % 24 || 24;
  return {day, slot: slotAfter(nowSlot, hoursAhead)};
}
