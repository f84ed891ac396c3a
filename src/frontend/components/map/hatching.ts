import {partsOf, type Ring, type Shape} from '../../../core/geometry';
import {fromWorld, toWorld} from './camera';

const LINES_ACROSS = 9;

/** Diagonal lines clipped to a shape, since Google's map has no pattern fill. */
export function hatchLines(shape: Shape): Ring[] {
  // Along each line x + y is constant.
  const rings = partsOf(shape)
    .flat()
    .map(ring =>
      ring
        .map(([lng, lat]) => toWorld({lat, lng}))
        .map(({x, y}) => ({x, sum: x + y})),
    );
  const sums = rings.flat().map(({sum}) => sum);
  const first = Math.min(...sums);
  const spacing = (Math.max(...sums) - first) / LINES_ACROSS;

  const lines: Ring[] = [];
  for (let index = 0; index < LINES_ACROSS; index++) {
    const sum = first + (index + 0.5) * spacing;
    const crossings = rings
      .flatMap(ring =>
        ring.flatMap((to, at) => {
          const from = ring[at - 1];
          if (!from || from.sum < sum === to.sum < sum) return [];
          return (
            from.x + ((to.x - from.x) * (sum - from.sum)) / (to.sum - from.sum)
          );
        }),
      )
      .sort((a, b) => a - b)
      .map(x => fromWorld({x, y: sum - x}));
    for (let at = 0; at < crossings.length; at += 2) {
      lines.push(crossings.slice(at, at + 2).map(({lng, lat}) => [lng, lat]));
    }
  }
  return lines;
}
