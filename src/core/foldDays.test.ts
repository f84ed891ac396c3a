import fc from 'fast-check';
import {expect, test} from 'vitest';
import {foldDays} from './foldDays';
import {DAY, seoulDate} from './seoulTime';

const dayOf = (week, counts, score = 2) => ({
  date: seoulDate(week * 7 * DAY),
  sampleCounts: counts,
  scoreSums: counts.map(count => count * score),
});
const onlyAt = hour =>
  Array.from({length: 24}, (_, at) => (at === hour ? 6 : 0));

test('each hour goes by its own latest 12 recorded dates', () => {
  const days = [
    dayOf(0, onlyAt(9), 3),
    dayOf(1, onlyAt(19), 4),
    ...Array.from({length: 12}, (_, week) => dayOf(week + 2, onlyAt(19), 1)),
  ];
  const {hours, spent} = foldDays(days);
  expect(hours[19]).toEqual({
    scoreSum: 72,
    sampleCount: 72,
    dayCount: 12,
    busyDayCount: 0,
  });
  expect(hours[9]).toEqual({
    scoreSum: 18,
    sampleCount: 6,
    dayCount: 1,
    busyDayCount: 1,
  });
  expect(spent).toEqual([days[1]]);
});

test('a date is busy in an hour whose own mean is 2.5 or more', () => {
  const days = [1, 2.49, 2.5, 4].map((mean, week) =>
    dayOf(week, onlyAt(19), mean),
  );
  expect(foldDays(days).hours[19]).toMatchObject({
    dayCount: 4,
    busyDayCount: 2,
  });
});

test('dropping the spent days changes no value, now or after more days', () => {
  const counts = fc.array(fc.nat(3), {minLength: 24, maxLength: 24});
  fc.assert(
    fc.property(
      fc.array(counts, {maxLength: 40, size: 'max'}),
      fc.nat(40),
      (all, cut) => {
        const days = all.map((some, week) => dayOf(week, some, 1 + (week % 4)));
        const {spent} = foldDays(days.slice(0, cut));
        const kept = days.filter(day => !spent.includes(day)).reverse();
        expect(foldDays(kept).hours).toEqual(foldDays(days).hours);
      },
    ),
  );
});
