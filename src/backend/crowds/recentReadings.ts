import {DAY} from '../../core/seoulTime';
import type {Measurement} from '../history/measurement';

/** Each area's readings of the last 24 hours, oldest first. */
export function createRecentReadings(now: () => number) {
  const byArea = new Map<string, Measurement[]>();
  const isRecent = (row: Measurement) => row.observedAt > now() - DAY;

  return {
    of: (id: string) => byArea.get(id)?.filter(isRecent) ?? [],
    /** As in the history, the first reading of an area and time stands. */
    add(row: Measurement) {
      const rows = byArea.get(row.neighborhoodId) ?? [];
      byArea.set(row.neighborhoodId, rows);
      let at = rows.length;
      while ((rows[at - 1]?.observedAt ?? 0) > row.observedAt) at--;
      if (rows[at - 1]?.observedAt !== row.observedAt) rows.splice(at, 0, row);
      while (rows[0] && !isRecent(rows[0])) rows.shift();
    },
  };
}
