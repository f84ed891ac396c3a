import {partsOf, type Ring, type Shape} from '../../../../core/geometry';
import {toWorld} from '../camera';

export function linePath(line: Ring): string {
  const points = line.map(([lng, lat]) => {
    const {x, y} = toWorld({lat, lng});
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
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
      corner: `${corner.x} ${corner.y}`,
      halfway: `${(corner.x + next.x) / 2} ${(corner.y + next.y) / 2}`,
    };
  });
  return `M${curves.at(-1)?.halfway}${curves.map(({corner, halfway}) => `Q${corner} ${halfway}`).join('')}Z`;
}
