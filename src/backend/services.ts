import type {Context} from './context';
import {createCollector} from './crowds/collector';
import {createLiveCrowds} from './crowds/liveCrowds';
import {readMeta} from './db/queries';
import {createForecastLoader} from './forecasts/forecastLoader';
import {createForecastStore} from './forecasts/forecastStore';
import {createPopulationGrid} from './grid/populationGrid';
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
  const crowds = createLiveCrowds(context);
  const typical = createTypicalValues(context);
  const forecasts = createForecastStore(context);
  const places = createPlaceSearch(context.areas, forecasts);
  const grid = createPopulationGrid(context, seoul, feedLog);

  let id: string | null = null;

  return {
    ...context,
    databaseStatus: () => ({id, lastError: null, backlog: 0}),
    feedLog,
    crowds,
    typical,
    forecasts,
    places,
    grid,
    reportCounts: createReportCounts(context),
    sweep: createCollector(context, seoul, crowds, feedLog),
    updateForecasts: createForecastLoader(context, tourism, forecasts, feedLog),

    /** Brings memory and the database into step, whichever server runs the jobs. */
    async synchronize() {
      id = (await readMeta(context.db, 'id')) ?? null;
      await crowds.save();
      for (const held of [crowds, typical, forecasts, places, grid, feedLog]) {
        await held.refresh();
      }
    },
  };
}
