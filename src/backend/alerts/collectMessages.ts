import {and, eq, or, sql} from 'drizzle-orm';
import {MINUTE} from '../../core/seoulTime';
import type {PushMessage} from '../../core/wire/device';
import type {Context} from '../context';
import type {Db} from '../db/queries';
import {devices, outbox} from '../db/schema';
import {newsAt, type CityState, type News} from './news';
import {messageOf, OLDEST_FIRST, unexpiredOf} from './outbox';
import {recordSent, starredBy, WANTS} from './recipients';

/** An occasion is named by its kind, its subject and its time. */
const SUBJECT = sql<string>`split_part(outbox.occasion, ' ', 2)`;

const STILL_WANTED = sql`exists (
  select from stars where stars.device_id = outbox.device_id and ${or(
    ...Object.entries(WANTS).map(
      ([kind, wants]) =>
        sql`outbox.kind = ${kind} and ${wants(SUBJECT, sql`outbox.created_at`)}`,
    ),
  )})`;

function waitingFor(db: Db, deviceId: string, now: number) {
  return db
    .select({
      row: outbox,
      subject: SUBJECT,
      language: devices.language,
      starred: starredBy(sql`outbox.device_id`),
    })
    .from(outbox)
    .innerJoin(devices, eq(devices.deviceId, outbox.deviceId))
    .where(and(unexpiredOf(deviceId, now), STILL_WANTED))
    .orderBy(...OLDEST_FIRST);
}

type Waiting = Awaited<ReturnType<typeof waitingFor>>[number];

/** None once the occasion that it was sent for is over. */
function textNow({occasions, briefingFor}: News, waiting: Waiting) {
  const {kind, createdAt} = waiting.row;
  if (kind === 'briefing') return briefingFor(waiting);
  return occasions[kind]
    .find(due => due.subject === waiting.subject && due.at <= createdAt)
    ?.textFor(waiting);
}

/**
 * A phone may come for an alert long after it was sent. It gets only those that are still
 * true and wanted, worded as things now stand, and only these use up its limits.
 */
export function createCollection(state: CityState & Context) {
  const {db, crowds, typical} = state;
  let held: {key: string; news: News} | undefined;

  function newsFor(now: number) {
    const key = [
      Math.floor(now / MINUTE),
      crowds.version(),
      typical.version(),
    ].join();
    if (held?.key !== key) held = {key, news: newsAt(state, now)};
    return held.news;
  }

  return async (deviceId: string): Promise<PushMessage[]> => {
    const now = state.now();
    const standing = (await waitingFor(db, deviceId, now)).flatMap(waiting => {
      const text = textNow(newsFor(now), waiting);
      return text?.body
        ? {...waiting.row, ...text, subject: waiting.subject}
        : [];
    });
    await recordSent(db, standing, true);
    return standing.map(({subject, ...row}) => messageOf(row));
  };
}
