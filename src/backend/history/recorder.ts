import type {Context} from '../context';
import {createBacklog} from './backlog';
import type {Measurement} from './measurement';
import {storeReadings} from './storeReadings';

export type Recorder = ReturnType<typeof createRecorder>;

/** Takes each sweep into the history, without ever waiting for the database. */
export function createRecorder({db, settings, inventsHistory}: Context) {
  const unstored = createBacklog();
  const records = settings.source !== 'recording' && !inventsHistory;

  return {
    backlog: unstored.size,
    async keep(sweep: readonly Measurement[]) {
      if (records) unstored.add(sweep);
    },
    /** Resolves to how many readings were new. */
    async store() {
      let stored = 0;
      await unstored.drain(async batch => {
        stored += await storeReadings(db, batch);
      });
      return stored;
    },
  };
}
