import {describe, expect, test} from 'vitest';
import {distanceKm} from '../../core/geometry';
import {STATIONS, SUBWAY_LINES} from '../../core/subway';
import {hasSharedData, sharedRows} from '../testing/sharedData';

const badgesAt = nameKo =>
  STATIONS.find(each => each.nameKo === nameKo).lines.map(
    line => line.badge.name,
  );

test('every station is on a line, a short ride from the next', () => {
  expect(STATIONS.filter(({lines}) => lines.length === 0)).toEqual([]);
  for (const run of SUBWAY_LINES.flatMap(line => line.runs)) {
    run.slice(1).forEach((station, index) => {
      expect(distanceKm(run[index], station)).toBeLessThan(9);
    });
  }
});

test('an interchange is one station, and namesakes are two', () => {
  expect(badgesAt('왕십리')).toEqual(['2', '5', 'GJ', 'SU']);
  expect(badgesAt('이수')).toEqual(['4', '7']);
  expect(badgesAt('신촌')).toEqual(['2']);
  expect(badgesAt('신촌(경의선)')).toEqual(['GJ']);
});

describe.skipIf(!hasSharedData)("the city's table (needs ../shared)", () => {
  const stops = SUBWAY_LINES.flatMap(line =>
    line.runs.flatMap(run => run.map((station, at) => ({line, station, at}))),
  );
  const tidied = name => name.toLowerCase().replace(/\(.*\)|intl|\W/g, '');

  test('lines, running orders and names agree', () => {
    const lineNames = new Map(
      sharedRows('seoul/subway-lines.csv').map(row => [row.line, row.name_ko]),
    );
    expect(
      stops.map(({line, station, at}) => [
        line.nameKo,
        at + 1,
        station.nameKo.replace('(경의선)', ''),
        tidied(station.name),
      ]),
    ).toEqual(
      sharedRows('seoul/stations.csv').map(row => [
        lineNames.get(row.line),
        Number(row.order),
        ...(row.name_ko === '총신대입구'
          ? ['이수', 'isu']
          : [row.name_ko, tidied(row.name_en)]),
      ]),
    );
  });

  test('each station is within 10 m of the middle of its platforms', () => {
    const rows = sharedRows('seoul/stations.csv');
    for (const station of STATIONS) {
      const platforms = station.lines.map(
        line =>
          rows[
            stops.findIndex(at => at.line === line && at.station === station)
          ],
      );
      const mean = key =>
        platforms.reduce((sum, row) => sum + Number(row[key]), 0) /
        platforms.length;
      const middle = {lat: mean('lat'), lng: mean('lng')};
      expect(distanceKm(station, middle)).toBeLessThan(0.01);
    }
  });
});
