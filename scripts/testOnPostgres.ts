import {spawnSync} from 'node:child_process';
import {startPostgres} from '../src/backend/testing/startPostgres';

const postgres = await startPostgres();
const {status} = spawnSync('npx', ['vitest', 'run', 'src/backend'], {
  stdio: 'inherit',
  env: {...process.env, TEST_DATABASE_URL: postgres.url},
});
await postgres.remove();
process.exit(status ?? 1);
