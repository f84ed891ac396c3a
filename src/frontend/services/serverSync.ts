import {API} from '../../core/wire/api';
import {withoutOverlap} from '../lib/withoutOverlap';
import {logFailureOf} from '../platform/failureLog';
import {deviceActions, useDevice} from '../stores/device';
import type {ApiClient} from './apiClient';
import type {PushChannel} from './pushChannel';
import type {Replies} from './replies';
import {sendReports} from './sendReports';
import {createStarSender} from './sendStars';

async function sendDeletions(api: ApiClient) {
  for (const id of useDevice.getState().idsToDelete) {
    await api.write(API.deleteDevice, id);
    deviceActions.confirmDeleted(id);
  }
}

/** Sends the server what it lacks. What fails stays in its store for the next call. */
export function createServerSync(
  api: ApiClient,
  push: PushChannel,
  replies: Replies,
  clock: () => number,
) {
  const lane = (doing: string, send: () => Promise<void>) =>
    withoutOverlap(() => send().catch(logFailureOf(doing)));
  // Each waits only for itself, so that a request which hangs cannot hold up a deletion.
  const lanes = [
    lane('Deleting the server’s copy', () => sendDeletions(api)),
    lane('Sending the stars', createStarSender(api, push, replies)),
    lane('Sending the reports', () => sendReports(api, clock)),
  ];
  return async () => void (await Promise.all(lanes.map(send => send())));
}
