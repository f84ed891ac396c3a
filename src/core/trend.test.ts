import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE} from './seoulTime';
import {trendOf} from './trend';

const ago = (minutes, popMin, popMax) => ({
  observedAt: -minutes * MINUTE,
  popMin,
  popMax,
});

test.each([
  [[40_000, 42_000], [90_000, 92_000], 'rising'],
  [[90_000, 92_000], [40_000, 42_000], 'falling'],
  [[100, 200], [200, 300], 'steady'],
  [[100_000, 102_000], [104_000, 106_000], 'steady'],
  [[9_900, 10_100], [10_900, 11_100], 'rising'],
  [[9_900, 10_100], [8_900, 9_100], 'falling'],
  [[0, 0], [0, 0], 'steady'],
  [[0, 0], [100, 200], 'rising'],
])('from %j to %j is %s', (before, after, trend) => {
  expect(trendOf(ago(0, ...after), [ago(30, ...before)])).toBe(trend);
});

test('goes by the reading nearest to 30 minutes before, from 20 to 45', () => {
  const latest = ago(0, 5000, 5500);
  const low = minutes => ago(minutes, 1000, 1500);
  const high = minutes => ago(minutes, 9000, 9500);
  expect(trendOf(latest, [latest, low(19), low(46)])).toBeNull();
  expect(trendOf(latest, [low(20)])).toBe('rising');
  expect(trendOf(latest, [low(45), high(15)])).toBe('rising');
  expect(trendOf(latest, [low(20), high(35), low(40)])).toBe('falling');
  expect(trendOf(latest, [low(35), high(25)])).toBe('falling');
});

test('never points against the head counts, whatever the order of the readings', () => {
  const reading = fc
    .tuple(fc.nat(60), fc.nat(200), fc.nat(5))
    .map(([minutes, low, step]) => ago(minutes, low * 500, (low + step) * 500));
  const readings = fc.uniqueArray(reading, {selector: at => at.observedAt});
  fc.assert(
    fc.property(reading, readings, (any, earlier) => {
      const latest = {...any, observedAt: 0};
      const trend = trendOf(latest, earlier);
      expect(trendOf(latest, earlier.toReversed())).toBe(trend);
      if (earlier.every(at => at.popMax >= latest.popMin))
        expect(trend).not.toBe('rising');
      if (earlier.every(at => at.popMin <= latest.popMax))
        expect(trend).not.toBe('falling');
    }),
  );
});
