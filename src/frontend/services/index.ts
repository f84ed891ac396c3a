import type {QueryClient} from '@tanstack/react-query';
import {notifier} from '../platform/notifier';
import {SERVER_URL} from '../platform/serverUrl';
import {createApiClient, type ApiClient} from './apiClient';
import {createLocalPushChannel} from './localPushChannel';
import type {PushChannel} from './pushChannel';
import {createQueryClient} from './queryClient';
import {createReplies, type Replies} from './replies';
import {createServerClock} from './serverClock';
import {createServerSync} from './serverSync';

export type Services = {
  api: ApiClient;
  queryClient: QueryClient;
  replies: Replies;
  push: PushChannel;
  sync: () => Promise<void>;
  clock: () => number;
};

export function createServices(serverUrl: string): Services {
  const clock = createServerClock();
  const api = createApiClient(serverUrl, clock.hear);
  const queryClient = createQueryClient();
  const push = createLocalPushChannel(api, notifier);
  const replies = createReplies(api, queryClient);
  return {
    api,
    queryClient,
    replies,
    push,
    sync: createServerSync(api, push, replies, clock.now),
    clock: clock.now,
  };
}

/** Shared by the screens and the background tasks, so that they never race. */
export const appServices = createServices(SERVER_URL);
