import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  EMPTY_WEEK,
  packBusyDays,
  packWeek,
  typicalOf,
  unpackWeek,
} from './typical';

test('needs six samples, and a mean of x.5 rounds up', () => {
  expect(typicalOf(2, 5, 1)).toBeNull();
  expect(
    [1.49, 1.5, 2.5, 3.5].map(mean => typicalOf(mean, 6, 1).level),
  ).toEqual(['quiet', 'normal', 'busy', 'crowded']);
});

test('packing keeps every level and day count, and each mean to 0.05', () => {
  const scores = fc.array(fc.integer({min: 1, max: 4}), {
    minLength: 1,
    maxLength: 144,
  });
  fc.assert(
    fc.property(
      scores,
      fc.integer({min: 1, max: 12}),
      fc.nat(12),
      fc.nat(167),
      (scores, days, busyDays, slot) => {
        const typical = typicalOf(
          scores.reduce((a, b) => a + b) / scores.length,
          scores.length,
          days,
          Math.min(days, busyDays),
        );
        const whole = EMPTY_WEEK.with(slot, typical);
        const week = unpackWeek(packWeek(whole), packBusyDays(whole));
        expect(week[slot]?.busyDayCount).toBe(typical?.busyDayCount);
        expect(week.with(slot, null)).toEqual(EMPTY_WEEK);
        expect([week[slot]?.level, week[slot]?.dayCount]).toEqual([
          typical?.level,
          typical?.dayCount,
        ]);
        expect(
          Math.abs((week[slot]?.meanScore ?? 0) - (typical?.meanScore ?? 0)),
        ).toBeLessThan(0.0501);
      },
    ),
  );
});
