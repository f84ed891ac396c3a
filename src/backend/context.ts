import type {Areas} from './areas/loadAreas';
import type {Db} from './db/queries';
import type {Log} from './log';
import type {Settings} from './settings';

/** What every feature is handed. */
export type Context = {
  settings: Settings;
  db: Db;
  areas: Areas;
  /** The sample's nine weeks are made up, so its sweeps add nothing to them. */
  inventsHistory: boolean;
  now: () => number;
  log: Log;
  /** Aborted when the server is stopping. */
  stopping: AbortSignal;
};
