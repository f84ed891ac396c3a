import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import JSZip from 'jszip';
import type {Ring} from '../../core/geometry';
import {AREA_FACTS} from '../areas/facts';

export type TestArea = {id: string; nameKo: string; rings: Ring[]};

const FIELD_BYTES = 80;

/** Clockwise, as a shapefile's outer rings are. */
export function squareAround(lat: number, lng: number, half = 0.002): Ring {
  const [west, east, south, north] = [
    lng - half,
    lng + half,
    lat - half,
    lat + half,
  ];
  // prettier-ignore
  return [[west, south], [west, north], [east, north], [east, south], [west, south]];
}

export function squareAreas(count: number): TestArea[] {
  return [...AREA_FACTS.values()]
    .slice(0, count)
    .map(({id, nameKo, point}) => ({
      id,
      nameKo,
      rings: [squareAround(point.lat, point.lng)],
    }));
}

const bytesOf = (array: Int32Array | Float64Array) => Buffer.from(array.buffer);
const ints = (...values: number[]) => bytesOf(new Int32Array(values));
const doubles = (values: number[]) => bytesOf(new Float64Array(values));

function shpOf(areas: TestArea[]) {
  const POLYGON = 5;
  const records = areas.flatMap(({rings}, index) => {
    const starts = rings.map((_, at) => rings.slice(0, at).flat().length);
    const content = Buffer.concat([
      ints(POLYGON),
      doubles([0, 0, 0, 0]),
      ints(rings.length, rings.flat().length, ...starts),
      doubles(rings.flat(2)),
    ]);
    return [ints(index + 1, content.length / 2).swap32(), content];
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  ints(1000, POLYGON).copy(file, 28);
  return file;
}

function dbfOf(areas: TestArea[], columns: string[]) {
  const padded = (text: string, size: number, fill: number) => {
    const field = Buffer.alloc(size, fill);
    field.write(text);
    return field;
  };
  const header = Buffer.alloc(32);
  header[0] = 3;
  header.writeUInt32LE(areas.length, 4);
  header.writeUInt16LE(33 + 32 * columns.length, 8);
  header.writeUInt16LE(1 + FIELD_BYTES * columns.length, 10);
  return Buffer.concat([
    header,
    ...columns.map(name =>
      padded(name, 32, 0).fill('C', 11, 12).fill(FIELD_BYTES, 16, 17),
    ),
    Buffer.from('\r'),
    ...areas.flatMap(({id, nameKo}) => [
      Buffer.from(' '),
      padded(id, FIELD_BYTES, 32),
      padded(nameKo, FIELD_BYTES, 32),
    ]),
  ]);
}

/** A boundary file in the city's form, and its path. */
export async function writeBoundaryZip(
  folder: string,
  areas: TestArea[],
  columns = ['AREA_CD', 'AREA_NM'],
) {
  const path = join(folder, `${crypto.randomUUID()}.zip`);
  const zip = new JSZip()
    .file('영역/영역.shp', shpOf(areas))
    .file('영역/영역.dbf', dbfOf(areas, columns))
    .file('영역/영역.cpg', 'UTF-8');
  await writeFile(path, await zip.generateAsync({type: 'nodebuffer'}));
  return path;
}
