import type {Status} from '../../core/wire/status';
import {API} from '../../core/wire/api';
import {preparedPer} from '../http/preparedReply';
import type {Router} from '../http/router';
import type {Services} from '../services';

export function statusRoutes(
  router: Router,
  {settings, now, feedLog, typical, databaseStatus}: Services,
) {
  // The app sets its clock by this reply's Date, so it comes from the clock that dates the readings.
  const replyFor = preparedPer({sharedSeconds: 0, datedBy: now});
  router.read(API.status, () => {
    const status: Status = {
      source: settings.source,
      approximateOutlines: !settings.AREAS_FILE,
      feeds: {
        crowds: feedLog.statusOf('crowds'),
        grid: feedLog.statusOf('grid'),
        forecasts: feedLog.statusOf('forecasts'),
      },
      history: typical.extent(),
      holidays: typical.holidayStatus(),
      database: databaseStatus(),
    };
    return replyFor('', JSON.stringify(status), () => status);
  });
}
