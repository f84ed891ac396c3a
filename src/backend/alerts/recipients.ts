import {lt, sql, type SQL} from 'drizzle-orm';
import {LIMITS_REACH} from '../../core/alertRules';
import type {Language, PushMessage} from '../../core/wire/device';
import {column, type Db} from '../db/queries';
import {sentAlerts} from '../db/schema';

type Kind = PushMessage['kind'];

/** Something to tell: its subject is an area's id, or a briefing's time. */
export type Occasion = {
  subject: string;
  /** Only alerts that were switched on by then are sent. */
  at: number;
  /** A device that was sent this kind and subject after then has had its share. */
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

const WANTS: Record<Kind, SQL> = {
  quiet: sql`neighborhood_id = due.subject and quiet_alert_since <= due.at`,
  warning: sql`neighborhood_id = due.subject and early_warn`,
  briefing: sql`briefing_time = due.subject and briefing_since <= due.at`,
};

const ALL_STARS = sql`(
  select json_agg(neighborhood_id order by position) from stars
  where stars.device_id = wanted.device_id)`;

export async function recipientsOf(db: Db, kind: Kind, occasions: Occasion[]) {
  if (occasions.length === 0) return [];
  const {rows} = await db.execute<Recipient>(sql`
    with wanted as (
      select distinct device_id, due.subject, due.limit_from
      from unnest(
        ${column(occasions, 'text', due => due.subject)},
        ${column(occasions, 'timestamptz', due => due.at)},
        ${column(occasions, 'timestamptz', due => due.limitFrom)}) as due (subject, at, limit_from)
      join stars on ${WANTS[kind]}
    )
    select device_id as "deviceId", push_token as "pushToken", language, subject,
      ${kind === 'briefing' ? ALL_STARS : sql`null`} as starred
    from wanted join devices using (device_id)
    where push_token is not null and not exists (
      select from sent_alerts as sent
      where sent.device_id = wanted.device_id and sent.kind = ${kind}
        and sent.subject = wanted.subject and sent.sent_at > wanted.limit_from)
    order by device_id`);
  return rows;
}

export async function recordSent(
  db: Db,
  kind: Kind,
  recipients: Pick<Recipient, 'deviceId' | 'subject'>[],
  now: number,
) {
  await db.execute(sql`
    insert into sent_alerts (device_id, subject, kind, sent_at)
    select sent.*, ${kind}, ${new Date(now).toISOString()}::timestamptz from unnest(
      ${column(recipients, 'uuid', to => to.deviceId)},
      ${column(recipients, 'text', to => to.subject)}) as sent (device_id)
    where ${stillRegistered(sql`sent.device_id`)}
    on conflict (device_id, kind, subject) do update set sent_at = excluded.sent_at`);
}

/** A device that was deleted during the evaluation must not fail the batch that it is in. */
export function stillRegistered(deviceId: SQL): SQL {
  return sql`exists (select from devices where devices.device_id = ${deviceId})`;
}

export async function forgetSpentLimits(db: Db, now: number) {
  await db.delete(sentAlerts).where(lt(sentAlerts.sentAt, now - LIMITS_REACH));
}
