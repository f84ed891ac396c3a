import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  briefingTimesDue,
  calmedAtAfter,
  earlyWarningFor,
  expiryOf,
  isQuietAlertDue,
  isQuietHours,
  quietestHourLeft,
} from './alertRules';
import {mayBeClosed} from './gates';
import {
  DAY,
  HOUR,
  MINUTE,
  seoulClock,
  seoulInstant,
  slotAt,
  slotOf,
} from './seoulTime';
import {EMPTY_WEEK, typicalOf} from './typical';

const friday = clock => seoulInstant('2027-01-08', clock);
const anyTime = fc
  .integer({min: 0, max: 7 * DAY})
  .map(ms => friday('00:00') + ms);
const seen = (level, fetchedAt, age = 30 * MINUTE) => ({
  level,
  fetchedAt,
  observedAt: fetchedAt - age,
  calmedAt: null,
  stale: false,
});
const fridayMeans = means =>
  EMPTY_WEEK.map((_, slot) => {
    const mean = means[slot - slotOf(5, 0)];
    return mean ? typicalOf(mean, 6, 1) : null;
  });

test('quiet hours run from 23:00 to 06:59', () => {
  const clocks = ['22:59', '23:00', '06:59', '07:00'];
  expect(clocks.map(friday).map(isQuietHours)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('an area has calmed from its first calm reading until it is busy again', () => {
  const first = seen('normal', friday('14:05'));
  const calmedAt = calmedAtAfter(seen('crowded', friday('14:00')), first);
  expect(calmedAt).toBe(friday('14:05'));
  expect(
    calmedAtAfter({...first, calmedAt}, seen('quiet', friday('14:10'))),
  ).toBe(calmedAt);
  expect(
    calmedAtAfter({...first, calmedAt}, seen('busy', friday('14:10'))),
  ).toBeNull();
  expect(calmedAtAfter(undefined, first)).toBeNull();
});

test('a change that may have happened in quiet hours does not count', () => {
  const calm = seen('quiet', friday('07:00'));
  expect(calmedAtAfter(seen('busy', friday('06:55')), calm)).toBeNull();
  const frozenSinceYesterday = seen('busy', friday('10:00'), 20 * HOUR);
  expect(
    calmedAtAfter(frozenSinceYesterday, seen('quiet', friday('10:05'))),
  ).toBeNull();
});

test('neither alert is due in quiet hours or on a stale reading', () => {
  const alwaysBusy = EMPTY_WEEK.map(() => typicalOf(3, 6, 1));
  fc.assert(
    fc.property(anyTime, fc.boolean(), (now, stale) => {
      const reading = {...seen('quiet', now), stale};
      const allowed = !stale && !isQuietHours(now);
      expect(isQuietAlertDue(reading, now, now, null)).toBe(allowed);
      expect(earlyWarningFor(reading, alwaysBusy, now, null) !== null).toBe(
        allowed,
      );
    }),
  );
});

test('an alert lasts at most 30 minutes and never into quiet hours', () => {
  fc.assert(
    fc.property(
      anyTime.filter(now => !isQuietHours(now)),
      now => {
        const expiry = expiryOf('quiet', now);
        expect(isQuietHours(expiry - 1)).toBe(false);
        expect(
          expiry - now === 30 * MINUTE || seoulClock(expiry) === '23:00',
        ).toBe(true);
      },
    ),
  );
});

test('the briefing times due are those of the past hour, across midnight too', () => {
  fc.assert(
    fc.property(anyTime, now => {
      const due = briefingTimesDue(now);
      expect(new Set(due.map(({clock}) => clock)).size).toBe(60);
      expect(due.every(({at}) => at <= now && now - at < HOUR)).toBe(true);
    }),
    {numRuns: 30},
  );
});

test('the quietest hour left is the lowest mean before 23:00, the earliest on a tie', () => {
  const week = fridayMeans({6: 1, 9: 2, 15: 1.2, 21: 1.2, 23: 1});
  expect(quietestHourLeft(week, friday('08:00'), null)).toBe(15);
  expect(quietestHourLeft(week, friday('15:03'), null)).toBe(15);
  expect(quietestHourLeft(week, friday('16:00'), null)).toBe(21);
  expect(quietestHourLeft(week, friday('22:00'), null)).toBe('unknown');
  expect(quietestHourLeft(week, friday('23:00'), null)).toBeNull();
});

test('nothing offers a gated place for an hour when it may be closed', () => {
  const gate = {closedWeekdays: [2]};
  const anyWeek = fc.array(
    fc.integer({min: 1, max: 4}).map(mean => typicalOf(mean, 6, 1)),
    {minLength: 168, maxLength: 168},
  );
  fc.assert(
    fc.property(anyTime, anyWeek, (now, week) => {
      const reading = seen('quiet', now);
      const isOpen = !mayBeClosed(gate, slotAt(now));
      expect(isQuietAlertDue(reading, now, now, gate)).toBe(isOpen);
      expect(earlyWarningFor(reading, week, now, gate)).toEqual(
        isOpen ? earlyWarningFor(reading, week, now, null) : null,
      );
      const hour = quietestHourLeft(week, now, gate);
      const weekday = Math.floor(slotAt(now) / 24);
      expect(hour === null || !mayBeClosed(gate, slotOf(weekday, hour))).toBe(
        true,
      );
    }),
  );
});
