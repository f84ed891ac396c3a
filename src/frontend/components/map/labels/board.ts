import {collides, type LabelBox} from '../../../lib/labelFitting';
import type {Viewport} from '../camera';
import type {LabelText, MapLabel, Point, Spot} from './mapLabel';

/** What stands on the map and must stay in sight. */
export type Mark = LabelBox;

const EDGE = 3;
const GAP = 2;
/** Degrees clockwise from the right, the most readable first. */
// prettier-ignore
const BEARINGS = [0, 180, 270, 90, 330, 210, 30, 150, 300, 240, 60, 120];

export const squareAt = ({x, y}: Point, side: number): LabelBox => ({
  x,
  y,
  width: side,
  height: side,
});

export function spotOn({x, y}: Point, {width, height}: LabelText): Spot {
  return {x, y, width, height, align: 'center'};
}

/** All round a point, the most readable first. */
export function spotsAround(
  point: Point,
  {width, height}: LabelText,
  distance: number,
  {leader = false} = {},
): Spot[] {
  return BEARINGS.map(degrees => {
    const radians = (degrees * Math.PI) / 180;
    const [dx, dy] = [Math.cos(radians), Math.sin(radians)];
    // Marks are square, so the way out of one is longer towards its corner.
    const reach =
      distance / (leader ? 1 : Math.max(Math.abs(dx), Math.abs(dy)));
    const end = {x: point.x + dx * reach, y: point.y + dy * reach};
    const beside = Math.abs(dx) > Math.abs(dy);
    return {
      x: end.x + ((beside ? Math.sign(dx) : 1.6 * dx) * width) / 2,
      y: end.y + ((beside ? dy : Math.sign(dy)) * height) / 2,
      width,
      height,
      align: !beside ? 'center' : dx > 0 ? 'left' : 'right',
      leader: leader ? [point, end] : undefined,
    };
  });
}

function stepsAlong({leader}: Spot): LabelBox[] {
  if (!leader) return [];
  const [from, to] = leader;
  return [0.3, 0.5, 0.7, 0.9].map(part =>
    squareAt(
      {x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part},
      3,
    ),
  );
}

/** The uncovered part of the map, filled with labels first come, first served. */
export function createBoard(
  viewport: Viewport,
  controls: readonly LabelBox[],
  user: LabelBox | undefined,
) {
  const {width, height, covered} = viewport;
  const labels: MapLabel[] = [];
  const taken = user ? [...controls, user] : [...controls];

  const isInside = (box: LabelBox) =>
    box.x - box.width / 2 >= covered.left + EDGE &&
    box.x + box.width / 2 <= width - EDGE &&
    box.y - box.height / 2 >= covered.top + EDGE &&
    box.y + box.height / 2 <= height - covered.bottom - EDGE;

  return {
    labels,
    shows: (point: Point) =>
      isInside(squareAt(point, 0)) &&
      !collides(squareAt(point, 0), controls, 0),
    touches: (box: LabelBox) =>
      collides(box, [{x: width / 2, y: height / 2, width, height}], 0),

    /** Takes the first free spot, and tells whether there was one. */
    place(
      label: LabelText & Pick<MapLabel, 'key' | 'areaId'>,
      spots: readonly Spot[],
      marks: readonly Mark[],
      suits: (spot: Spot) => boolean = () => true,
    ): boolean {
      const spot = spots.find(
        each =>
          isInside(each) &&
          !collides(each, taken, GAP) &&
          !collides(each, marks, 0) &&
          !stepsAlong(each).some(step => collides(step, labels, 0)) &&
          suits(each),
      );
      if (!spot) return false;
      labels.push({...label, ...spot});
      taken.push({...spot, height: spot.height + GAP}, ...stepsAlong(spot));
      return true;
    },
  };
}

export type Board = ReturnType<typeof createBoard>;
