import {USER_HALO_DP} from '../circles';
import {onScreen} from '../frame';
import {markOf, placeAreaNames} from './areaNames';
import {placeBearings, stationMarks} from './bearings';
import {createBoard, squareAt} from './board';
import type {LabelState} from './labelling';
import type {MapLabel} from './mapLabel';

export function layOutLabels(state: LabelState): MapLabel[] {
  const {frame, user} = state;
  const userBox = user && squareAt(onScreen(user, frame), 1.5 * USER_HALO_DP);
  const board = createBoard(state.viewport, state.controls, userBox);

  const areaMarks = state.areas.map(area => markOf(area, state));
  const marks = [...areaMarks, ...stationMarks(frame, board)].filter(
    board.touches,
  );
  placeAreaNames(board, areaMarks.filter(board.shows), marks, state);
  placeBearings(board, marks, state);
  return board.labels;
}
