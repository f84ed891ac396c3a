import {MINUTE} from '../../core/seoulTime';
import type {Job} from '../scheduler';

const FIRST_RETRY = MINUTE / 2;
const INTERVAL = 15 * MINUTE;

/** A failed round makes few calls, so that even a whole day of them stays inside the quota. */
export function forecastJob(update: () => Promise<boolean>) {
  let failuresInARow = 0;
  return {
    every: INTERVAL,
    get afterFailure() {
      return Math.min(INTERVAL, FIRST_RETRY * 2 ** (failuresInARow - 1));
    },
    async run() {
      const wentWell = await update();
      failuresInARow = wentWell ? 0 : failuresInARow + 1;
      return wentWell;
    },
  } satisfies Job;
}
