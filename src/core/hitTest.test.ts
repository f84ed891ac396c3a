import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {loadAreas} from '../backend/areas/loadAreas';
import {readSettings} from '../backend/settings';
import {hasSharedData, sharedPath} from '../backend/testing/sharedData';
import {frameFor, pointAt} from '../frontend/components/map/frame';
import {areasTapped, buildScene} from '../frontend/components/map/scene';
import {toAreas} from '../frontend/lib/area';
import {collides} from '../frontend/lib/labelFitting';
import {CITY_HALL, shapeContains} from './geometry';

const PHONE = {
  width: 390,
  height: 640,
  covered: {top: 60, bottom: 110, left: 0},
};
const ZOOMS = [86, 36, 15, 6];
const NO_IDS = new Set();

const load = async AREAS_FILE => [
  ...(await loadAreas(readSettings({AREAS_FILE}))).values(),
];

function sceneOf(areas, center, metresPerDp, {selected = null, ...labelling}) {
  return buildScene({
    frame: frameFor({center, metresPerDp}, PHONE),
    areas,
    selected,
    dark: false,
    labelling: {
      intl: {locale: 'en'},
      textScale: 1,
      viewport: PHONE,
      controls: [],
      unusualIds: NO_IDS,
      starredIds: NO_IDS,
      ...labelling,
    },
  });
}

const opened = (scene, point) =>
  areasTapped(scene, point, scene.frame.metresPerDp)[0]?.id;

for (const [shapes, file] of [
  ['ovals', undefined],
  ['the official shapes', sharedPath('seoul/areas-121.zip')],
]) {
  describe.skipIf(file && !hasSharedData)(`on ${shapes}`, () => {
    test.each(['en', 'ko'])(
      'a tap on every area’s dot, and on its name in %s, opens that area',
      async locale => {
        const areas = toAreas(await load(file));
        const named = new Set();
        for (const metresPerDp of ZOOMS) {
          for (const area of areas) {
            const scene = sceneOf(areas, area.centroid, metresPerDp, {
              intl: {locale},
            });
            expect(opened(scene, area.centroid)).toBe(area.id);
            for (const {areaId, x, y, width} of scene.labels) {
              if (!areaId) continue;
              named.add(areaId);
              for (const part of [-0.45, 0, 0.45]) {
                const point = pointAt(scene.frame, x + part * width, y);
                expect(opened(scene, point)).toBe(areaId);
              }
            }
          }
        }
        expect(named.size).toBe(areas.length);
      },
    );

    test('wherever the map rests, names keep clear, and the selected area has one', async () => {
      const areas = toAreas(await load(file));
      const control = {x: 350, y: 470, width: 48, height: 104};
      fc.assert(
        fc.property(
          fc.constantFrom(...areas),
          fc.integer({min: 2, max: 220}),
          fc.constantFrom(1, 2),
          (selected, metresPerDp, textScale) => {
            const {labels} = sceneOf(areas, selected.centroid, metresPerDp, {
              selected,
              textScale,
              controls: [control],
            });
            expect(labels[0].areaId).toBe(selected.id);
            labels.forEach((label, index) => {
              const others = [control, ...labels.slice(index + 1)];
              expect(collides(label, others, 0)).toBe(false);
              expect(label.y - label.height / 2).toBeGreaterThan(60);
              expect(label.y + label.height / 2).toBeLessThan(640 - 110);
            });
          },
        ),
      );
    });

    test('the whole city names the selected area, unusual crowds and stars, then the best known', async () => {
      const areas = toAreas(await load(file));
      const idsIn = scene => scene.labels.flatMap(label => label.areaId ?? []);
      const [starred, unusual, selected] = areas.toSorted(
        (a, b) => b.fame - a.fame,
      );
      const scene = sceneOf(areas, CITY_HALL, 86, {
        selected,
        unusualIds: new Set([unusual.id]),
        starredIds: new Set([starred.id]),
      });
      expect(idsIn(scene).slice(0, 3)).toEqual([
        selected.id,
        unusual.id,
        starred.id,
      ]);

      const bestKnown = areas.filter(area => area.fame <= 4).map(({id}) => id);
      expect(idsIn(sceneOf(areas, CITY_HALL, 86, {}))).toEqual(
        expect.arrayContaining(bestKnown),
      );
    });
  });
}

test.skipIf(!hasSharedData)(
  'the road left out of Hongdae is filled in, and no other shape changes',
  async () => {
    const official = await load(sharedPath('seoul/areas-121.zip'));
    const before = id => official.find(area => area.id === id).polygon;
    const changed = toAreas(official).filter(
      ({id, polygon}) => JSON.stringify(polygon) !== JSON.stringify(before(id)),
    );
    expect(changed.map(area => area.id)).toEqual(['POI007']);

    const onTheRoad = {lat: 37.55 + 435 / 110_990, lng: 126.92};
    expect(shapeContains(before('POI007'), onTheRoad)).toBe(false);
    expect(shapeContains(changed[0].polygon, onTheRoad)).toBe(true);
  },
);
