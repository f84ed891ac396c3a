import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  HOUR,
  seoulClock,
  seoulDate,
  seoulInstant,
  seoulIso,
  slotAfter,
  slotAt,
  slotOf,
} from './seoulTime';

const minute = fc
  .integer({min: 28_000_000, max: 35_000_000})
  .map(minutes => minutes * 60_000);

test('10:00 UTC on 8 January 2027 is Friday 19:00', () => {
  expect(slotAt(Date.parse('2027-01-08T10:00Z'))).toBe(slotOf(5, 19));
});

test('an hour later is the next slot, round the week’s end too', () => {
  fc.assert(
    fc.property(
      minute,
      fc.nat(200),
      (time, hours) =>
        slotAt(time + hours * HOUR) === slotAfter(slotAt(time), hours),
    ),
  );
});

test('dates and clocks agree with the named zone, and read back', () => {
  const named = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(minute, time => {
      expect(`${seoulDate(time)} ${seoulClock(time)}`).toBe(named.format(time));
      expect(seoulInstant(seoulDate(time), seoulClock(time))).toBe(time);
      expect(Date.parse(seoulIso(time))).toBe(time);
    }),
  );
});
