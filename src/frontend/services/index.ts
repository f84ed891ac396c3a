import {SERVER_URL} from '../lib/serverUrl';
import {createApiClient, type ApiClient} from './apiClient';
import {createLocalPushChannel} from './localPushChannel';
import {notifier} from './notifier';
import type {PushChannel} from './pushChannel';
import {createServerSync} from './serverSync';

export type Services = {
  api: ApiClient;
  push: PushChannel;
  sync: () => Promise<void>;
  clock: () => number;
};

export function createServices(serverUrl: string): Services {
  const api = createApiClient(serverUrl);
  const push = createLocalPushChannel(api, notifier);
  return {
    api,
    push,
    sync: createServerSync(api, push),
    clock: () => Date.now(),
  };
}

/** Shared by the screens and the background tasks, so that they never race. */
export const appServices = createServices(SERVER_URL);
