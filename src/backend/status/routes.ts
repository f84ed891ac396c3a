import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Status} from '../../core/wire/status';
import {API} from '../../core/wire/api';
import {PreparedReply} from '../http/preparedReply';
import type {Router} from '../http/router';
import type {Services} from '../services';

/** The app sets its clock by this reply's Date, so it comes from the clock that dates the readings. */
class DatedReply extends PreparedReply {
  constructor(
    status: Status,
    private readonly now: () => number,
  ) {
    super(status, {sharedSeconds: 0});
  }

  override answer(request: FastifyRequest, reply: FastifyReply) {
    reply.header('date', new Date(this.now()).toUTCString());
    return super.answer(request, reply);
  }
}

export function statusRoutes(
  router: Router,
  {settings, now, feedLog, typical, databaseStatus}: Services,
) {
  let held: {text: string; reply: DatedReply} | undefined;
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
    const text = JSON.stringify(status);
    if (held?.text !== text) held = {text, reply: new DatedReply(status, now)};
    return held.reply;
  });
}
