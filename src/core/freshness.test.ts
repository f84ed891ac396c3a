import fc from 'fast-check';
import {expect, test} from 'vitest';
import {currentReadings, feedAge} from './freshness';
import {HOUR, MINUTE, seoulIso} from './seoulTime';

const NOW = Date.parse('2027-01-09T03:00+09:00');
const FROZE_AT = Date.parse('2027-01-08T14:10+09:00');
const FRESH_AT = NOW - 30 * MINUTE;

const readingsOf = times =>
  currentReadings(
    times.map((time, index) => ({
      neighborhoodId: String(index),
      level: 'busy',
      trend: 'rising',
      observedAt: seoulIso(time),
      fetchedAt: seoulIso(NOW),
    })),
    NOW,
  );

test('areas that thaw hide none of the frozen, and the feed stays delayed, until they are half', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 20}),
      fc.integer({min: 1, max: 20}),
      (frozen, thawed) => {
        const readings = readingsOf([
          ...Array(thawed).fill(FRESH_AT),
          ...Array(frozen).fill(FROZE_AT),
        ]);
        expect([readings.size, feedAge(readings)]).toEqual(
          frozen > thawed
            ? [
                frozen + thawed,
                {delayed: true, measuredAt: FROZE_AT, updatedAt: FROZE_AT},
              ]
            : [thawed, {delayed: false, measuredAt: FRESH_AT, updatedAt: NOW}],
        );
      },
    ),
  );
});

test('a stale reading has no trend', () => {
  const readings = readingsOf([NOW - HOUR, NOW - HOUR - MINUTE]);
  expect([...readings.values()].map(({trend}) => trend)).toEqual([
    'rising',
    null,
  ]);
});
