import {partsOf, type Ring, type Shape} from '../../../../core/geometry';
import {toWorld, type WorldPoint} from '../camera';

export const pair = ({x, y}: WorldPoint) => `${Math.round(x)} ${Math.round(y)}`;

export function linePath(line: Ring): string {
  return `M${line.map(([lng, lat]) => pair(toWorld({lat, lng}))).join('L')}`;
}

export function shapePath(shape: Shape): string {
  return partsOf(shape)
    .flat()
    .map(ring => `${linePath(ring)}Z`)
    .join('');
}

/** Rounds a ring's corners, so that a few points make a soft outline. */
export function softRingPath(ring: Ring): string {
  const points = ring.map(([lng, lat]) => toWorld({lat, lng}));
  const curves = points.map((corner, index) => {
    const next = points[(index + 1) % points.length] ?? corner;
    return {
      corner: pair(corner),
      halfway: pair({x: (corner.x + next.x) / 2, y: (corner.y + next.y) / 2}),
    };
  });
  return `M${curves.at(-1)?.halfway}${curves.map(({corner, halfway}) => `Q${corner} ${halfway}`).join('')}Z`;
}

/** A smooth curve through every point, as one piece for each pair of neighbours. */
export function curvesThrough(points: WorldPoint[], closed: boolean) {
  const last = points.length - 1;
  const at = (index: number) =>
    points[index] ??
    points[closed ? (index + last) % last : index < 0 ? 0 : last]!;

  // A handle goes by its own piece's length, so that a short hop beside a long one does not loop.
  function handle(index: number, length: number): WorldPoint {
    const [before, point, after] = [at(index - 1), at(index), at(index + 1)];
    const [into, out] = [
      distance(before, point) || 1,
      distance(point, after) || 1,
    ];
    const along = (axis: 'x' | 'y') =>
      point[axis] +
      (((point[axis] - before[axis]) / into +
        (after[axis] - point[axis]) / out) *
        length) /
        6;
    return {x: along('x'), y: along('y')};
  }

  return points.slice(1).map((to, index) => {
    const from = at(index);
    const length = distance(from, to);
    const handles = [handle(index, length), handle(index + 1, -length)];
    return {
      from,
      to,
      path: `M${pair(from)}C${[...handles, to].map(pair).join(' ')}`,
    };
  });
}

function distance(a: WorldPoint, b: WorldPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
