import {MINUTE} from '../../core/seoulTime';

/** A reply takes a while, and tells the time in whole seconds. */
const CLOSE_ENOUGH = MINUTE;

/** The phone's clock, put right by the server's once that has been heard. */
export function createServerClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    hear(serverTime: number) {
      const difference = serverTime - Date.now();
      offset = Math.abs(difference) > CLOSE_ENOUGH ? difference : 0;
    },
  };
}
