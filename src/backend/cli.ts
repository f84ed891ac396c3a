#!/usr/bin/env node
import {Command, Option} from 'commander';
import {version} from '../../package.json';
import {slowPollWarning} from './crowds/slowPollWarning';
import {loadEnvFile} from './envFile';
import {OperatorError, reasonOf} from './errors';
import {exportCommand, importCommand} from './history/commands';
import {DATE_ORDERS, type DateOrder} from './history/timeCell';
import {DEFAULT_DATA_DIR} from './paths';
import {startServer} from './server';
import {readSettings} from './settings';

const SETTINGS_HELP = `
Settings, from the environment or a .env file in the current folder:
  PORT, HOST      where to listen (3000, 127.0.0.1)
  DATA_DIR        the embedded database and the daily history files
                  (${DEFAULT_DATA_DIR})
  DATABASE_URL    use this PostgreSQL instead of the embedded database
  SEOUL_API_KEY   serve the city's live data; needs AREAS_FILE
  AREAS_FILE      the city's zip of area boundaries
  TOUR_API_KEY    serve the tourism body's live forecasts as well
  RECORDING       without SEOUL_API_KEY, replay this history file
  POLL_SECONDS    seconds between sweeps of the city's feed (300)
  TRUST_PROXY     addresses of the proxies in front, such as "loopback"
  SEOUL_API_URL, TOUR_API_URL   other origins for the two services

With neither SEOUL_API_KEY nor RECORDING, it serves sample data.`;

const SOURCE_NAMES = {
  live: "the city's live data",
  recording: 'a replay of recorded data',
  sample: 'sample data',
};

const STOP_WITHIN_MS = 15_000;

function loadSettings() {
  loadEnvFile();
  return readSettings(process.env);
}

async function serve() {
  const settings = loadSettings();
  console.log(`Starting with ${SOURCE_NAMES[settings.source]}…`);
  if (settings.source === 'live' && settings.RECORDING) {
    console.log('RECORDING is ignored, because SEOUL_API_KEY is set.');
  }
  const warning = slowPollWarning(settings.POLL_SECONDS);
  if (warning) console.log(warning);
  const server = await startServer(settings, {log: console.log});
  server.runJobs();

  const signalled = new Promise(resolve => {
    // Not `once`: under npm, Ctrl-C arrives twice.
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  console.log(`Seoul Congestion Map is ready at ${server.url}`);
  await signalled;
  // A database that has stopped answering must not keep the process alive.
  setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
  await server.close();
  console.log('Stopped.');
  // Connections to a database that has hung never finish closing.
  process.exit(0);
}

const program = new Command('seoul-congestion-map')
  .description('Serves the Seoul Congestion Map web app and its API.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Try --help.')
  .action(serve);

const history = program
  .command('history')
  .description(
    'import or export readings, in the database that the server would open',
  );
history
  .command('import')
  .description('add the readings of CSV files, gzipped or not: all or none')
  .argument('<files...>')
  .addOption(
    new Option(
      '--date-order <order>',
      'how to read a date such as 04/06/2026',
    ).choices(DATE_ORDERS),
  )
  .action((files: string[], {dateOrder}: {dateOrder?: DateOrder}) =>
    importCommand(loadSettings(), console.log, files, dateOrder),
  );
history
  .command('export')
  .description('write every reading as CSV, gzipped if the name ends in .gz')
  .argument('<file>')
  .action((file: string) => exportCommand(loadSettings(), console.log, file));

try {
  await program.parseAsync();
} catch (error) {
  const reason = reasonOf(error);
  console.error(error instanceof OperatorError ? reason : `Failed: ${reason}`);
  process.exit(1);
}
