import {describe, expect, test} from 'vitest';
import {boundsOf, CITY_HALL} from './geometry';
import {areasAtTap} from './hitTest';
import {withinReportRange} from './reportRange';

const eastOfCityHall = metres => ({
  lat: CITY_HALL.lat,
  lng: CITY_HALL.lng + metres / 88_240,
});

function square(id, metresEast, side) {
  const centroid = eastOfCityHall(metresEast);
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([x, y]) => [
    centroid.lng + (x * side) / 2 / 88_240,
    centroid.lat + (y * side) / 2 / 111_000,
  ]);
  const polygon = {type: 'Polygon', coordinates: [ring]};
  return {id, centroid, polygon, areaM2: side ** 2, bounds: boundsOf(polygon)};
}

describe('a tap', () => {
  const areas = [
    square('large', 0, 4000),
    square('small', 1000, 200),
    square('apart', 9000, 200),
  ];

  test.each([
    ['in two shapes picks the smaller', 1000, 5, ['small', 'large']],
    ['beside the smaller, zoomed in, picks the larger', 1300, 5, ['large']],
    [
      'on the smaller’s dot, zoomed out, picks it',
      1300,
      80,
      ['small', 'large'],
    ],
    ['within 24 dp takes the nearest', 9000 - 23 * 80, 80, ['apart']],
    ['further away picks nothing', 9000 - 25 * 80, 80, []],
  ])('%s', (_, metres, metresPerDp, ids) => {
    expect(
      areasAtTap(areas, eastOfCityHall(metres), metresPerDp).map(
        area => area.id,
      ),
    ).toEqual(ids);
  });
});

test('a report’s kilometre is measured to the shape’s edge', () => {
  const {polygon} = square('large', 0, 4000);
  expect(
    [0, 2950, 3050].map(metres =>
      withinReportRange(eastOfCityHall(metres), polygon),
    ),
  ).toEqual([true, true, false]);
});
