import {Platform} from 'react-native';
import {API} from '../../core/wire/api';
import type {DeviceSettings} from '../../core/wire/device';
import {deviceActions, useDevice} from '../stores/device';
import {reportActions, useReports} from '../stores/reports';
import {starActions, useStars} from '../stores/stars';
import {currentLanguage} from '../stores/settings';
import {ApiRefusal, failureKindOf} from '../lib/failures';
import {logFailure, logFailureOf} from '../platform/failureLog';
import {withoutOverlap} from '../lib/withoutOverlap';
import type {ApiClient} from './apiClient';
import type {PushChannel} from './pushChannel';

/** Sends the server what it lacks. What fails stays in its store for the next call. */
export function createServerSync(api: ApiClient, push: PushChannel) {
  // Kept in memory, so each launch restores a server that has lost its copy.
  let sentSettings = '';

  async function sendDeletions() {
    for (const id of useDevice.getState().idsToDelete) {
      await api.write(API.deleteDevice, id);
      deviceActions.confirmDeleted(id);
    }
  }

  async function sendStars() {
    const pushToken =
      (await push.permission()) === 'granted' ? await push.register() : null;
    const {id} = useDevice.getState();
    const {stars, unsent} = useStars.getState();
    // A device with nothing starred is never registered.
    if (stars.length === 0 && !unsent) return;

    const settings: DeviceSettings = {
      pushToken,
      platform: Platform.select({
        ios: 'ios',
        android: 'android',
        default: 'web',
      }),
      language: currentLanguage(),
    };
    const signature = JSON.stringify([id, settings]);
    if (signature === sentSettings && !unsent) return;
    if (signature !== sentSettings)
      await api.write(API.putDevice, id, settings);
    await api.write(
      API.putStars,
      id,
      stars.map(({names, ...star}) => star),
    );
    sentSettings = signature;
    starActions.markSent(stars);
  }

  async function sendReports() {
    for (;;) {
      const queued = useReports
        .getState()
        .reports.find(report => report.status === 'queued');
      if (!queued) return;
      const {status, ...report} = queued;
      try {
        await api.write(API.addReport, useDevice.getState().id, report);
        reportActions.settle(report.id, 'sent');
      } catch (error) {
        if (failureKindOf(error) !== 'refused') throw error;
        logFailure('Sending a report', error);
        reportActions.settle(
          report.id,
          'rejected',
          error instanceof ApiRefusal && error.status === 429,
        );
      }
    }
  }

  return withoutOverlap(async () => {
    await Promise.all([
      sendDeletions().catch(logFailureOf('Deleting the server’s copy')),
      sendStars().catch(logFailureOf('Sending the stars')),
      sendReports().catch(logFailureOf('Sending a report')),
    ]);
  });
}
