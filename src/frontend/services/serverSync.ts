import {Platform} from 'react-native';
import type {DeviceSettings} from '../../core/wire/device';
import {deviceActions, useDevice} from '../hooks/stored/device';
import {reportActions, useReports} from '../hooks/stored/reports';
import {starActions, useStars} from '../hooks/stored/stars';
import {currentLanguage} from '../lib/intl';
import {oneAtATime} from '../lib/oneAtATime';
import {ApiRefusal, type ApiClient} from './apiClient';
import type {PushChannel} from './pushChannel';

/** Sends the server what it lacks. What fails stays in its store for the next call. */
export function createServerSync(api: ApiClient, push: PushChannel) {
  // Kept in memory, so each launch restores a server that has lost its copy.
  let sentSettings = '';

  async function sendDeletions() {
    for (const id of useDevice.getState().idsToDelete) {
      await api.write('DELETE', '/device', id);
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
      await api.write('PUT', '/device', id, settings);
    await api.write('PUT', '/stars', id, stars);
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
        await api.write('POST', '/reports', useDevice.getState().id, report);
        reportActions.settle(report.id, 'sent');
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        reportActions.settle(report.id, 'rejected', error.status === 429);
      }
    }
  }

  return oneAtATime(async () => {
    await Promise.allSettled([sendDeletions(), sendStars(), sendReports()]);
  });
}

/** A proxy's timeout or a rate limit says nothing about the report itself. */
function isFinalRefusal(error: unknown): error is ApiRefusal {
  if (!(error instanceof ApiRefusal)) return false;
  if (error.status === 429) return error.code === 'REPORT_TOO_SOON';
  return error.status < 500 && error.status !== 408;
}
