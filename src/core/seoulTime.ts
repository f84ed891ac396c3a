import {DateTime, FixedOffsetZone} from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const HOURS_IN_WEEK = 168;

/** Korea has no summer time, and named zones are unreliable on Hermes. */
export const SEOUL_ZONE = FixedOffsetZone.instance(9 * 60);

/** An hour of Seoul's week: 0 is Sunday 00:00 and 167 is Saturday 23:00. */
export type Slot = number;

export function inSeoul(time: number): DateTime {
  // A fixed locale keeps the digits ASCII on any phone.
  return DateTime.fromMillis(time, {zone: SEOUL_ZONE, locale: 'en-US'});
}

export function slotOf(weekday: number, hour: number): Slot {
  return weekday * 24 + hour;
}

export function slotAt(time: number): Slot {
  const {weekday, hour} = inSeoul(time);
  return slotOf(weekday % 7, hour);
}

export function slotAfter(slot: Slot, hours: number): Slot {
  return (slot + hours) % HOURS_IN_WEEK;
}

/** From 0 to 167. */
export function hoursUntil(slot: Slot, from: Slot): number {
  return (slot - from + HOURS_IN_WEEK) % HOURS_IN_WEEK;
}

export function weekdayOf(slot: Slot): number {
  return Math.floor(slot / 24);
}

export function hourOf(slot: Slot): number {
  return slot % 24;
}

export function startOfSeoulDay(time: number): number {
  return inSeoul(time).startOf('day').toMillis();
}

/** YYYY-MM-DD */
export function seoulDate(time: number): string {
  return inSeoul(time).toFormat('yyyy-MM-dd');
}

/** HH:mm */
export function seoulClock(time: number): string {
  return inSeoul(time).toFormat('HH:mm');
}

export function hourDigits(hour: number): string {
  return String(hour).padStart(2, '0');
}

export function hourLabel(hour: number): string {
  return `${hourDigits(hour)}:00`;
}

export function seoulIso(time: number): string {
  return inSeoul(time).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

/** The instant of a YYYY-MM-DD date and HH:mm clock in Seoul; NaN if there is none. */
export function seoulInstant(date: string, clock = '00:00'): number {
  return DateTime.fromISO(`${date}T${clock}`, {zone: SEOUL_ZONE}).toMillis();
}
