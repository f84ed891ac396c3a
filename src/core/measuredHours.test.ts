import {expect, test} from 'vitest';
import {measuredHours} from './measuredHours';

test('readings are averaged by the clock hour in which they were measured', () => {
  const at = (time, level) => ({level, observedAt: `2027-01-${time}:00+09:00`});
  const hours = measuredHours(
    [
      at('07T22:59', 'quiet'),
      at('08T00:00', 'normal'),
      at('08T00:55', 'busy'),
      at('08T01:00', 'crowded'),
    ],
    Date.parse('2027-01-08T01:32+09:00'),
  );
  expect([...hours]).toEqual([
    [3, {meanScore: 1, level: 'quiet'}],
    [1, {meanScore: 2.5, level: 'busy'}],
    [0, {meanScore: 4, level: 'crowded'}],
  ]);
});
