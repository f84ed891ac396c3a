import pLimit from 'p-limit';
import type {Context} from './context';
import {createCollector} from './crowds/collector';
import {createLiveCrowds} from './crowds/liveCrowds';
import {createRecentReadings} from './crowds/recentReadings';
import {readMeta} from './db/queries';
import {createForecastLoader} from './forecasts/forecastLoader';
import {createForecastStore} from './forecasts/forecastStore';
import {createPopulationGrid} from './grid/populationGrid';
import {createRecorder} from './history/recorder';
import {createTypicalValues} from './history/typicalValues';
import type {Redact} from './log';
import {createPlaceSearch} from './places/placeSearch';
import type {Providers} from './providers/chooseProviders';
import {createReportCounts} from './reports/reportCounts';
import {createFeedLog} from './status/feedLog';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  context: Context,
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
  async function synchronize() {
    id = (await readMeta(context.db, 'id')) ?? null;
    const stored = await recorder.store();
    await crowds.save();
    await typical.refresh();
    await recent.refresh(typical.extent().readings, stored);
    for (const held of [crowds, forecasts, places, grid, feedLog]) {
      await held.refresh();
    }
  }
  const inTurn = pLimit(1);

  return {
    ...context,
    databaseStatus: () => ({id, lastError: null, backlog: recorder.backlog()}),
    feedLog,
    recent,
    crowds,
    typical,
    forecasts,
    places,
    grid,
    reportCounts: createReportCounts(context),
    sweep: createCollector(context, seoul, {crowds, recorder, feedLog}),
    updateForecasts: createForecastLoader(context, tourism, forecasts, feedLog),

    synchronize: () => inTurn(synchronize),
  };
}
