import fc from 'fast-check';
import {expect, test} from 'vitest';
import {currentReadings} from './freshness';
import {isCalm, LEVELS, scoreOf} from './levels';
import {HOUR, MINUTE, seoulIso, slotAfter, slotAt, slotOf} from './seoulTime';
import {EMPTY_WEEK} from './typical';
import {isUnusual, verdictFor} from './verdict';

const NOW = Date.parse('2027-01-08T15:30+09:00');

function verdictOf(level, nextHours, now = NOW) {
  const week = [...EMPTY_WEEK];
  nextHours.forEach((level, index) => {
    week[slotAfter(slotAt(now), index + 1)] = level && {
      level,
      meanScore: scoreOf(level),
      dayCount: 1,
    };
  });
  return verdictFor({level, stale: false, observedAt: now}, week, now);
}

test.each([
  ['quiet', ['normal', 'crowded'], {kind: 'good'}],
  ['normal', ['busy'], {kind: 'busyFrom', usual: 'busy', slot: slotOf(5, 16)}],
  ['quiet', [null, 'quiet'], {kind: 'unknownLater', level: 'quiet'}],
  [
    'crowded',
    ['busy', 'busy', 'normal'],
    {kind: 'quieterLater', slot: slotOf(5, 18)},
  ],
  ['busy', [null, 'quiet'], {kind: 'quieterLater', slot: slotOf(5, 17)}],
  [
    'busy',
    [...Array(11).fill('busy'), 'quiet'],
    {kind: 'quieterLater', slot: slotOf(6, 3)},
  ],
  ['busy', [...Array(12).fill('busy'), 'quiet'], {kind: 'busyForAWhile'}],
  ['busy', [], {kind: 'unknownLater', level: 'busy'}],
])('%s now, then %j', (level, nextHours, verdict) => {
  expect(verdictOf(level, nextHours)).toEqual(verdict);
});

test('a busy area is never a good time, and its quieter hour is the first calm one', () => {
  const hours = fc.array(fc.constantFrom(...LEVELS, null), {maxLength: 14});
  fc.assert(
    fc.property(
      fc.constantFrom('busy', 'crowded'),
      hours,
      fc.nat(167),
      (level, nextHours, offset) => {
        const now = NOW + offset * HOUR;
        const verdict = verdictOf(level, nextHours, now);
        const firstCalm = nextHours
          .slice(0, 12)
          .findIndex(each => each && isCalm(each));
        expect(verdict.kind).not.toBe('good');
        expect(verdict.slot).toBe(
          firstCalm < 0 ? undefined : slotAt(now + (firstCalm + 1) * HOUR),
        );
      },
    ),
  );
});

test('a crowd two levels above its own hour is promised no hour when the next is usually calm', () => {
  const levels = fc.constantFrom(...LEVELS);
  const now = Date.parse('2027-01-08T19:05+09:00');
  fc.assert(
    fc.property(
      levels,
      fc.option(levels),
      levels,
      fc.option(levels),
      fc.boolean(),
      (level, at18, at19, at20, stale) => {
        const week = [...EMPTY_WEEK];
        [at18, at19, at20].forEach(
          (usual, index) =>
            (week[slotOf(5, 18 + index)] = usual && {level: usual}),
        );
        const reading = {level, stale, observedAt: now - 30 * MINUTE};
        const unusual =
          !stale && at18 !== null && scoreOf(level) >= scoreOf(at18) + 2;
        expect(isUnusual(reading, week)).toBe(unusual);
        expect(verdictFor(reading, week, now).kind === 'unusual').toBe(
          unusual && isCalm(at20),
        );
      },
    ),
  );
});

test.each([
  [60, 15, 'unknownLater'],
  [61, 0, 'lastSeen'],
  [30, 16, 'lastSeen'],
  [91, 0, 'noData'],
])(
  'measured %i and fetched %i minutes ago, beside a 30-minute-old reading: %s',
  (measured, fetched, kind) => {
    const row = (neighborhoodId, measured, fetched) => ({
      neighborhoodId,
      level: 'busy',
      observedAt: seoulIso(NOW - measured * MINUTE),
      fetchedAt: seoulIso(NOW - fetched * MINUTE),
    });
    const readings = currentReadings(
      [row('A', measured, fetched), row('B', 30, 0)],
      NOW,
    );
    expect(verdictFor(readings.get('A'), EMPTY_WEEK, NOW).kind).toBe(kind);
  },
);
