import {inBatches} from '../collections';
import type {Measurement} from './measurement';

/** About a week of the city's readings, in about 50 MB. */
export const BACKLOG_LIMIT = 250_000;
const BATCH_ROWS = 5000;

const keyOf = (row: Measurement) => `${row.neighborhoodId} ${row.observedAt}`;

/** Distinct readings that wait to be written. Past the limit, the oldest are dropped. */
export function createBacklog() {
  const waiting = new Map<string, Measurement>();
  return {
    size: () => waiting.size,

    /** Returns how many were dropped. */
    add(rows: readonly Measurement[]) {
      for (const row of rows) {
        if (!waiting.has(keyOf(row))) waiting.set(keyOf(row), row);
      }
      const dropped = Math.max(0, waiting.size - BACKLOG_LIMIT);
      for (const key of waiting.keys()) {
        if (waiting.size <= BACKLOG_LIMIT) break;
        waiting.delete(key);
      }
      return dropped;
    },

    /** A batch stays until `write` has taken it, so `write` may see it again. */
    async drain(write: (batch: Measurement[]) => Promise<unknown>) {
      for (const batch of inBatches([...waiting.values()], BATCH_ROWS)) {
        await write(batch);
        for (const row of batch) waiting.delete(keyOf(row));
      }
    },
  };
}
