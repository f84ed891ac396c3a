import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {PACKAGE_ROOT} from '../paths';

const CLI = join(PACKAGE_ROOT, 'dist/server/cli.js');

export type Env = Record<string, string> & {DATA_DIR: string};
export type Command = ReturnType<typeof startCommand>;

/** The built command, with these settings alone: it sees neither our environment nor our .env. */
export function startCommand(env: Env, args: string[] = []) {
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd: env.DATA_DIR,
    env: {PORT: '0', ...env},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    output,
  }));

  function printed(pattern: RegExp) {
    return new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output);
        if (match) resolve(match);
      };
      look();
      child.stdout.on('data', look);
      void ended.then(() => reject(new Error(`It ended with:\n${output}`)));
    });
  }

  return {
    pid: child.pid,
    ended,
    printed,
    output: () => output,
    ready: async () => (await printed(/ready at (\S+)\n/))[1] ?? '',
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}
