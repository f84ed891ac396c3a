import pRetry from 'p-retry';
import {fetchGridRows, GRID_PAGE_SIZE} from '../providers/gridFeed';
import {appliesToEveryCall, type Provider} from '../providers/request';

/** The city counts the people present. At this hour they are nearly all at home. */
export const RESIDENTS_HOUR = 4;

/** Residents by cell id; null where the city hid the whole figure. */
export type CellTotals = Record<string, number | null>;

/** Reads a page at a time, keeping only each cell's total. It throws unless every row came. */
export async function downloadDay(
  provider: Provider,
  {date, total}: {date: string; total: number},
  signal: AbortSignal,
): Promise<CellTotals> {
  const cells = new Map<string, number | null>();
  const counted = new Set<string>();

  for (let first = 1; first <= total; first += GRID_PAGE_SIZE) {
    const last = Math.min(first + GRID_PAGE_SIZE - 1, total);
    const page = await pRetry(
      () => fetchGridRows(provider, [first, last], signal),
      {
        retries: 2,
        minTimeout: 250,
        shouldRetry: ({error}) => !appliesToEveryCall(error),
        signal,
      },
    );
    if (page.date !== date || page.total !== total) {
      throw new Error('the city changed its data during the download');
    }
    if (page.rows.length !== last - first + 1) {
      throw new Error(`rows ${first} to ${last} did not all arrive`);
    }

    for (const {TT, CELL_ID, H_DNG_CD, SPOP} of page.rows) {
      if (TT !== RESIDENTS_HOUR) continue;
      // A cell has one row for each dong that it touches.
      const part = `${CELL_ID} ${H_DNG_CD}`;
      if (counted.has(part)) continue;
      counted.add(part);
      const sum = cells.get(CELL_ID) ?? null;
      cells.set(CELL_ID, SPOP === '*' ? sum : (sum ?? 0) + SPOP);
    }
  }

  if (cells.size === 0) throw new Error('the day has no rows for 04:00');
  return Object.fromEntries(
    [...cells].map(([id, sum]) => [id, sum === null ? null : Math.round(sum)]),
  );
}
