import fc from 'fast-check';
import {expect, test} from 'vitest';
import {bestTimesOf} from './bestTimes';
import {calmWindows, dayShapeOf, hoursIn, peakOf} from './dayShape';
import {mayBeClosed} from './gates';
import {slotOf} from './seoulTime';
import {typicalOf} from './typical';

const usual = (mean, busyDays = 0) => typicalOf(mean, 54, 9, busyDays);
/** A score for each hour, or a dot where there is not enough data. */
const hoursOf = scores =>
  [...scores].map(score => (score === '.' ? null : usual(Number(score))));
const everyDay = scores => hoursOf(scores.repeat(7));
const isKnownCalm = typical => typical !== null && typical.meanScore < 2.5;

const anyHour = fc.option(
  fc
    .tuple(fc.integer({min: 20, max: 80}), fc.nat(2))
    .map(([steps, busyDays]) => usual(steps / 20, busyDays)),
);
const anyDay = fc.array(anyHour, {minLength: 24, maxLength: 24});
const anyWeek = fc.array(anyHour, {minLength: 168, maxLength: 168});
const anyGate = fc.option(fc.record({closedWeekdays: fc.subarray([1, 2])}), {
  freq: 2,
});
const PALACE = {closedWeekdays: [2]};

test('the windows hold every calm hour, no busy or unknown one, and never touch', () => {
  fc.assert(
    fc.property(anyDay, hours => {
      const windows = calmWindows(hours);
      expect(windows.flatMap(hoursIn)).toEqual(
        [...hours.keys()].filter(hour => isKnownCalm(hours[hour])),
      );
      for (const {until} of windows)
        expect(isKnownCalm(hours[until] ?? null)).toBe(false);
    }),
  );
});

test('the peak holds the highest mean and only busy hours, and a calm day has none', () => {
  fc.assert(
    fc.property(anyDay, hours => {
      const highest = Math.max(...hours.map(at => at?.meanScore ?? 0));
      const peak = peakOf(hours);
      expect(peak === undefined).toBe(highest < 2.5);
      if (!peak) return;
      const means = hoursIn(peak).map(hour => hours[hour].meanScore);
      expect(means).toContain(highest);
      expect(Math.min(...means)).toBeGreaterThanOrEqual(2.5);
    }),
  );
  expect(peakOf(hoursOf('1221'))).toBeUndefined();
});

test('a day names only open, calm hours, and admits to visiting hours that it lacks', () => {
  fc.assert(
    fc.property(anyWeek, fc.nat(6), anyGate, (week, day, gate) => {
      const shape = dayShapeOf(week, day, gate);
      expect(shape.kind === 'closed').toBe(
        Boolean(gate?.closedWeekdays.includes(day)),
      );
      if (shape.kind !== 'known') return;
      expect(shape.calm.length).toBeLessThanOrEqual(2);
      for (const hour of shape.calm.flatMap(hoursIn)) {
        expect(isKnownCalm(week[slotOf(day, hour)])).toBe(true);
        expect(mayBeClosed(gate, slotOf(day, hour))).toBe(false);
      }
      const [from, until] = gate ? [9, 17] : [8, 22];
      expect(shape.partial).toBe(
        week.slice(slotOf(day, from), slotOf(day, until)).includes(null),
      );
    }),
  );
});

test('a day names the windows that a visitor can use', () => {
  const shape = scores => dayShapeOf(everyDay(scores), 6, null);
  expect(shape('111111111122333443333321')).toEqual({
    kind: 'known',
    calm: [{from: 0, until: 12}],
    peak: {from: 15, until: 17},
    partial: false,
  });
  expect(shape('111111134222322222432211').calm).toEqual([
    {from: 9, until: 12},
    {from: 13, until: 18},
  ]);
  expect(shape('.'.repeat(24))).toEqual({kind: 'unknown'});
});

test('the best times are calm, open, within visiting hours and on different days', () => {
  fc.assert(
    fc.property(anyWeek, anyGate, fc.nat(6), (week, gate, today) => {
      const {times} = bestTimesOf(week, gate, today);
      expect(new Set(times.map(time => time.weekday)).size).toBe(3);
      for (const {weekday, from, until} of times) {
        expect(from).toBeGreaterThanOrEqual(8);
        expect(until).toBeLessThanOrEqual(22);
        for (const hour of hoursIn({from, until})) {
          expect(isKnownCalm(week[slotOf(weekday, hour)])).toBe(true);
          expect(mayBeClosed(gate, slotOf(weekday, hour))).toBe(false);
        }
      }
    }),
  );
});

test('longer, quieter and steadier is better, and then sooner', () => {
  const week = everyDay('111111112222333333333333')
    .with(slotOf(1, 12), usual(2))
    .with(slotOf(3, 8), usual(1.5))
    .with(slotOf(5, 9), usual(2, 1));
  expect(bestTimesOf(week, null, 5).times).toEqual([
    {weekday: 1, from: 8, until: 13},
    {weekday: 3, from: 8, until: 12},
    {weekday: 6, from: 8, until: 12},
  ]);
});

test('always, never and unknown go by visiting hours alone', () => {
  const kind = (scores, gate = null) =>
    bestTimesOf(everyDay(scores), gate, 0).kind;
  expect(kind('444444442222222222222244')).toBe('alwaysCalm');
  expect(kind('11111111222222.222222211')).toBe('some');
  expect(kind('111111113333333333333311')).toBe('neverCalm');
  expect(kind('111111111333333331111111', PALACE)).toBe('neverCalm');
  expect(kind('11111111..............11')).toBe('unknown');
});
