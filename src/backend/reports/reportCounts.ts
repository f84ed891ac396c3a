import type {Context} from '../context';
import {PreparedReply} from '../http/preparedReply';
import {countReports} from './reportRecords';

/** At most one query a second for each area, however many are looking at it. */
export function createReportCounts({db, now}: Context) {
  const held = new Map<
    string,
    {second: number; reply: Promise<PreparedReply>}
  >();
  return {
    replyFor(id: string) {
      const second = Math.floor(now() / 1000);
      const entry = held.get(id);
      if (entry?.second === second) return entry.reply;
      const reply = countReports(db, id, now()).then(
        counts => new PreparedReply(counts, {sharedSeconds: 0}),
      );
      held.set(id, {second, reply});
      return reply;
    },
    /** So that whoever has just changed the counts sees the change. */
    clear: () => held.clear(),
  };
}
