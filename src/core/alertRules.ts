import type {Reading} from './freshness';
import {mayBeClosed} from './gates';
import {isCalm, type Level} from './levels';
import {
  DAY,
  HOUR,
  hourOf,
  MINUTE,
  seoulClock,
  slotAt,
  startOfSeoulDay,
} from './seoulTime';
import type {Typical, TypicalWeek} from './typical';
import {verdictFor} from './verdict';
import type {Gate} from './wire/areas';
import type {PushMessage} from './wire/device';

export const QUIET_ALERT_INTERVAL = 3 * HOUR;
const WAKING_HOURS = {from: 7, until: 23};
const BRIEFING_WINDOW_MINUTES = 60;
const ALERT_LIFETIME = 30 * MINUTE;
const BRIEFING_LIFETIME = 2 * HOUR;
/** No limit looks further back than this. */
export const LIMITS_REACH = DAY + HOUR;

export function isQuietHours(time: number): boolean {
  const hour = hourOf(slotAt(time));
  return hour < WAKING_HOURS.from || hour >= WAKING_HOURS.until;
}

/** Whether `time` falls in the same stretch from 07:00 to 23:00 as `now`. */
function inSameWakingHours(time: number, now: number): boolean {
  return (
    !isQuietHours(time) &&
    !isQuietHours(now) &&
    startOfSeoulDay(time) === startOfSeoulDay(now)
  );
}

type Seen = {level: Level; observedAt: number; fetchedAt: number};

/** When an area went from busy to calm, for as long as it stays calm; otherwise null. */
export function calmedAtAfter(
  previous: (Seen & {calmedAt: number | null}) | undefined,
  next: Seen,
): number | null {
  if (!previous || !isCalm(next.level)) return null;
  if (isCalm(previous.level)) return previous.calmedAt;
  // A frozen feed repeats a reading long after it has stopped being true.
  const lastKnownBusy = Math.min(
    previous.fetchedAt,
    previous.observedAt + HOUR,
  );
  return inSameWakingHours(lastKnownBusy, next.fetchedAt)
    ? next.fetchedAt
    : null;
}

/** A gated place that calms while it may be closed has only emptied. */
export function isQuietAlertDue(
  reading: Reading,
  calmedAt: number,
  now: number,
  gate: Gate | null,
): boolean {
  return (
    !reading.stale &&
    isCalm(reading.level) &&
    inSameWakingHours(calmedAt, now) &&
    ![calmedAt, now].some(time => mayBeClosed(gate, slotAt(time)))
  );
}

/** The next hour, if the area is calm now and that hour is usually not. */
export function earlyWarningFor(
  reading: Reading,
  week: TypicalWeek,
  now: number,
  gate: Gate | null,
): {hour: number; usual: Typical} | null {
  if (isQuietHours(now) || mayBeClosed(gate, slotAt(now))) return null;
  const verdict = verdictFor(reading, week, now);
  if (verdict.kind !== 'busyFrom') return null;
  const usual = week[verdict.slot];
  return usual ? {hour: hourOf(verdict.slot), usual} : null;
}

/** Each briefing time that fell in the last hour, as its HH:mm and its instant. */
export function briefingTimesDue(now: number): {clock: string; at: number}[] {
  const thisMinute = Math.floor(now / MINUTE) * MINUTE;
  return Array.from({length: BRIEFING_WINDOW_MINUTES}, (_, minutesAgo) => {
    const at = thisMinute - minutesAgo * MINUTE;
    return {clock: seoulClock(at), at};
  });
}

/**
 * The lowest mean from this hour until 23:00, the earliest on a tie, and never while the
 * place may be closed. Null when no such hour is left, and 'unknown' when none has a value.
 */
export function quietestHourLeft(
  week: TypicalWeek,
  now: number,
  gate: Gate | null,
): number | 'unknown' | null {
  const current = slotAt(now);
  let isAnyLeft = false;
  let best: {hour: number; meanScore: number} | undefined;
  for (let hour = hourOf(current); hour < WAKING_HOURS.until; hour++) {
    const slot = current - hourOf(current) + hour;
    if (mayBeClosed(gate, slot)) continue;
    isAnyLeft = true;
    const usual = week[slot];
    if (usual && usual.meanScore < (best?.meanScore ?? Infinity)) {
      best = {hour, meanScore: usual.meanScore};
    }
  }
  return best?.hour ?? (isAnyLeft ? 'unknown' : null);
}

export function expiryOf(kind: PushMessage['kind'], now: number): number {
  if (kind === 'briefing') return now + BRIEFING_LIFETIME;
  const bedtime = startOfSeoulDay(now) + WAKING_HOURS.until * HOUR;
  return Math.min(now + ALERT_LIFETIME, bedtime);
}
