import type {Context} from '../context';
import {reasonOf} from '../errors';
import {spelled} from '../log';
import {BACKLOG_LIMIT, createBacklog} from './backlog';
import {archiveOf, waitingRoomOf} from './dayFiles';
import type {Measurement} from './measurement';
import {storeReadings} from './storeReadings';

/** A stop may wait on a hung database for longer than its supervisor does. */
const PUT_AWAY_WITHIN_MS = 3000;

export type Recorder = ReturnType<typeof createRecorder>;

/** Takes each sweep into the history, without ever waiting for the database. */
export function createRecorder(context: Context) {
  const {db, settings, inventsHistory, log, stopping} = context;
  const archive = archiveOf(context);
  const unfiled = createBacklog();
  const unstored = createBacklog();
  let cannotFile = false;
  let isDropping = false;

  async function file(sweep: readonly Measurement[]) {
    if (!archive) return;
    unfiled.add(sweep);
    try {
      await unfiled.drain(archive.add);
      if (cannotFile) log("The day's history file is being written again.");
      cannotFile = false;
    } catch (error) {
      if (!cannotFile) {
        log(`The day's history file cannot be written: ${reasonOf(error)}`);
      }
      cannotFile = true;
    }
  }

  /** At a stop, puts what the database has not taken where the next start finds it. */
  async function putAway() {
    const files = archive ?? waitingRoomOf(context);
    const count = spelled(unstored.size());
    if (!files || unstored.size() === 0) return;
    await unstored.drain(files.add).then(
      () =>
        log(`${count} readings wait in ${files.folder} for the next start.`),
      error => log(`Up to ${count} readings are lost: ${reasonOf(error)}`),
    );
  }
  stopping.addEventListener('abort', () =>
    setTimeout(putAway, PUT_AWAY_WITHIN_MS).unref(),
  );

  return {
    backlog: unstored.size,
    lastError: () =>
      cannotFile ? "The day's history file cannot be written." : null,

    async keep(sweep: readonly Measurement[]) {
      if (settings.source === 'recording' || inventsHistory) return;
      await file(sweep);
      const drops = unstored.add(sweep) > 0;
      if (drops && !isDropping) {
        log(
          `${spelled(BACKLOG_LIMIT)} readings are waiting for the database, so the oldest are being dropped.`,
        );
      }
      isDropping = drops;
    },

    /** Resolves to how many readings were new. */
    async store() {
      let stored = 0;
      await unstored.drain(async batch => {
        stored += await storeReadings(db, batch);
      });
      return stored;
    },
    putAway,
  };
}
