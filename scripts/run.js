import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command of our own making in the foreground, and ends this process if it fails. */
export function run(command, options = {}) {
  const {status, stdout, stderr} = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    ...options,
    env: {...process.env, ...options.env},
  });
  if (status === 0) return;
  // With `stdio: 'pipe'`, a command is heard only when it fails.
  if (stdout) console.error(`${stdout}${stderr}`);
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}
