import {createHash} from 'node:crypto';
import {and, eq, gt, lt, lte} from 'drizzle-orm';
import {DAY, HOUR} from '../../core/seoulTime';
import {takeTurn, type Db} from '../db/queries';
import {deletedDevices, devices, reports} from '../db/schema';
import {Refusal} from '../http/refusal';

/** Far longer than any request can be on its way. */
const DELETED_ID_RESTS = HOUR;
/** So that a phone which calls each minute costs one write a day. */
const HEARD_TO_WITHIN = DAY;
const SILENCE_KEPT = 365 * DAY + HEARD_TO_WITHIN;

const hashOf = (deviceId: string) =>
  createHash('sha256').update(deviceId).digest('hex');

export async function noteHeard(db: Db, deviceId: string, now: number) {
  await db
    .update(devices)
    .set({heardAt: now})
    .where(
      and(
        eq(devices.deviceId, deviceId),
        lt(devices.heardAt, now - HEARD_TO_WITHIN),
      ),
    );
}

/**
 * Every write of a device's data goes through here, one at a time. One that a deletion has
 * overtaken is refused, as the phone has dropped the id and could never delete it again.
 */
export function writeFor<Result>(
  db: Db,
  deviceId: string,
  now: number,
  write: (transaction: Db) => PromiseLike<Result>,
): Promise<Result> {
  return db.transaction(async transaction => {
    await takeTurn(transaction, deviceId);
    const deletions = await transaction.$count(
      deletedDevices,
      and(
        eq(deletedDevices.idHash, hashOf(deviceId)),
        gt(deletedDevices.deletedAt, now - DELETED_ID_RESTS),
      ),
    );
    if (deletions > 0) {
      throw new Refusal(
        410,
        'DEVICE_DELETED',
        'This device was deleted within the last hour. Use a new id.',
      );
    }
    await noteHeard(transaction, deviceId, now);
    return write(transaction);
  });
}

/** Stars, alert limits and messages go with the device's row. */
export function forgetDevice(db: Db, deviceId: string, now: number) {
  return db.transaction(async transaction => {
    await takeTurn(transaction, deviceId);
    await transaction.delete(reports).where(eq(reports.deviceId, deviceId));
    await transaction.delete(devices).where(eq(devices.deviceId, deviceId));
    await transaction
      .insert(deletedDevices)
      .values({idHash: hashOf(deviceId), deletedAt: now})
      .onConflictDoUpdate({
        target: deletedDevices.idHash,
        set: {deletedAt: now},
      });
  });
}

export async function forgetSilentDevices(db: Db, now: number) {
  await db.delete(devices).where(lt(devices.heardAt, now - SILENCE_KEPT));
}

export async function forgetOldDeletions(db: Db, now: number) {
  await db
    .delete(deletedDevices)
    .where(lte(deletedDevices.deletedAt, now - DELETED_ID_RESTS));
}
