import {
  METRES_PER_LAT,
  METRES_PER_LNG,
  type Position,
  type Ring,
  type Shape,
} from './geometry';

const WIDEST_METRES = 45;
/** In and out again. */
const SHORTEST_METRES = 1500;
const STRIDE_METRES = 30;

/** `along` is the distance walked from the ring's start. */
type Corner = {index: number; x: number; y: number; along: number};

const metresBetween = (a: Corner, b: Corner) =>
  Math.hypot(a.x - b.x, a.y - b.y);

/** A corner every stride or so, which keeps the search quick. */
function walk(positions: Position[]): Corner[] {
  const corners: Corner[] = [];
  positions.forEach((position, index) => {
    const x = position[0] * METRES_PER_LNG;
    const y = position[1] * METRES_PER_LAT;
    const last = corners[corners.length - 1];
    const step = last ? Math.hypot(x - last.x, y - last.y) : 0;
    if (!last || step >= STRIDE_METRES)
      corners.push({index, x, y, along: (last?.along ?? 0) + step});
  });
  return corners;
}

/** Its sign tells which way the corners turn. */
function signedArea(corners: Corner[]): number {
  return corners.reduce((sum, {x, y}, at) => {
    const next = corners[(at + 1) % corners.length]!;
    return sum + ((x - next.x) * (y + next.y)) / 2;
  }, 0);
}

function withoutLongestSliver(ring: Ring): Ring {
  // Twice round, since a sliver can span the ring's start.
  const count = ring.length - 1;
  const positions = [...ring.slice(0, -1), ...ring];
  const corners = walk(positions);
  const once = corners.filter(({index}) => index < count);
  const halfway = (corners.at(-1)?.along ?? 0) / 4;
  const turn = Math.sign(signedArea(once));

  let longest = SHORTEST_METRES;
  let mended = ring;
  once.forEach((from, start) => {
    for (let end = start; end < corners.length; end++) {
      const to = corners[end]!;
      const length = to.along - from.along;
      if (length > halfway) break;
      if (length <= longest || metresBetween(from, to) > WIDEST_METRES)
        continue;
      const leftOut = -turn * signedArea(corners.slice(start, end + 1));
      if (leftOut <= 0 || leftOut > (length / 2) * WIDEST_METRES) continue;
      longest = length;
      mended = [
        ...positions.slice(to.index, from.index + count + 1),
        positions[to.index]!,
      ];
    }
  });
  return mended === ring ? ring : withoutLongestSliver(mended);
}

/** The city leaves some main roads out of an area, which on a map looks like a crack. */
export function withoutSlivers(shape: Shape): Shape {
  const mend = (rings: Ring[]) =>
    rings.map((ring, index) => (index ? ring : withoutLongestSliver(ring)));
  return shape.type === 'Polygon'
    ? {...shape, coordinates: mend(shape.coordinates)}
    : {...shape, coordinates: shape.coordinates.map(mend)};
}
