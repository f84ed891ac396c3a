import {asc, eq} from 'drizzle-orm';
import type {Star} from '../../core/wire/device';
import type {Db} from '../db/queries';
import {devices, stars} from '../db/schema';
import {writeFor} from './lifetime';

const rowsOf = (db: Db, deviceId: string) =>
  db
    .select()
    .from(stars)
    .where(eq(stars.deviceId, deviceId))
    .orderBy(asc(stars.position));

export async function starsOf(db: Db, deviceId: string): Promise<Star[]> {
  return (await rowsOf(db, deviceId)).map(row => ({
    neighborhoodId: row.neighborhoodId,
    createdAt: row.createdAt,
    quietAlert: row.quietAlertSince !== null,
    briefing: row.briefingSince !== null,
    briefingTime: row.briefingTime,
    earlyWarn: row.earlyWarn,
  }));
}

/** An alert that has not changed keeps the time when it was switched on. */
export function replaceStars(
  db: Db,
  deviceId: string,
  list: Star[],
  now: number,
) {
  return writeFor(db, deviceId, now, async transaction => {
    const before = await transaction
      .delete(stars)
      .where(eq(stars.deviceId, deviceId))
      .returning();
    if (list.length === 0) return;

    await transaction
      .insert(devices)
      .values({deviceId, heardAt: now})
      .onConflictDoNothing();
    await transaction.insert(stars).values(
      list.map(({quietAlert, briefing, ...star}, position) => {
        const old = before.find(
          at => at.neighborhoodId === star.neighborhoodId,
        );
        const sameTime = old?.briefingTime === star.briefingTime ? old : null;
        return {
          ...star,
          deviceId,
          position,
          quietAlertSince: quietAlert ? (old?.quietAlertSince ?? now) : null,
          briefingSince: briefing ? (sameTime?.briefingSince ?? now) : null,
        };
      }),
    );
  });
}
