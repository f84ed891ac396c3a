import type {PushChannel} from '../alerts/pushChannel';
import type {Measurement} from '../history/measurement';
import {storeReadings} from '../history/storeReadings';
import {startServer} from '../server';
import {readSettings} from '../settings';
import type {StandInData} from '../standIn/buildStandIn';
import {steerableCrowds} from './steerableCrowds';
import {throwawayDatabase, type Throwaway} from './throwawayDatabase';

export type TestServerOptions = {
  now?: number;
  areasFile?: string;
  recording?: string;
  history?: 'sample' | 'none';
  webRoot?: string;
  /** Further settings. With a key among them, point its URL at a loopback server. */
  env?: Record<string, string>;
  /** A database that outlives the server, for restarts. */
  database?: Throwaway;
  /** Replaces parts of what the stand-in serves. */
  standInData?: Partial<StandInData>;
  pushChannel?: PushChannel;
};

/** The real server on a free loopback port, with a clock that stands still and no timers. */
export async function startTestServer(options: TestServerOptions = {}) {
  const {areasFile, recording, standInData} = options;
  let time = options.now ?? Date.now();
  const now = () => time;
  const env = {
    PORT: '0',
    AREAS_FILE: areasFile,
    RECORDING: recording,
    ...options.env,
  };
  const database =
    options.database ??
    (await throwawayDatabase(readSettings(env).source, {recording}));
  const removeOwnDatabase = async () => options.database ?? database.remove();

  const logs: string[] = [];
  const {steer, controls} = steerableCrowds(now);
  const {url, app, services, jobs, close} = await startServer(
    readSettings({...env, ...database.env}),
    {
      now,
      log: line => logs.push(line),
      webRoot: options.webRoot,
      pushChannel: options.pushChannel,
      sampleHistory: options.history !== 'none',
      adjustStandIn: data => ({
        ...data,
        ...standInData,
        crowd: steer(standInData?.crowd ?? data.crowd),
      }),
    },
  ).catch(async error => {
    await removeOwnDatabase();
    throw error;
  });
  await services.synchronize();

  return {
    url,
    app,
    logs,
    services,
    jobs,
    standIn: controls,
    now,
    setNow: (next: number) => void (time = next),
    /** Also does what the passing of time calls for, such as folding a finished day. */
    async sweep() {
      await jobs.sweep.run();
      await services.synchronize();
      await jobs.housekeeping.run();
      await services.synchronize();
    },
    evaluateAlerts: jobs.alerts.run,
    async addReadings(rows: Measurement[]) {
      await storeReadings(services.db, rows);
      await services.synchronize();
    },
    async close() {
      await close();
      await removeOwnDatabase();
    },
  };
}
