import type {Context} from '../context';
import {DiskFull} from '../db/diskRoom';
import type {Database} from '../db/queries';
import {reasonOf} from '../errors';

export type DatabaseWatch = ReturnType<typeof createDatabaseWatch>;

/** Whether the database can be used, and whether this server is the one that runs the jobs. */
export function createDatabaseWatch(
  {log}: Pick<Context, 'log'>,
  database: Pick<Database, 'leads' | 'assertRoom'>,
  synchronize: () => Promise<void>,
) {
  let leads = false;
  let lastError: string | null = null;

  function noteFault(error: unknown) {
    const isFull = error instanceof DiskFull;
    // The cause may name a host, so it goes to the log alone.
    const fault = isFull ? error.message : 'The database is not answering.';
    if (fault !== lastError) {
      const cause = isFull ? '' : ` (${reasonOf(error)})`;
      log(
        `${fault}${cause} The map is still served, and readings are held back.`,
      );
    }
    lastError = fault;
  }

  return {
    /** While the database is away, the last answer stands. */
    leads: () => leads,
    lastError: () => lastError,

    async check() {
      let leadsNow = leads;
      try {
        leadsNow = await database.leads();
        database.assertRoom();
        await synchronize();
        if (lastError) log('The database is back.');
        lastError = null;
      } catch (error) {
        noteFault(error);
      }
      // Only now, so that the jobs start from all that the last leader stored.
      leads = leadsNow;
    },
  };
}
