import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, mkdtemp, readFile, rename, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import type {Source} from '../../core/wire/status';
import {openEmbedded} from '../db/embedded';
import {importRecording} from '../history/importHistory';
import {MIGRATIONS_DIR, PACKAGE_ROOT} from '../paths';

const TEMPLATES = join(PACKAGE_ROOT, 'node_modules/.cache/test-databases');

export const makeTempDir = () => mkdtemp(join(tmpdir(), 'seoul-congestion-'));

/** Copying a database is many times quicker than making one or importing into it. */
async function templateFor(recording: string | undefined) {
  const hash = createHash('sha1');
  for (const path of [
    join(MIGRATIONS_DIR, 'meta/_journal.json'),
    join(PACKAGE_ROOT, 'node_modules/@electric-sql/pglite/package.json'),
    ...(recording ? [recording] : []),
  ]) {
    hash.update(await readFile(path));
  }
  const template = join(TEMPLATES, hash.digest('hex'));
  if (existsSync(template)) return template;

  await mkdir(TEMPLATES, {recursive: true});
  const workshop = await mkdtemp(join(TEMPLATES, 'draft-'));
  const log = () => {};
  const {db, close} = await openEmbedded(join(workshop, 'db'), {log});
  if (recording) await importRecording({db, log}, recording);
  await close();
  await rename(join(workshop, 'db'), template).catch(error => {
    // Another worker may have finished first.
    if (!existsSync(template)) throw error;
  });
  await rm(workshop, {recursive: true});
  return template;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export type Throwaway = {
  env: {DATA_DIR: string; DATABASE_URL?: string};
  remove(): Promise<void>;
};

/**
 * An empty database: in the PostgreSQL at TEST_DATABASE_URL if that is set, and
 * otherwise embedded. An embedded one may come with `recording` already imported.
 */
export async function throwawayDatabase(
  source: Source,
  options: {recording?: string; postgres?: string | null} = {},
): Promise<Throwaway> {
  const {recording, postgres = process.env.TEST_DATABASE_URL} = options;
  const DATA_DIR = await makeTempDir();
  const removeFolder = () => rm(DATA_DIR, {recursive: true, force: true});
  if (!postgres) {
    await cp(await templateFor(recording), join(DATA_DIR, source), {
      recursive: true,
    });
    return {env: {DATA_DIR}, remove: removeFolder};
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgres, `create database ${name}`);
  const url = Object.assign(new URL(postgres), {pathname: name});
  return {
    env: {DATA_DIR, DATABASE_URL: url.href},
    async remove() {
      await administer(postgres, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
