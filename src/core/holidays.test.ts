import fc from 'fast-check';
import {expect, test} from 'vitest';
import {rowSlotAt, weekAround} from './holidays';
import {HOUR, seoulInstant, slotAt, slotOf} from './seoulTime';
import {EMPTY_WEEK} from './typical';

// A Friday, a Saturday and the Monday that stands in for it.
const HOLIDAYS = new Set(['2026-07-17', '2026-08-15', '2026-08-17']);

test.each([
  ['2026-07-16', '23:59', slotOf(4, 23)],
  ['2026-07-17', '00:00', slotOf(0, 0)],
  ['2026-07-17', '23:59', slotOf(0, 23)],
  ['2026-07-24', '12:00', slotOf(5, 12)],
  ['2026-08-15', '12:00', slotOf(6, 12)],
  ['2026-08-17', '12:00', slotOf(0, 12)],
])('%s at %s reads row %i', (date, clock, row) => {
  expect(rowSlotAt(seoulInstant(date, clock), HOLIDAYS)).toBe(row);
});

test('the week around now gives each hour within a day of now its own row', () => {
  const rows = EMPTY_WEEK.map((_, slot) => ({slot}));
  fc.assert(
    fc.property(
      fc.constantFrom(...HOLIDAYS),
      fc.integer({min: -72, max: 96}),
      fc.integer({min: -24, max: 24}),
      (date, since, ahead) => {
        const now = seoulInstant(date) + since * HOUR;
        const time = now + ahead * HOUR;
        expect(weekAround(now, HOLIDAYS)(rows)[slotAt(time)].slot).toBe(
          rowSlotAt(time, HOLIDAYS),
        );
      },
    ),
  );
});
