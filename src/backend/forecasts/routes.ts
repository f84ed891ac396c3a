import {REGIONS} from '../../core/regions';
import {seoulDate} from '../../core/seoulTime';
import {API} from '../../core/wire/api';
import {PreparedReply, preparedPer} from '../http/preparedReply';
import type {Router} from '../http/router';
import type {Services} from '../services';

const CACHING = {sharedSeconds: 300};

export function forecastRoutes(router: Router, {forecasts, now}: Services) {
  const datesReply = preparedPer(CACHING);
  router.read(API.forecastDates, () => {
    const today = seoulDate(now());
    return datesReply('', `${forecasts.version()} ${today}`, () =>
      forecasts.dates().filter(date => date >= today),
    );
  });

  const nothing = new PreparedReply([], {sharedSeconds: 0});
  const replyFor = preparedPer(CACHING);
  router.read(API.forecasts, ({query: {date, region = ''}}) => {
    // Keyed by place in the window, so that past dates' replies are let go.
    const position = forecasts.dates().indexOf(date);
    if (position < 0) return nothing;
    return replyFor(`${position} ${region}`, forecasts.version(), () =>
      forecasts.forecastsOn(
        date,
        REGIONS.filter(({code}) => !region || code === region),
      ),
    );
  });
}
