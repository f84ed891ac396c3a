import {expect, test} from 'vitest';
import {courseProblems, withArrivals} from './courses';
import {MINUTE, seoulClock} from './seoulTime';

const NOW = Date.parse('2027-01-08T15:30:40+09:00');

test('an arrival is the last one, its stay, and the distance at 15 km/h', () => {
  const kmNorth = km => ({lat: 37 + km / 111.195, lng: 127});
  const stops = [
    {...kmNorth(0), stayMinutes: 60},
    {...kmNorth(5), stayMinutes: 30},
    {...kmNorth(20), stayMinutes: 60},
  ];
  const arrivals = withArrivals(stops, Date.parse('2027-01-08T22:00+09:00'));
  expect(arrivals.map(({arrival}) => seoulClock(arrival))).toEqual([
    '22:00',
    '23:20',
    '00:50',
  ]);
});

test.each([
  [{}, {}],
  [{name: '🌊'.repeat(40), stops: Array(5), departAt: NOW - 40_000}, {}],
  [{name: '한'.normalize('NFD').repeat(40)}, {}],
  [
    {name: ' ', stops: Array(1)},
    {name: 'nameMissing', stops: 'tooFewStops'},
  ],
  [
    {name: 'a'.repeat(41), stops: Array(6)},
    {name: 'nameTooLong', stops: 'tooManyStops'},
  ],
  [{stops: [...'aba'].map(refId => ({refId}))}, {}],
  [{stops: [...'abb'].map(refId => ({refId}))}, {stops: 'repeatedStop'}],
  [{departAt: NOW - 2 * MINUTE}, {departAt: 'departurePast'}],
  [{departAt: NaN}, {departAt: 'departureMissing'}],
])('course rules, case %#', (changes, problems) => {
  expect(
    courseProblems(
      {name: 'Walk', departAt: NOW + MINUTE, stops: Array(2), ...changes},
      NOW,
    ),
  ).toEqual(problems);
});
