import {desc, gt, lt} from 'drizzle-orm';
import type {Neighborhood} from '../../core/wire/areas';
import type {GridCell} from '../../core/wire/crowds';
import type {Context} from '../context';
import {gridDays} from '../db/schema';
import {reasonOf} from '../errors';
import {fetchGridRows} from '../providers/gridFeed';
import type {Provider} from '../providers/request';
import type {FeedLog} from '../status/feedLog';
import {cellsTouching} from './cellGeometry';
import {downloadDay} from './downloadDay';

export function createPopulationGrid(
  {db, stopping}: Context,
  provider: Provider,
  feedLog: FeedLog,
) {
  let day: typeof gridDays.$inferSelect | undefined;

  async function refresh() {
    const [newer] = await db
      .select()
      .from(gridDays)
      .where(day && gt(gridDays.date, day.date))
      .orderBy(desc(gridDays.date))
      .limit(1);
    day = newer ?? day;
  }

  async function loadIfNewer() {
    const {date, total} = await fetchGridRows(provider, [1, 1], stopping);
    if (day && date <= day.date) return false;
    const cells = await downloadDay(provider, {date, total}, stopping);
    await db.insert(gridDays).values({date, cells}).onConflictDoNothing();
    await db.delete(gridDays).where(lt(gridDays.date, date));
    await refresh();
    return true;
  }

  return {
    refresh,
    date: () => day?.date,

    cellsOf({id: neighborhoodId, polygon}: Neighborhood): GridCell[] {
      return cellsTouching(polygon).flatMap(({id, center}) => {
        const total = day?.cells[id];
        if (!day || total === undefined) return [];
        const figure = {residents: total ?? 0, masked: total === null};
        return {id, neighborhoodId, center, ...figure, dataDate: day.date};
      });
    },

    /** Resolves to whether all went well. */
    async update(): Promise<boolean> {
      try {
        feedLog.record('grid', {updated: await loadIfNewer()});
        return true;
      } catch (fault) {
        stopping.throwIfAborted();
        const error = `Not loaded: ${reasonOf(fault)}.`;
        feedLog.record('grid', {updated: false, error});
        return false;
      }
    },
  };
}
