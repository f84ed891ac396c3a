import pLimit from 'p-limit';
import {expiryOf} from '../../core/alertRules';
import {PushMessageSchema} from '../../core/wire/device';
import {inBatches} from '../collections';
import type {Context} from '../context';
import {occasionsAt, type CityState} from './occasions';
import type {Push, PushChannel} from './pushChannel';
import {recipientsOf, recordSent} from './recipients';

const BATCH_SIZE = 2000;
const BATCHES_AT_ONCE = 3;

/** Sends every alert that is due, and resolves to how many were accepted. */
export async function evaluateAlerts(
  state: CityState & Context,
  channel: PushChannel,
): Promise<number> {
  const {db, stopping} = state;
  const now = state.now();
  const occasions = occasionsAt(state, now);
  let acceptedCount = 0;

  for (const kind of PushMessageSchema.entries.kind.options) {
    const bySubject = new Map(occasions[kind].map(due => [due.subject, due]));
    const expiresAt = expiryOf(kind, now);
    const recipients = await recipientsOf(db, kind, occasions[kind]);

    await pLimit(BATCHES_AT_ONCE).map(
      inBatches(recipients, BATCH_SIZE),
      async batch => {
        if (stopping.aborted) return;
        const sendable = batch.flatMap(to => {
          const due = bySubject.get(to.subject);
          const text = due?.textFor(to);
          // A briefing is empty when all its stars have left the city's list.
          if (!due || !text?.body) return [];
          const push: Push = {
            deviceId: to.deviceId,
            pushToken: to.pushToken,
            occasion: `${kind} ${due.subject} ${due.at}`,
            kind,
            createdAt: now,
            expiresAt,
            ...text,
          };
          return {to, push};
        });
        const accepted = await channel.send(sendable.map(({push}) => push));
        // A refused push uses up no limit, so the next evaluation tries it again.
        const reached = sendable
          .filter((_, at) => accepted[at])
          .map(({to}) => to);
        await recordSent(db, kind, reached, now);
        acceptedCount += reached.length;
      },
    );
  }
  return acceptedCount;
}
