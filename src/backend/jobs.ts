import {DAY, HOUR, MINUTE} from '../core/seoulTime';
import {evaluateAlerts} from './alerts/evaluateAlerts';
import type {PushChannel} from './alerts/pushChannel';
import {forgetWhatHasLapsed} from './devices/housekeeping';
import {forecastJob} from './forecasts/forecastJob';
import {archiveDays} from './history/archiveDays';
import type {Job} from './scheduler';
import type {Services} from './services';
import {topUpSampleHistory} from './standIn/sampleHistory';

export function createJobs(services: Services, channel: PushChannel) {
  const {db, now, settings, inventsHistory, stopping} = services;
  let hasSwept = false;
  return {
    sweep: {
      every: settings.POLL_SECONDS * 1000,
      run: () => services.sweep().finally(() => (hasSwept = true)),
      followedBy: 'alerts',
      runsWithoutDatabase: true,
    },
    alerts: {
      every: 5 * MINUTE,
      // After a restart, a briefing would otherwise be all "last seen".
      run: async () => (hasSwept ? evaluateAlerts(services, channel) : 0),
    },
    forecasts: forecastJob(services.updateForecasts),
    grid: {every: DAY, afterFailure: 2 * HOUR, run: services.grid.update},
    housekeeping: {
      every: 5 * MINUTE,
      async run() {
        await forgetWhatHasLapsed(db, now());
        if (inventsHistory) await topUpSampleHistory(services);
        await archiveDays(services, stopping);
        await services.tidyDatabase();
      },
    },
  } satisfies Record<string, Job>;
}
