import type {LatLng} from './geometry';
import type {Names} from './names';
import {LINE_FACTS} from './subwayLines';
import {STATION_FACTS} from './subwayStations';

/** Its `nameKo` is unique. */
export type Station = Names & LatLng & {lines: SubwayLine[]};

export type SubwayLine = Names & {
  badge: Names;
  /** Each is a run of stations to join in order. */
  runs: Station[][];
};

export const STATIONS: Station[] = STATION_FACTS.map(
  ([nameKo, name, lat, lng]) => ({name, nameKo, lat, lng, lines: []}),
);

const byKoreanName = new Map(STATIONS.map(each => [each.nameKo, each]));

export const SUBWAY_LINES: SubwayLine[] = LINE_FACTS.map(
  ([name, nameKo, badge, badgeKo, runs]) => ({
    name,
    nameKo,
    badge: {name: badge, nameKo: badgeKo},
    runs: runs.map(run => run.split(' ').map(stop => byKoreanName.get(stop)!)),
  }),
);

for (const line of SUBWAY_LINES) {
  for (const station of new Set(line.runs.flat())) station.lines.push(line);
}
