import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CITY_HALL} from './geometry';
import {LEVELS} from './levels';
import {slotOf} from './seoulTime';
import {nearestCalmArea, suggestAreas} from './suggestions';

function area(metresEast, level, {side = 50, gate = null} = {}) {
  const [lat, lng, reach] = [
    CITY_HALL.lat,
    CITY_HALL.lng + metresEast / 88_240,
    side / 2 / 88_240,
  ];
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lng + x * reach, lat + y * reach]);
  return {
    level,
    gate,
    centroid: {lat, lng},
    polygon: {type: 'Polygon', coordinates: [ring]},
  };
}

const levelOf = ({level}) => level;
const areasOf = suggestions => suggestions.map(each => each.area);

test('suggestions are calm, by level and then distance; until 06:59 they are the busy areas', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...LEVELS, undefined)),
      fc.nat(167),
      (levels, slot) => {
        const nearestFirst = levels.map((level, index) =>
          area(index * 100, level),
        );
        const night = slot % 24 < 7;
        const expected = (
          night ? ['crowded', 'busy'] : ['quiet', 'normal']
        ).flatMap(level => nearestFirst.filter(each => each.level === level));
        expect(
          areasOf(
            suggestAreas(nearestFirst.toReversed(), levelOf, slot, CITY_HALL),
          ),
        ).toEqual(night ? expected : expected.slice(0, 5));
      },
    ),
  );
});

test.each([
  [5, 8, false],
  [5, 9, true],
  [5, 16, true],
  [5, 17, false],
  [2, 12, false],
])(
  'a palace that closes on Tuesdays, on day %i at %i:00, is suggested: %s',
  (day, hour, suggested) => {
    const palace = area(0, 'quiet', {gate: {closedWeekdays: [2]}});
    const slot = slotOf(day, hour);
    expect(suggestAreas([palace], levelOf, slot, CITY_HALL)).toHaveLength(
      Number(suggested),
    );
    expect(
      nearestCalmArea(area(900, 'busy'), [palace], levelOf, slot)?.area,
    ).toBe(suggested ? palace : undefined);
  },
);

test('the area to go to instead is the nearest that is calm and lies apart', () => {
  const busy = area(0, 'crowded', {side: 1000});
  const [inside, overlapping, alsoBusy, unknown, apart, farther] = [
    area(100, 'quiet'),
    area(510, 'quiet'),
    area(700, 'busy'),
    area(800, undefined),
    area(1200, 'normal'),
    area(1500, 'quiet'),
  ];
  const found = nearestCalmArea(
    busy,
    [farther, busy, inside, overlapping, alsoBusy, unknown, apart],
    levelOf,
    slotOf(5, 19),
  );
  expect(found.area).toBe(apart);
  expect(found.km).toBeCloseTo(1.2, 1);
});
