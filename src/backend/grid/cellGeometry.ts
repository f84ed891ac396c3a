import {booleanIntersects} from '@turf/boolean-intersects';
import {polygon} from '@turf/helpers';
import proj4 from 'proj4';
import {
  partsOf,
  type LatLng,
  type Position,
  type Shape,
} from '../../core/geometry';

const CELL_METRES = 250;
const LETTERS = '가나다라마바사아';
const ORIGIN = {x: 700_000, y: 1_300_000};

/** EPSG:5179, in which a cell's id spells its south-west corner. */
const national = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m',
);

function cellIdAt(x: number, y: number): string {
  const offsets = [x - ORIGIN.x, y - ORIGIN.y];
  return [
    ...offsets.map(metres => LETTERS[Math.floor(metres / 100_000)]),
    ...offsets.map(metres => String((metres % 100_000) / 10).padStart(4, '0')),
  ].join('');
}

function* cornersSpanning(values: number[]) {
  const last = Math.max(...values);
  const first = Math.floor(Math.min(...values) / CELL_METRES) * CELL_METRES;
  for (let corner = first; corner < last; corner += CELL_METRES) yield corner;
}

/** Many areas are smaller than two cells, so touching is enough. */
export function cellsTouching(shape: Shape): {id: string; center: LatLng}[] {
  const parts = partsOf(shape).map(rings =>
    rings.map(ring => ring.map(at => national.forward<Position>([...at]))),
  );
  const outline = {type: 'MultiPolygon' as const, coordinates: parts};
  const positions = parts.flat(2);

  const cells = [];
  for (const south of cornersSpanning(positions.map(([, y]) => y))) {
    for (const west of cornersSpanning(positions.map(([x]) => x))) {
      const [east, north] = [west + CELL_METRES, south + CELL_METRES];
      // prettier-ignore
      const square = polygon([[[west, south], [east, south], [east, north], [west, north], [west, south]]]);
      if (!booleanIntersects(square, outline)) continue;
      const [lng, lat] = national.inverse<Position>([
        (west + east) / 2,
        (south + north) / 2,
      ]);
      cells.push({
        id: cellIdAt(west, south),
        center: {lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6))},
      });
    }
  }
  return cells;
}
