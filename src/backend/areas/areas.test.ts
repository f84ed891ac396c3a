import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pointToPolygonDistance} from '@turf/point-to-polygon-distance';
import fc from 'fast-check';
import JSZip from 'jszip';
import {describe, expect, test} from 'vitest';
import {boundsOf, distanceKm, shapeContains} from '../../core/geometry';
import {readSettings} from '../settings';
import {
  squareAreas,
  squareAround,
  writeBoundaryZip,
} from '../testing/boundaryZip';
import {tempDir} from '../testing/perTest';
import {hasSharedData, sharedPath, sharedText} from '../testing/sharedData';
import {withCentroids} from './centroids';
import {AREA_FACTS} from './facts';
import {loadAreas} from './loadAreas';

const load = async AREAS_FILE => [
  ...(await loadAreas(readSettings({AREAS_FILE}))).values(),
];
const holdsItsCentroid = area => shapeContains(area.polygon, area.centroid);
const coveredIn = areas =>
  areas
    .filter(({areaM2, centroid}) =>
      areas.some(
        other =>
          other.areaM2 < areaM2 && shapeContains(other.polygon, centroid),
      ),
    )
    .map(({id}) => id);

function expectRoomForEachDot(areas) {
  for (const {id, centroid, polygon} of areas) {
    const {lng, lat} = centroid;
    const toEdge = pointToPolygonDistance([lng, lat], polygon, {
      units: 'meters',
    });
    expect(-toEdge, id).toBeGreaterThan(25);
    const toOtherDots = areas
      .filter(other => other.id !== id)
      .map(other => distanceKm(centroid, other.centroid));
    expect(Math.min(...toOtherDots), id).toBeGreaterThan(0.2);
  }
}

test('without a file, each area is an oval of its true size', async () => {
  const areas = await load(undefined);
  expect(areas).toHaveLength(AREA_FACTS.size);
  expect(areas.every(holdsItsCentroid)).toBe(true);
  for (const {id, areaM2} of areas) {
    expect(areaM2 / AREA_FACTS.get(id).areaM2).toBeCloseTo(1, 1);
  }
});

test("no oval's dot is covered, near an edge or near another dot", async () => {
  const areas = await load(undefined);
  expect(coveredIn(areas)).toEqual([]);
  expectRoomForEachDot(areas);
});

test('however shapes overlap, each dot is inside its own', () => {
  const within = (min, max) => fc.double({min, max, noNaN: true});
  const square = fc.tuple(
    within(37.5, 37.51),
    within(127, 127.01),
    within(0.0001, 0.01),
  );
  fc.assert(
    fc.property(fc.array(square, {maxLength: 5}), squares => {
      const boundaries = squares.map(each => ({
        shape: {type: 'Polygon', coordinates: [squareAround(...each)]},
      }));
      for (const {shape, centroid} of withCentroids(boundaries)) {
        expect(shapeContains(shape, centroid)).toBe(true);
      }
    }),
    {numRuns: 40},
  );
});

test('every area has short names of its own, a kind and a rank', async () => {
  const areas = await load(undefined);
  for (const field of ['shortName', 'shortNameKo', 'fame']) {
    expect(new Set(areas.map(area => area[field])).size).toBe(areas.length);
  }
  for (const {shortName, shortNameKo, category, fame} of areas) {
    expect(shortName).toMatch(/^[ -~]{3,21}$/);
    expect(shortNameKo.length).toBeLessThanOrEqual(10);
    expect(category).not.toBeNull();
    expect(fame).toBeLessThanOrEqual(areas.length);
  }
  expect(areas.find(({id}) => id === 'POI008')).toMatchObject({
    name: 'Gyeongbokgung Palace',
    shortName: 'Gyeongbokgung',
    category: 'palace',
    gate: {closedWeekdays: [2]},
  });
});

test('an area that the table lacks goes by its Korean name and the nearest district', async () => {
  const rings = [squareAround(37.5, 127.06), squareAround(37.5, 127.07, 0.004)];
  const path = await writeBoundaryZip(await tempDir(), [
    {id: 'POI900', nameKo: '새 장소', rings},
  ]);
  const [area, ...others] = await load(path);
  expect(others).toEqual([]);
  expect(area).toMatchObject({
    name: '새 장소',
    district: 'Gangnam-gu',
    polygon: {type: 'MultiPolygon'},
  });
  expect(holdsItsCentroid(area)).toBe(true);
});

test('a wrong or damaged file is refused with its cause', async () => {
  const folder = await tempDir();
  const file = async bytes => {
    await writeFile(join(folder, 'areas.zip'), bytes);
    return join(folder, 'areas.zip');
  };
  const [first] = squareAreas(1);
  const whole = await readFile(await writeBoundaryZip(folder, squareAreas(9)));
  const cases = [
    [() => join(folder, 'absent.zip'), /no such file/],
    [
      () => file('{"type": "FeatureCollection"}'),
      /not a zip, or it is damaged/,
    ],
    [() => file(''), /not a zip, or it is damaged/],
    [
      () => file(whole.subarray(0, whole.length / 2)),
      /not a zip, or it is damaged/,
    ],
    [
      async () =>
        file(
          await new JSZip()
            .file('notes.txt', '')
            .generateAsync({type: 'nodebuffer'}),
        ),
      /one shapefile/,
    ],
    [() => file(Buffer.from(whole).fill(7, 400, 403)), /damaged/],
    [() => writeBoundaryZip(folder, []), /no areas/],
    [
      () => writeBoundaryZip(folder, [first], ['SIG_CD', 'SIG_NM']),
      /no usable AREA_CD/,
    ],
    [() => writeBoundaryZip(folder, [first, first]), /POI001 twice/],
    [
      () =>
        writeBoundaryZip(folder, [
          {...first, rings: [squareAround(1950000, 950000)]},
        ]),
      /near Seoul/,
    ],
  ];
  for (const [make, cause] of cases) {
    await expect(load(await make())).rejects.toThrow(cause);
  }
});

describe.skipIf(!hasSharedData)("the city's files (need ../shared)", () => {
  test('the 121 edition gives the official shapes and sizes', async () => {
    const areas = await load(sharedPath('seoul/areas-121.zip'));
    const {features} = JSON.parse(sharedText('seoul/areas-121.geojson'));
    expect(areas.map(area => area.id)).toEqual(
      features.map(at => at.properties.code),
    );
    expect(areas.every(holdsItsCentroid)).toBe(true);
    areas.forEach((area, index) => {
      expect(area.polygon.type).toBe('Polygon');
      expect(area.areaM2 / features[index].properties.areaM2).toBeCloseTo(1, 1);
    });
    expect(
      areas.find(area => area.id === 'POI096').polygon.coordinates,
    ).toHaveLength(2);
    expect(areas.find(area => area.id === 'POI100').district).toBe(
      'Gwacheon-si',
    );
  });

  test.each(['areas-121.zip', 'areas-120.zip'])(
    "in %s only Jamsil's dot is covered, as all of Jamsil is, and not by Olympic Park",
    async file => {
      const areas = await load(sharedPath(`seoul/${file}`));
      const byId = id => areas.find(area => area.id === id);
      expect(coveredIn(areas)).toEqual(['POI005']);
      expect(
        shapeContains(byId('POI127').polygon, byId('POI005').centroid),
      ).toBe(false);
      expectRoomForEachDot(areas);
    },
  );

  test('an oval covers 85% of the median official shape', async () => {
    const ovals = await load(undefined);
    const official = await load(sharedPath('seoul/areas-121.zip'));
    const steps = Array.from({length: 40}, (_, step) => (step + 0.5) / 40);
    const shares = official.map(({polygon}, index) => {
      const {south, north, west, east} = boundsOf(polygon);
      const inside = steps
        .flatMap(y =>
          steps.map(x => ({
            lat: south + y * (north - south),
            lng: west + x * (east - west),
          })),
        )
        .filter(point => shapeContains(polygon, point));
      const covered = inside.filter(point =>
        shapeContains(ovals[index].polygon, point),
      );
      return covered.length / inside.length;
    });
    shares.sort((a, b) => a - b);
    expect(shares[Math.floor(shares.length / 2)]).toBeCloseTo(0.85, 2);
  });

  test('the 120 edition decides which areas exist', async () => {
    const areas = await load(sharedPath('seoul/areas-120.zip'));
    expect(areas).toHaveLength(120);
    expect(areas.every(holdsItsCentroid)).toBe(true);
    expect(areas.find(area => area.id === 'POI099')).toMatchObject({
      name: '서울광장',
      district: 'Jung-gu',
    });
    expect(areas.map(area => area.id)).not.toContain('POI131');
  });
});
