import {createOutboxChannel} from './alerts/outbox';
import type {PushChannel} from './alerts/pushChannel';
import {loadAreas} from './areas/loadAreas';
import type {Context} from './context';
import {OperatorError, reasonOf} from './errors';
import {importRecording} from './history/importHistory';
import {openHistory} from './history/openHistory';
import {buildApp} from './http/buildApp';
import {createJobs} from './jobs';
import {createRedactor, type Log} from './log';
import {WEB_ROOT} from './paths';
import {chooseProviders} from './providers/chooseProviders';
import {runScheduler} from './scheduler';
import {createServices} from './services';
import type {Settings} from './settings';
import type {StandInData} from './standIn/buildStandIn';
import {sweepsBeforeStart} from './standIn/crowdSources';
import {topUpSampleHistory} from './standIn/sampleHistory';

export type ServerOptions = {
  log: Log;
  now?: () => number;
  webRoot?: string;
  pushChannel?: PushChannel;
  adjustStandIn?: (data: StandInData) => StandInData;
  /** False leaves the sample source without its nine weeks. */
  sampleHistory?: boolean;
};

/** Loads the areas and the history, and only then listens. No job runs until `runJobs`. */
export async function startServer(settings: Settings, options: ServerOptions) {
  const {now = Date.now, webRoot = WEB_ROOT, sampleHistory = true} = options;
  const {source, RECORDING, HOST: host, PORT: port} = settings;
  const redact = createRedactor([
    settings.SEOUL_API_KEY,
    settings.TOUR_API_KEY,
  ]);
  const log: Log = line => options.log(redact(line));

  const stop = new AbortController();
  const undoSteps: (() => PromiseLike<unknown>)[] = [];
  async function close() {
    stop.abort();
    for (const undo of undoSteps.splice(0).reverse()) await undo();
  }

  try {
    const areas = await loadAreas(settings);
    const database = await openHistory(settings, log);
    undoSteps.push(database.close);
    log(`Using ${database.name}`);
    const {db} = database;
    const inventsHistory = source === 'sample' && sampleHistory;
    const context: Context = {
      settings,
      db,
      areas,
      inventsHistory,
      now,
      log,
      stopping: stop.signal,
    };

    if (source === 'recording' && RECORDING)
      await importRecording({db: database.bulkDb, log}, RECORDING);
    if (inventsHistory) await topUpSampleHistory(context);

    const providers = await chooseProviders(context, options.adjustStandIn);
    undoSteps.push(providers.close);
    const services = createServices(context, database, providers, redact);
    undoSteps.push(services.saveWhatIsLeft);
    if (inventsHistory || source === 'recording') {
      services.recent.add(await sweepsBeforeStart(context));
    }
    await services.synchronize();
    const channel = options.pushChannel ?? createOutboxChannel(db);
    const jobs = createJobs(services, channel);

    // The stand-in answers at once, so even the first visitor finds every screen filled.
    if (source !== 'live' && (await database.leads())) {
      await Promise.all([
        jobs.sweep.run(),
        jobs.forecasts.run(),
        jobs.grid.run(),
      ]);
      await services.synchronize();
    }

    const app = await buildApp(services, webRoot);
    undoSteps.push(() => app.close());
    const url = await app.listen({host, port}).catch(error => {
      throw new OperatorError(
        `Cannot listen on ${host}:${port} (${reasonOf(error)}). Set another PORT or HOST.`,
      );
    });

    function runJobs() {
      const finished = runScheduler(services, services.databaseWatch, jobs);
      undoSteps.push(() => finished);
    }
    return {url, app, services, jobs, runJobs, close};
  } catch (error) {
    await close();
    throw error;
  }
}
