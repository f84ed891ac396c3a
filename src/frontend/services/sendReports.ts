import {REPORT_IS_RECENT_FOR} from '../../core/reportRules';
import {API} from '../../core/wire/api';
import {failureKindOf, isRefusal} from '../lib/failures';
import {logFailure} from '../platform/failureLog';
import {storedDeviceId} from '../stores/device';
import {isQueued, reportActions, useReports} from '../stores/reports';
import {syncTroubleActions} from '../stores/syncTrouble';
import type {ApiClient} from './apiClient';

/** One that the server cannot take yet stays queued, and holds up no other. */
export async function sendReports(api: ApiClient, clock: () => number) {
  for (const report of useReports.getState().reports) {
    const {id, neighborhoodId, level, createdAt} = report;
    // Asked each time, as the user may have deleted their data meanwhile.
    if (!isQueued(id)) continue;
    try {
      await api.write(API.addReport, storedDeviceId(), {
        id,
        neighborhoodId,
        level,
        createdAt,
      });
      syncTroubleActions.note('reports', null);
      reportActions.settle(id, {
        status: 'sent',
        tooOld: clock() - Date.parse(createdAt) >= REPORT_IS_RECENT_FOR,
      });
    } catch (error) {
      logFailure('Sending a report', error);
      const kind = failureKindOf(error);
      if (kind === 'refused') {
        reportActions.settle(id, {
          status: 'rejected',
          tooSoon: isRefusal(error, 'REPORT_TOO_SOON'),
          tooOld: isRefusal(error, 'REPORT_TOO_OLD'),
        });
      } else syncTroubleActions.note('reports', kind);
      if (kind === 'offline') return;
    }
  }
}
