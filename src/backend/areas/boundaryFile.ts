import {readFile} from 'node:fs/promises';
import JSZip from 'jszip';
import {combine, parseDbf, parseShp} from 'shpjs';
import * as v from 'valibot';
import {
  boundsOf,
  partsOf,
  withinBounds,
  type Ring,
  type Shape,
} from '../../core/geometry';
import {NeighborhoodSchema} from '../../core/wire/areas';
import {OperatorError, reasonOf} from '../errors';
import {AREA_CODE} from './areaCode';
import {roundDegrees} from '../../core/flatMetres';

export const WHERE_TO_GET_BOUNDARIES =
  'Download the zip of area boundaries (서울시 주요 장소 영역) from dataset OA-21778 at https://data.seoul.go.kr and set AREAS_FILE to it, still zipped.';

const AROUND_SEOUL = {south: 37, north: 38, west: 126.4, east: 127.6};

const FeatureSchema = v.object({
  properties: v.object({
    AREA_CD: v.pipe(v.string(), v.regex(AREA_CODE)),
    AREA_NM: v.pipe(v.string(), v.nonEmpty()),
  }),
  geometry: NeighborhoodSchema.entries.polygon,
});

export type Boundary = {id: string; nameKo: string; shape: Shape};

function roundShape(shape: Shape): Shape {
  const roundRings = (rings: Ring[]): Ring[] =>
    rings.map(ring =>
      ring.map(([lng, lat]) => [roundDegrees(lng), roundDegrees(lat)]),
    );
  return shape.type === 'Polygon'
    ? {type: shape.type, coordinates: roundRings(shape.coordinates)}
    : {type: shape.type, coordinates: shape.coordinates.map(roundRings)};
}

function boundaryOf(feature: unknown, index: number): Boundary {
  const result = v.safeParse(FeatureSchema, feature);
  if (!result.success) {
    const field = result.issues[0].path?.[1]?.key;
    throw new Error(
      `record ${index + 1} has no usable ${field === 'AREA_CD' || field === 'AREA_NM' ? field : 'polygon'}`,
    );
  }
  const {properties, geometry: shape} = result.output;
  const id = properties.AREA_CD;
  const rings = partsOf(shape).flat();
  if (rings.length === 0 || rings.some(ring => ring.length < 4)) {
    throw new Error(`the outline of ${id} is incomplete`);
  }
  const {south, west, north, east} = boundsOf(shape);
  if (
    !withinBounds({lat: south, lng: west}, AROUND_SEOUL) ||
    !withinBounds({lat: north, lng: east}, AROUND_SEOUL)
  ) {
    throw new Error(`${id} does not lie in or near Seoul`);
  }
  return {id, nameKo: properties.AREA_NM, shape: roundShape(shape)};
}

/** Not shpjs's own unzipping, which checks no checksum and never returns from a cut-off file. */
async function featuresIn(bytes: Buffer) {
  const zip = await JSZip.loadAsync(bytes, {checkCRC32: true}).catch(() => {
    throw new Error('it is not a zip, or it is damaged');
  });
  const partsNamed = (extension: string) =>
    zip.file(new RegExp(`^(?!__MACOSX/).*\\.${extension}$`, 'i'));
  if (partsNamed('shp').length !== 1 || partsNamed('dbf').length !== 1) {
    throw new Error('it does not hold one shapefile, with its .shp and .dbf');
  }
  const [shp, dbf, prj, cpg] = await Promise.all(
    ['shp', 'dbf', 'prj', 'cpg'].map(async name =>
      partsNamed(name)[0]?.async('nodebuffer'),
    ),
  );
  const shapes = parseShp(shp!, prj);
  const records = parseDbf(dbf!, cpg ?? Buffer.from('UTF-8'));
  if (shapes.length !== records.length) {
    throw new Error('its outlines and its names differ in number');
  }
  return combine([shapes, records]).features;
}

async function boundariesIn(zip: Buffer): Promise<Boundary[]> {
  const boundaries = (await featuresIn(zip)).map(boundaryOf);
  if (boundaries.length === 0) throw new Error('it holds no areas');
  const repeated = boundaries.find(
    ({id}, index) => boundaries.findIndex(other => other.id === id) < index,
  );
  if (repeated) throw new Error(`it lists ${repeated.id} twice`);
  return boundaries;
}

export async function readBoundaryFile(path: string): Promise<Boundary[]> {
  try {
    return await boundariesIn(await readFile(path));
  } catch (error) {
    throw new OperatorError(
      `Cannot use AREAS_FILE ${path}: ${reasonOf(error)}. ${WHERE_TO_GET_BOUNDARIES}`,
    );
  }
}
