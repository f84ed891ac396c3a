import {isKnownArea} from '../areas/knownArea';
import {API} from '../../core/wire/api';
import {Refusal, unknownArea} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {createAddressCap} from './addressCap';
import {addReport} from './reportRecords';

export function reportRoutes(router: Router, services: Services) {
  const {db, areas, now, reportCounts} = services;
  const admit = createAddressCap(now);

  router.read(API.reportCounts, ({query: {neighborhoodId: id}}) => {
    if (!isKnownArea(services, id)) throw unknownArea(404, id);
    return reportCounts.replyFor(id);
  });

  router.device(API.addReport, async (deviceId, {body: report, address}) => {
    if (!areas.has(report.neighborhoodId)) {
      throw unknownArea(400, report.neighborhoodId);
    }
    const outcome = await addReport(db, deviceId, report, now(), () =>
      admit(address, report.neighborhoodId),
    );
    if (outcome === 'tooSoon') {
      throw new Refusal(
        429,
        'REPORT_TOO_SOON',
        'A device may report a neighborhood once every 30 minutes.',
      );
    }
    if (outcome === 'tooOld') {
      throw new Refusal(
        400,
        'REPORT_TOO_OLD',
        'The report is over 24 hours old.',
      );
    }
    reportCounts.clear();
  });
}
