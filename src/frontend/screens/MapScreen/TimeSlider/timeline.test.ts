import fc from 'fast-check';
import {hourOf} from '../../../../core/seoulTime';
import {choiceAfter, choiceAtStop, choiceOnDay, timelineOf} from './timeline';
import {trackLabels} from './trackLabels';
import {middleOf, stopAt, trackOf} from './trackLayout';

const slot = fc.nat(167);
const stop = fc.nat(24);
const day = fc.oneof(fc.constant('next'), fc.nat(6));
const track = fc.integer({min: 240, max: 700}).map(trackOf);

test('the thumb shows the chosen hour, whatever the time has become', () => {
  fc.assert(
    fc.property(day, stop, slot, slot, (day, stop, then, now) => {
      const chosen = choiceAtStop(
        timelineOf(choiceOnDay(day, null, then), then),
        stop,
      );
      expect(timelineOf(chosen, then).stop).toBe(stop);
      const later = timelineOf(chosen, now);
      expect(later.stop).toBeLessThanOrEqual(24);
      expect(choiceAtStop(later, later.stop).slot).toBe(chosen.slot);
    }),
  );
});

test('the week is a ring of hours, and only Now ends the next 24', () => {
  fc.assert(
    fc.property(day, slot, slot, fc.nat(30), (day, from, now, hours) => {
      const start = choiceOnDay(day, from, now);
      const later = choiceAfter(start, hours, now);
      expect(later.slot).toBe((start.slot + hours) % 168);
      expect(timelineOf(later, now).day).toBe(later.day);

      const endsOnNow = day === 'next' && timelineOf(start, now).stop <= hours;
      expect(choiceAfter(start, -hours, now).slot).toBe(
        endsOnNow ? null : (start.slot - hours + 168) % 168,
      );
    }),
  );
});

test('picking a day keeps the hour and shows that day', () => {
  fc.assert(
    fc.property(day, slot, slot, (day, before, now) => {
      const chosen = choiceOnDay(day, before, now);
      expect(hourOf(chosen.slot)).toBe(hourOf(before));
      expect(timelineOf(chosen, now).day).toBe(day);
    }),
  );
});

test('a touch anywhere on a bar picks that bar', () => {
  fc.assert(
    fc.property(
      track,
      stop,
      fc.constantFrom(-0.49, 0, 0.49),
      (track, stop, offset) => {
        expect(
          stopAt(track, middleOf(track, stop) + offset * track.pitch),
        ).toBe(stop);
      },
    ),
  );
});

test('labels keep Now, stay on the track and never collide', () => {
  fc.assert(
    fc.property(
      track,
      slot,
      fc.integer({min: 12, max: 24}),
      (track, firstSlot, fontSize) => {
        const labels = trackLabels(track, firstSlot, true, fontSize, {
          now: 'Now',
          weekday: () => 'Wed',
        }).sort((a, b) => a.x - b.x);
        expect(labels[0].text).toBe('Now');
        const edges = [
          0,
          ...labels.flatMap(({x, width}) => [x - width / 2, x + width / 2]),
          track.width + 1e-9,
        ];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      },
    ),
  );
});
