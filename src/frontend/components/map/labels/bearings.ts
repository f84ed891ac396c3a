import {DISTRICTS} from '../../../../core/districts';
import {STATIONS} from '../../../../core/subway';

import {nameOf} from '../../../wording/placeNames';
import {onScreen, type Frame} from '../frame';
import {liesOnAnother} from './areaNames';
import {spotOn, spotsAround, squareAt, type Board, type Mark} from './board';
import type {LabelState} from './labelling';
import {labelText} from './mapLabel';

export const STATIONS_WITHIN_METRES_PER_DP = 18;
export const STATION_RADIUS_DP = 3.5;

const RIVER = {name: 'Han River', nameKo: '한강'};
/** Mid-stream, where the river runs nearly east to west. */
// prettier-ignore
const RIVER_SPOTS = [[126.977, 37.5108], [127.05, 37.5312], [126.919, 37.539], [127.079, 37.5232], [127.026, 37.539], [126.96, 37.5166], [126.86, 37.5702], [127.143, 37.5725]] as const;
const RIVER_NAME_WITHIN_METRES_PER_DP = 60;

const INTERCHANGES_FIRST = [...STATIONS].sort(
  (a, b) => b.lines.length - a.lines.length,
);

function stationsInSight(frame: Frame, board: Board) {
  if (frame.metresPerDp > STATIONS_WITHIN_METRES_PER_DP) return [];
  return INTERCHANGES_FIRST.map(station => ({
    station,
    point: onScreen(station, frame),
  })).filter(({point}) => board.shows(point));
}

export function stationMarks(frame: Frame, board: Board): Mark[] {
  return stationsInSight(frame, board).map(({point}) =>
    squareAt(point, 2 * STATION_RADIUS_DP),
  );
}

function placeStations(
  board: Board,
  marks: readonly Mark[],
  state: LabelState,
) {
  const {intl, textScale, frame} = state;
  const bare = (name: string) => name.replace(/( Station|역)$/, '');
  const said = board.labels.map(({lines}) => bare(lines.join(' ')));
  for (const {station, point} of stationsInSight(frame, board)) {
    const name = nameOf(intl, station);
    const badges = station.lines.map(line => nameOf(intl, line.badge));
    // An area named after its station has said it already.
    const shown = said.includes(bare(name)) ? '' : name;
    const text = labelText('station', shown, textScale, badges);
    board.place(
      {...text, key: `station ${station.nameKo}`},
      spotsAround(point, text, STATION_RADIUS_DP + 3),
      marks,
    );
  }
}

function placeRiver(board: Board, marks: readonly Mark[], state: LabelState) {
  const {intl, textScale, frame} = state;
  if (frame.metresPerDp > RIVER_NAME_WITHIN_METRES_PER_DP) return;
  const text = labelText('water', nameOf(intl, RIVER), textScale);
  const spots = RIVER_SPOTS.map(([lng, lat]) =>
    spotOn(onScreen({lat, lng}, frame), text),
  );
  board.place({...text, key: 'river'}, spots, marks);
}

function placeDistricts(
  board: Board,
  marks: readonly Mark[],
  state: LabelState,
) {
  const {intl, textScale, frame} = state;
  if (frame.metresPerDp <= STATIONS_WITHIN_METRES_PER_DP) return;
  for (const district of DISTRICTS) {
    const point = onScreen(district, frame);
    const text = labelText('district', nameOf(intl, district), textScale);
    board.place(
      {...text, key: district.name},
      [0, -9, 9].map(dy => spotOn({x: point.x, y: point.y + dy}, text)),
      marks,
      spot => !liesOnAnother(spot, state),
    );
  }
}

/** The names by which people find their way, in the room that the areas' names have left. */
export function placeBearings(
  board: Board,
  marks: readonly Mark[],
  state: LabelState,
) {
  for (const place of [placeStations, placeRiver, placeDistricts])
    place(board, marks, state);
}
