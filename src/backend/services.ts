import pLimit from 'p-limit';
import type {Context} from './context';
import {createCollector} from './crowds/collector';
import {createLiveCrowds} from './crowds/liveCrowds';
import {createRecentReadings} from './crowds/recentReadings';
import {readDatabaseId} from './db/openDatabase';
import type {Database} from './db/queries';
import {createForecastLoader} from './forecasts/forecastLoader';
import {createForecastStore} from './forecasts/forecastStore';
import {createPopulationGrid} from './grid/populationGrid';
import {createRecorder} from './history/recorder';
import {createTypicalValues} from './history/typicalValues';
import type {Redact} from './log';
import {createPlaceSearch} from './places/placeSearch';
import type {Providers} from './providers/chooseProviders';
import {createReportCounts} from './reports/reportCounts';
import {createDatabaseWatch} from './status/databaseWatch';
import {createFeedLog} from './status/feedLog';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  context: Context,
  database: Database,
  {seoul, tourism}: Providers,
  redact: Redact,
) {
  const feedLog = createFeedLog(context, redact);
  const recorder = createRecorder(context);
  const recent = createRecentReadings(context);
  const crowds = createLiveCrowds(context, recent);
  const typical = createTypicalValues(context);
  const forecasts = createForecastStore(context);
  const places = createPlaceSearch(context.areas, forecasts);
  const grid = createPopulationGrid(context, seoul, feedLog);

  let id: string | null = null;

  /** Brings memory and the database into step, whichever server runs the jobs. */
  async function bringIntoStep() {
    id = await readDatabaseId(context.db);
    const stored = await recorder.store();
    await crowds.save();
    await typical.refresh();
    await recent.refresh(typical.extent().readings, stored);
    for (const held of [crowds, forecasts, places, grid, feedLog]) {
      await held.refresh();
    }
  }
  const inTurn = pLimit(1);
  const synchronize = () => inTurn(bringIntoStep);
  const databaseWatch = createDatabaseWatch(context, database, synchronize);

  return {
    ...context,
    databaseWatch,
    tidyDatabase: database.tidy,
    databaseStatus: () => ({
      id,
      lastError: databaseWatch.lastError() ?? recorder.lastError(),
      backlog: recorder.backlog(),
    }),
    feedLog,
    recorder,
    recent,
    crowds,
    typical,
    forecasts,
    places,
    grid,
    reportCounts: createReportCounts(context),
    sweep: createCollector(context, seoul, {crowds, recorder, feedLog}),
    updateForecasts: createForecastLoader(context, tourism, forecasts, feedLog),

    synchronize,

    /** For a stop: a database that is known to be away is not waited for. */
    async saveWhatIsLeft() {
      if (!databaseWatch.lastError()) await synchronize().catch(() => {});
      await recorder.putAway();
    },
  };
}
