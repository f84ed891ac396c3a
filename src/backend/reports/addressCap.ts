import {createHmac, randomBytes} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import {
  REPORT_IS_RECENT_FOR,
  REPORTS_FROM_ONE_ADDRESS,
} from '../../core/reportRules';
import {rateLimited} from '../http/refusal';

/**
 * Device ids can be made up, so one address may add only so much to an area's counts.
 * Addresses are told apart in memory, by a hash whose key dies with the process.
 */
export function createAddressCap(now: () => number) {
  const secret = randomBytes(32);
  /** When each counted report came, oldest first. The longest idle key is first too. */
  const arrivals = new Map<string, number[]>();

  /** Counts a report, or throws its refusal. */
  return function admit(address: string, neighborhoodId: string) {
    const since = now() - REPORT_IS_RECENT_FOR;
    const stillCounts = (time: number) => time > since;
    for (const [idle, times] of arrivals) {
      if (times.some(stillCounts)) break;
      arrivals.delete(idle);
    }

    // One IPv6 line holds a whole /64 of addresses.
    const key = createHmac('sha256', secret)
      .update(`${normalizeIP(address)} ${neighborhoodId}`)
      .digest('base64');
    const counted = arrivals.get(key)?.filter(stillCounts) ?? [];
    if (counted.length >= REPORTS_FROM_ONE_ADDRESS) {
      throw rateLimited(
        'reports of this neighborhood from this address',
        Math.ceil((Math.min(...counted) - since) / 1000),
      );
    }
    arrivals.delete(key);
    arrivals.set(key, [...counted, now()]);
  };
}
