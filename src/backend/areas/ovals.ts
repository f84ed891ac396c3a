import type {Boundary} from './boundaryFile';
import type {AreaFact} from './facts';
import {toMetres, toPosition} from '../../core/flatMetres';

const CORNERS = 40;

/** What stands in for an area's outline when there is no boundary file. */
export function ovalOf(fact: AreaFact): Boundary {
  const {id, nameKo, point, areaM2, lengthM, bearing} = fact;
  const widthM = (4 * areaM2) / (Math.PI * lengthM);
  const [x, y] = toMetres([point.lng, point.lat]);
  const east = Math.sin((bearing * Math.PI) / 180);
  const north = Math.cos((bearing * Math.PI) / 180);
  const ring = Array.from({length: CORNERS + 1}, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    const ahead = (Math.cos(angle) * lengthM) / 2;
    const left = (Math.sin(angle) * widthM) / 2;
    return toPosition([
      x + ahead * east - left * north,
      y + ahead * north + left * east,
    ]);
  });
  return {id, nameKo, shape: {type: 'Polygon', coordinates: [ring]}};
}
