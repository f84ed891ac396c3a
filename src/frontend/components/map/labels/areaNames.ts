import {areasContaining} from '../../../../core/hitTest';
import type {Area} from '../../../lib/area';
import {collides} from '../../../lib/labelFitting';
import {shortNameOf} from '../../../wording/placeNames';
import {visiblePart} from '../camera';
import {ringRadius} from '../circles';
import {onScreen, pointAt} from '../frame';
import {DOT_RADII, dotScale} from '../paints';
import {spotOn, spotsAround, squareAt, type Board, type Mark} from './board';
import type {LabelState} from './labelling';
import {labelText, type LabelText, type Spot} from './mapLabel';

export type AreaMark = Mark & {area: Area; roomy: boolean};

const FEWEST_NAMES = 13;
const FAR_METRES_PER_DP = 30;
/** Of the areas in sight, this many of the first are worth a leader. */
const WORTH_A_LEADER = 12;
/** And this many are named whatever it takes. */
const NEVER_LEFT_OUT = 5;
const LEADER_LENGTHS = [10, 18, 27, 37, 48];
/** How hard a spot is looked for, with the lengths of leader that are tried. */
const LEADERS = {
  beside: [],
  leader: LEADER_LENGTHS,
  anywhere: [...LEADER_LENGTHS, 60, 74, 90],
};
/** A shape this wide keeps its colour in sight around its own name. */
const ROOMY_SHAPE_DP = 30;

/** Far out, more names would hide the colours. */
function mostNames({viewport, frame}: LabelState): number {
  const {width, height} = visiblePart(viewport);
  const roomEach = Math.max(5000, frame.metresPerDp * 300);
  return Math.max(FEWEST_NAMES, (width * height) / roomEach);
}

/** The part of an area that no other name may cover. It is the same at every level, so names hold still. */
export function markOf(area: Area, state: LabelState): AreaMark {
  const {frame, dottedIds, unusualIds} = state;
  const across = Math.sqrt(area.areaM2) / frame.metresPerDp;
  const dot = unusualIds.has(area.id)
    ? 2 * ringRadius(frame.metresPerDp) + 4
    : dottedIds.has(area.id) &&
      2 * DOT_RADII.normal * dotScale(frame.metresPerDp);
  const roomy = !dot && across >= ROOMY_SHAPE_DP;
  const side = dot || (roomy ? 4 : across * 0.6);
  return {...squareAt(onScreen(area.centroid, frame), side), area, roomy};
}

function spotsFor(mark: AreaMark, text: LabelText, leaders: number[]): Spot[] {
  const around = (further: number, leader = false) =>
    spotsAround(mark, text, mark.width / 2 + 1 + further, {leader});
  return [
    ...(mark.roomy ? [spotOn(mark, text), ...around(2)] : around(0)),
    ...leaders.flatMap(length => around(length, true)),
  ];
}

/** A name that lies on another area would be read as that area's. */
export function liesOnAnother(spot: Spot, state: LabelState, own?: Area) {
  const shapeAt = (x: number) =>
    areasContaining(state.areas, pointAt(state.frame, x, spot.y))[0];
  if (own && shapeAt(spot.x) === own) return false;
  return [0, -0.3, 0.3].some(part => {
    const under = shapeAt(spot.x + part * spot.width);
    if (!under || under === own || state.dottedIds.has(under.id)) return false;
    // Beside an area that is inside another, there is no other ground.
    return !own || areasContaining([under], own.centroid).length === 0;
  });
}

/** By priority: the selected area, unusual crowds, stars, then the best known. */
export function placeAreaNames(
  board: Board,
  inSight: readonly AreaMark[],
  marks: readonly Mark[],
  state: LabelState,
) {
  const {intl, textScale, selected, unusualIds, starredIds} = state;
  const urgency = ({area: {id}}: AreaMark) =>
    id === selected?.id
      ? 3
      : unusualIds.has(id)
        ? 2
        : Number(starredIds.has(id));

  function place(mark: AreaMark, effort: keyof typeof LEADERS) {
    const {area} = mark;
    const kind = area === selected ? 'selected' : 'area';
    const text = labelText(kind, shortNameOf(intl, area), textScale);
    const label = {...text, key: area.id, areaId: area.id};
    const leaders = LEADERS[effort];
    const spots = spotsFor(mark, text, leaders);
    const reach = text.width + mark.width + Math.max(0, ...leaders);
    const others = marks.filter(
      other =>
        other !== mark && collides(other, [squareAt(mark, 2 * reach)], 0),
    );
    if (effort !== 'anywhere')
      return board.place(
        label,
        spots,
        others,
        spot => !liesOnAnother(spot, state, area),
      );
    // What the user most needs named may cover a dot, where nothing else fits.
    return (
      board.place(label, spots, others) ||
      (urgency(mark) > 1 && board.place(label, spots, []))
    );
  }

  const most = mostNames(state);
  const unnamed = [...inSight]
    .sort((a, b) => urgency(b) - urgency(a) || a.area.fame - b.area.fame)
    .filter((mark, rank) => {
      if (urgency(mark) > 0 || rank < NEVER_LEFT_OUT)
        return !place(mark, 'leader') && !place(mark, 'anywhere');
      if (board.labels.length >= most) return true;
      return !place(mark, rank < WORTH_A_LEADER ? 'leader' : 'beside');
    });
  // Close up, a few names tell where one is, and long leaders would only confuse.
  const effort =
    state.frame.metresPerDp > FAR_METRES_PER_DP ? 'anywhere' : 'leader';
  for (const mark of unnamed) {
    if (board.labels.length < FEWEST_NAMES) place(mark, effort);
  }
}
