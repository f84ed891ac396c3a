import {lt, sql, type SQL} from 'drizzle-orm';
import {LIMITS_REACH} from '../../core/alertRules';
import type {Language, PushMessage} from '../../core/wire/device';
import {column, type Db} from '../db/queries';
import {sentAlerts} from '../db/schema';

export type Kind = PushMessage['kind'];

/** Something to tell: its subject is an area's id, or a briefing's time. */
export type Occasion = {
  subject: string;
  /** When it began. It is sent once, and only where the alert was switched on by then. */
  at: number;
  /** A device that collected this kind and subject after then has had its share. */
  limitFrom: number;
};

export type Recipient = {
  deviceId: string;
  pushToken: string;
  language: Language;
  subject: string;
  /** For a briefing, all of the device's stars. */
  starred: string[] | null;
};

/** Whether a row of `stars` had asked for the alert by then, and still does. */
export const WANTS: Record<Kind, (subject: SQL, at: SQL) => SQL> = {
  quiet: (subject, at) =>
    sql`stars.neighborhood_id = ${subject} and quiet_alert_since <= ${at}`,
  warning: subject => sql`stars.neighborhood_id = ${subject} and early_warn`,
  briefing: (subject, at) =>
    sql`briefing_time = ${subject} and briefing_since <= ${at}`,
};

export const starredBy = (deviceId: SQL) => sql<string[] | null>`(
  select json_agg(stars.neighborhood_id order by position) from stars
  where stars.device_id = ${deviceId})`;

export async function recipientsOf(db: Db, kind: Kind, occasions: Occasion[]) {
  if (occasions.length === 0) return [];
  const {rows} = await db.execute<Recipient>(sql`
    with wanted as (
      select distinct device_id, due.subject, due.at, due.limit_from
      from unnest(
        ${column(occasions, 'text', due => due.subject)},
        ${column(occasions, 'timestamptz', due => due.at)},
        ${column(occasions, 'timestamptz', due => due.limitFrom)}) as due (subject, at, limit_from)
      join stars on ${WANTS[kind](sql`due.subject`, sql`due.at`)}
    )
    select device_id as "deviceId", push_token as "pushToken", language, subject,
      ${kind === 'briefing' ? starredBy(sql`wanted.device_id`) : sql`null`} as starred
    from wanted join devices using (device_id)
    where push_token is not null and not exists (
      select from sent_alerts as sent
      where sent.device_id = wanted.device_id and sent.kind = ${kind}
        and sent.subject = wanted.subject
        and (sent.sent_at >= wanted.at or sent.collected and sent.sent_at > wanted.limit_from))
    order by device_id`);
  return rows;
}

type Sent = Pick<Recipient, 'deviceId' | 'subject'> & {
  kind: Kind;
  createdAt: number;
};

/**
 * A collection may be recorded before its own sending is, or at the same time. So a row only
 * ever moves forward, and rows are locked in one order.
 */
export async function recordSent(db: Db, alerts: Sent[], collected: boolean) {
  if (alerts.length === 0) return;
  await db.execute(sql`
    insert into sent_alerts as held (device_id, subject, kind, sent_at, collected)
    select sent.*, ${collected}::boolean from unnest(
      ${column(alerts, 'uuid', alert => alert.deviceId)},
      ${column(alerts, 'text', alert => alert.subject)},
      ${column(alerts, 'text', alert => alert.kind)},
      ${column(alerts, 'timestamptz', alert => alert.createdAt)}) as sent (device_id, subject, kind)
    where ${stillRegistered(sql`sent.device_id`)}
    order by device_id, kind, subject
    on conflict (device_id, kind, subject) do update
    set (sent_at, collected) = (excluded.sent_at, excluded.collected)
    where (excluded.sent_at, excluded.collected) > (held.sent_at, held.collected)`);
}

/** A device that was deleted during the evaluation must not fail the batch that it is in. */
export function stillRegistered(deviceId: SQL): SQL {
  return sql`exists (select from devices where devices.device_id = ${deviceId} for key share)`;
}

export async function forgetSpentLimits(db: Db, now: number) {
  await db.delete(sentAlerts).where(lt(sentAlerts.sentAt, now - LIMITS_REACH));
}
