import {MINUTE} from './seoulTime';

export const TRENDS = ['rising', 'falling', 'steady'] as const;
export type Trend = (typeof TRENDS)[number];

type HeadCount = {observedAt: number; popMin: number; popMax: number};

const IDEAL_GAP = 30 * MINUTE;
const SHORTEST_GAP = 20 * MINUTE;
export const LONGEST_GAP = 45 * MINUTE;
const SMALLEST_CHANGE_PERCENT = 10;

/** Of two that are equally near, the later. */
function halfAnHourBefore(latest: HeadCount, readings: readonly HeadCount[]) {
  const gapOf = (reading: HeadCount) => latest.observedAt - reading.observedAt;
  const missOf = (reading: HeadCount) => Math.abs(gapOf(reading) - IDEAL_GAP);
  return readings
    .filter(at => gapOf(at) >= SHORTEST_GAP && gapOf(at) <= LONGEST_GAP)
    .sort((a, b) => missOf(a) - missOf(b) || gapOf(a) - gapOf(b))[0];
}

/** Null when none of the area's `readings` was measured about half an hour before `latest`. */
export function trendOf(
  latest: HeadCount,
  readings: readonly HeadCount[],
): Trend | null {
  const earlier = halfAnHourBefore(latest, readings);
  if (!earlier) return null;
  // Head counts move a step at a time, so neighbouring ranges are no change.
  const touch =
    latest.popMin <= earlier.popMax && earlier.popMin <= latest.popMax;
  const before = earlier.popMin + earlier.popMax;
  const change = latest.popMin + latest.popMax - before;
  if (touch || Math.abs(change) * 100 < before * SMALLEST_CHANGE_PERCENT) {
    return 'steady';
  }
  return change > 0 ? 'rising' : 'falling';
}
