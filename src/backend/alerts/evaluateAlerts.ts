import pLimit from 'p-limit';
import {expiryOf} from '../../core/alertRules';
import {PushMessageSchema} from '../../core/wire/device';
import {inBatches} from '../collections';
import type {Context} from '../context';
import {newsAt, type CityState} from './news';
import type {Push, PushChannel} from './pushChannel';
import {recipientsOf, recordSent, type Recipient} from './recipients';

const BATCH_SIZE = 2000;
const BATCHES_AT_ONCE = 4;

/** Sends every alert that is due, and resolves to how many were accepted. */
export async function evaluateAlerts(
  state: CityState & Context,
  channel: PushChannel,
): Promise<number> {
  const {db, stopping} = state;
  const now = state.now();
  const {occasions} = newsAt(state, now);
  const limit = pLimit(BATCHES_AT_ONCE);
  let acceptedCount = 0;

  async function sendAll(kind: Push['kind']) {
    const bySubject = new Map(occasions[kind].map(due => [due.subject, due]));
    const expiresAt = expiryOf(kind, now);

    function pushFor(to: Recipient) {
      const due = bySubject.get(to.subject);
      const text = due?.textFor(to);
      // A briefing is empty when all its stars have left the city's list.
      if (!due || !text?.body) return [];
      const {deviceId, pushToken, subject} = to;
      const occasion = `${kind} ${subject} ${due.at}`;
      return {
        deviceId,
        pushToken,
        subject,
        occasion,
        kind,
        createdAt: now,
        expiresAt,
        ...text,
      };
    }

    const recipients = await recipientsOf(db, kind, occasions[kind]);
    await limit.map(inBatches(recipients, BATCH_SIZE), async batch => {
      if (stopping.aborted) return;
      const pushes = batch.flatMap(pushFor);
      const accepted = await channel.send(pushes);
      // A refused push uses up no limit, so the next evaluation tries it again.
      const reached = pushes.filter((_, at) => accepted[at]);
      await recordSent(db, reached, !channel.awaitsCollection);
      acceptedCount += reached.length;
    });
  }

  await Promise.all(PushMessageSchema.entries.kind.options.map(sendAll));
  return acceptedCount;
}
