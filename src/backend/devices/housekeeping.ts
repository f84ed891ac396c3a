import {forgetExpiredMessages} from '../alerts/outbox';
import {forgetSpentLimits} from '../alerts/recipients';
import type {Db} from '../db/queries';
import {forgetOldReports} from '../reports/reportRecords';
import {forgetOldDeletions, forgetSilentDevices} from './lifetime';

/** Nothing of a device is kept for longer than it is of use. */
export async function forgetWhatHasLapsed(db: Db, now: number) {
  await forgetOldReports(db, now);
  await forgetExpiredMessages(db, now);
  await forgetSpentLimits(db, now);
  await forgetSilentDevices(db, now);
  await forgetOldDeletions(db, now);
}
