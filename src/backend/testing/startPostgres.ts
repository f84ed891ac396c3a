import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {readFile, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import which from 'which';
import {makeTempDir} from './throwawayDatabase';

const DEBIAN = '/usr/lib/postgresql';

function findBinaries() {
  const onPath = which.sync('initdb', {nothrow: true});
  if (onPath) return dirname(onPath);
  return (existsSync(DEBIAN) ? readdirSync(DEBIAN) : [])
    .map(version => join(DEBIAN, version, 'bin'))
    .find(folder => existsSync(join(folder, 'initdb')));
}

const BINARIES = findBinaries();
export const hasPostgres = BINARIES !== undefined;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of its own, with default settings, on a free loopback port. */
export async function startPostgres() {
  const exec = promisify(execFile);
  const folder = await makeTempDir();
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await exec('chown', ['postgres', folder]);
  const run = (name: string, ...rest: string[]) => {
    const program = join(BINARIES ?? '', name);
    const args = ['-D', folder, ...rest];
    return isRoot
      ? exec('runuser', ['-u', 'postgres', '--', program, ...args], {
          cwd: folder,
        })
      : exec(program, args);
  };

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const start = () =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    /** SIGSTOP makes it hang with its connections open, and SIGCONT ends that. */
    async signal(name: 'SIGSTOP' | 'SIGCONT') {
      const pidFile = await readFile(join(folder, 'postmaster.pid'), 'utf8');
      const pid = parseInt(pidFile);
      process.kill(pid, name);
      const {stdout} = await exec('pgrep', ['-P', String(pid)]);
      for (const child of stdout.trim().split('\n'))
        process.kill(Number(child), name);
    },
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop();
      await rm(folder, {recursive: true});
    },
  };
}
