import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CITY_HALL} from './geometry';
import {nearestFirst, openingDate, whyNoForecast} from './weekend';
import {NO_FORECAST_KEY} from './wire/outings';

const january = (...days) =>
  days.map(day => `2027-01-${String(day).padStart(2, '0')}`);

test.each([
  [6, january(5, 6, 7, 8, 9, 10), 9],
  [10, january(9, 10, 11, 16), 10],
  [4, january(3, 4, 5), 4],
  [6, [], 9],
  [10, [], 10],
])('on %i January, with %j, Weekend opens on the %ith', (today, dates, day) => {
  expect(openingDate(dates, Date.parse(`${january(today)}T00:30+09:00`))).toBe(
    january(day)[0],
  );
});

test('located sites go by distance, and then the rough ones do', () => {
  const site = fc.record({
    rough: fc.boolean(),
    lat: fc.integer({min: 3300, max: 3800}).map(lat => lat / 100),
    lng: fc.constant(127),
  });
  fc.assert(
    fc.property(fc.array(site), sites => {
      const sorted = nearestFirst(sites, CITY_HALL);
      expect(sorted.map(({forecast}) => forecast.rough)).toEqual(
        sites.map(({rough}) => rough).toSorted(),
      );
      for (const rough of [false, true]) {
        const distances = sorted
          .filter(({forecast}) => forecast.rough === rough)
          .map(({km}) => km);
        expect(distances).toEqual(distances.toSorted((a, b) => a - b));
      }
    }),
  );
});

const EARLIER = '2027-01-06T09:00:00+09:00';

test.each([
  [{updatedAt: EARLIER}, january(9), 'none'],
  [{updatedAt: EARLIER, lastError: 'HTTP 500'}, january(9), 'failed'],
  [{updatedAt: EARLIER, lastError: 'HTTP 500'}, january(7, 8), 'none'],
  [{lastError: 'HTTP 500'}, [], 'failed'],
  [{lastError: NO_FORECAST_KEY}, [], 'off'],
  [{}, [], 'coming'],
  [undefined, january(9), 'coming'],
])('with the feed %j and %j, a gap on the 9th is "%s"', (feed, dates, why) => {
  expect(whyNoForecast(feed, dates, '2027-01-09')).toBe(why);
});
