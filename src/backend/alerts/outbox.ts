import {and, asc, eq, gt, lte, sql} from 'drizzle-orm';
import {seoulIso} from '../../core/seoulTime';
import type {PushMessage} from '../../core/wire/device';
import {column, type Db} from '../db/queries';
import {outbox} from '../db/schema';
import type {PushChannel} from './pushChannel';
import {stillRegistered} from './recipients';

/** The local channel: it keeps each push until it expires, for the app to collect. */
export function createOutboxChannel(db: Db): PushChannel {
  return {
    awaitsCollection: true,
    async send(pushes) {
      await db.execute(sql`
        insert into outbox (id, device_id, occasion, kind, title, body, neighborhood_id, created_at, expires_at)
        select gen_random_uuid(), push.* from unnest(
          ${column(pushes, 'uuid', push => push.deviceId)},
          ${column(pushes, 'text', push => push.occasion)},
          ${column(pushes, 'text', push => push.kind)},
          ${column(pushes, 'text', push => push.title)},
          ${column(pushes, 'text', push => push.body)},
          ${column(pushes, 'text', push => push.neighborhoodId)},
          ${column(pushes, 'timestamptz', push => push.createdAt)},
          ${column(pushes, 'timestamptz', push => push.expiresAt)}) as push (device_id)
        where ${stillRegistered(sql`push.device_id`)}
        on conflict do nothing`);
      return pushes.map(() => true);
    },
  };
}

export const unexpiredOf = (deviceId: string, now: number) =>
  and(eq(outbox.deviceId, deviceId), gt(outbox.expiresAt, now));

export const OLDEST_FIRST = [asc(outbox.createdAt), asc(outbox.occasion)];

export function messageOf({
  deviceId,
  occasion,
  createdAt,
  expiresAt,
  ...text
}: typeof outbox.$inferSelect): PushMessage {
  return {
    ...text,
    createdAt: seoulIso(createdAt),
    expiresAt: seoulIso(expiresAt),
  };
}

/** All that is held, as it was sent, whether or not it still holds. */
export async function messagesOf(
  db: Db,
  deviceId: string,
  now: number,
): Promise<PushMessage[]> {
  const rows = await db
    .select()
    .from(outbox)
    .where(unexpiredOf(deviceId, now))
    .orderBy(...OLDEST_FIRST);
  return rows.map(messageOf);
}

export async function forgetExpiredMessages(db: Db, now: number) {
  await db.delete(outbox).where(lte(outbox.expiresAt, now));
}
