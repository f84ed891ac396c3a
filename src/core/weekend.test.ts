import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CITY_HALL} from './geometry';
import {nearestFirst, openingDate} from './weekend';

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

test('located sites go by distance, and a rough one follows all of its region’s', () => {
  const site = fc.record({
    regionCode: fc.constantFrom('a', 'b', 'c'),
    rough: fc.boolean(),
    lat: fc.integer({min: 3300, max: 3800}).map(lat => lat / 100),
    lng: fc.constant(127),
  });
  fc.assert(
    fc.property(fc.array(site), sites => {
      const sorted = nearestFirst(sites, CITY_HALL);
      const distances = sorted
        .filter(({forecast}) => !forecast.rough)
        .map(({km}) => km);
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
      for (const region of 'abc') {
        const rough = sorted
          .filter(({forecast}) => forecast.regionCode === region)
          .map(({forecast}) => forecast.rough);
        expect(rough).toEqual(rough.toSorted());
      }
    }),
  );
});
