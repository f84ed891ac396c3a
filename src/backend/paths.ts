import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import envPaths from 'env-paths';

// Both this file and the bundle, dist/server/cli.js, are two folders down.
export const PACKAGE_ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const MIGRATIONS_DIR = join(PACKAGE_ROOT, 'src/backend/db/migrations');
export const WEB_ROOT = join(PACKAGE_ROOT, 'dist/web');

/** An upgrade replaces an installed copy's folder, so its data lives elsewhere. */
export const DEFAULT_DATA_DIR = existsSync(join(PACKAGE_ROOT, 'src/frontend'))
  ? join(PACKAGE_ROOT, 'data')
  : envPaths('seoul-congestion-map', {suffix: ''}).data;
