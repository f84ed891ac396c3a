import {rm} from 'node:fs/promises';
import {onTestFinished} from 'vitest';
import {startCommand} from './command';
import {startProviders} from './startProviders';
import {startTestServer, type TestServerOptions} from './startTestServer';
import {makeTempDir, throwawayDatabase} from './throwawayDatabase';

// Each of these is cleared away when the test that asked for it ends.

export async function tempDir() {
  const folder = await makeTempDir();
  onTestFinished(() => rm(folder, {recursive: true}));
  return folder;
}

export async function database(...args: Parameters<typeof throwawayDatabase>) {
  const made = await throwawayDatabase(...args);
  onTestFinished(made.remove);
  return made;
}

export async function server(options?: TestServerOptions) {
  const started = await startTestServer(options);
  onTestFinished(started.close);
  return started;
}

export async function providers(...args: Parameters<typeof startProviders>) {
  const started = await startProviders(...args);
  onTestFinished(started.close);
  return started;
}

export function command(...args: Parameters<typeof startCommand>) {
  const started = startCommand(...args);
  onTestFinished(async () => void (await started.kill()));
  return started;
}

/** A server on the live source, and the loopback providers that share its clock. */
export async function liveServer(
  options: TestServerOptions & {now: number; areaCount?: number; key?: string},
) {
  const {areaCount, key} = options;
  const city = await providers({now: () => live.now(), areaCount, key});
  const live: Awaited<ReturnType<typeof server>> = await server({
    ...options,
    env: {...city.env, ...options.env},
  });
  return {city, live};
}
