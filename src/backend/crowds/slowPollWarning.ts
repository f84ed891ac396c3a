import {FETCH_GOES_STALE} from '../../core/freshness';
import {HOUR} from '../../core/seoulTime';
import {LONGEST_GAP} from '../../core/trend';
import {MIN_SAMPLES} from '../../core/typical';

/** What a long interval between sweeps will cost, if anything. */
export function slowPollWarning(pollSeconds: number): string | undefined {
  const interval = pollSeconds * 1000;
  const staleShare = Math.round(100 * (1 - FETCH_GOES_STALE / interval));
  const weeksToFill = Math.ceil((MIN_SAMPLES * interval) / HOUR);
  const costs = [
    staleShare > 0 &&
      `The map will be stale, with no verdicts or alerts, ${staleShare}% of the time.`,
    weeksToFill > 1 &&
      `A typical hour will take about ${weeksToFill} weeks to fill, not one${interval > HOUR ? ', and some may never' : ''}.`,
    interval > LONGEST_GAP && 'No reading will have a trend.',
  ].filter(Boolean);
  if (costs.length === 0) return undefined;
  return `POLL_SECONDS=${pollSeconds} is slow. ${costs.join(' ')} Up to 600 costs nothing.`;
}
