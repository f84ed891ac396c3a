import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {depthIn, outlineOf, toMetres} from '../../core/flatMetres';
import {areaIndexOf, otherNamesOf} from '../../core/placeSearch/areaIndex';
import {initialsOf} from '../../core/placeSearch/keys';
import {KIND_WORDS} from '../../core/placeSearch/kindWords';
import {OTHER_NAME_FACTS} from '../../core/placeSearch/otherNameFacts';
import {searchPlaces} from '../../core/placeSearch/searchPlaces';
import {STATIONS} from '../../core/subway';
import {keystrokesOf} from '../../core/testing/keystrokes';
import {loadAreas} from '../areas/loadAreas';
import {readSettings} from '../settings';
import {hasSharedData, sharedPath, sharedRows} from '../testing/sharedData';
import {createPlaceSearch} from './placeSearch';

const areasById = await loadAreas(readSettings({}));
const areas = [...areasById.values()];
const index = areaIndexOf(areas);
const search = query => searchPlaces([index], query);
const namesFor = query => search(query).map(({place}) => place.shortName);

describe('the first result', () => {
  // prettier-ignore
  test.each(Object.entries({
    'Hongik Univ. Station': ['Hongdae Station', '홍대 입구역'],
    'Gwangjang Market': ['Gwangjang Market', 'market gwangjang', '광장시장', 'Kwangjang'],
    'Yeouido Hangang': ['Yeouido park', 'hangang park yeouido', '여의도 한강'],
    Sinchon: ['신촌역', 'Shinchon', '2호선 신촌', 'Ewha'],
    Hongdae: ['홍대앞', 'ㅎㄷ', 'hong', 'Hongdea', '홍데', '홍대클럽', 'Hongdae tonight', 'Ｈｏｎｇｄａｅ'],
    Seongsu: ['성수동', 'Sungsu', 'Seongsu-dong cafe', 'Café'],
    'Gangnam MICE zone': ['COEX', '코엑스', 'ㅋㅇㅅ', 'gangnam coex'],
    Namsan: ['N Seoul Tower', '남산타워', 'park'],
    'Lotte Tower': ['Lotte World', '석촌호수 근처'],
    'Myeong-dong': ['을지로', 'Myongdong', 'myung dong', 'shopping', '명동 떡볶이', '명동'.normalize('NFD')],
    'Gangnam Station': ['Kangnam', 'ㄱㄴㅇ', '강ㄴㅇ', '강남역 2번 출구', 'gangnam station exit 11', '강남구'],
    Itaewon: ['Itaewon', '잍', '이탱', '이태우', 'Eetaewon'],
    Gyeongbokgung: ['고궁', '경복궁역', 'Kyongbokkung', 'Gyeongbok Palace', '걍복궁'],
    Jongno: ['Chongro'],
    Seolleung: ['sunreung'],
  }).flatMap(([name, queries]) => queries.map(query => [query, name])))('for %s is %s', (query, name) => {
    expect(namesFor(query)[0]).toBe(name);
  });
});

test.each([
  '',
  ' ',
  '...',
  '·',
  '(',
  '+~^$',
  '\u200b',
  'zzz',
  'zzz h',
  '없는 ㅇ',
  '부산',
  'Busan',
  '경주 불국사',
  '해운대 공원',
])('%j finds no area', query => expect(search(query)).toEqual([]));

test('every area comes first by each of its names, and is among the results of its initials', () => {
  for (const {name, nameKo, shortName, shortNameKo} of areas) {
    for (const query of [name, nameKo, shortName, shortNameKo]) {
      expect(namesFor(query)[0], query).toBe(shortName);
    }
    if (initialsOf(shortNameKo))
      expect(namesFor(initialsOf(shortNameKo))).toContain(shortName);
  }
});

test('no area drops out of the results while its name is typed', () => {
  for (const {shortName, shortNameKo} of areas) {
    for (const typed of [shortName, shortNameKo].flatMap(keystrokesOf)) {
      expect(namesFor(typed), typed).toContain(shortName);
    }
  }
});

test('any one slip in a name of eight letters or more still finds the area', () => {
  const slips = [
    (name, at) => name.slice(0, at) + name.slice(at + 1),
    (name, at) => `${name.slice(0, at)}x${name.slice(at)}`,
    (name, at) => `${name.slice(0, at)}x${name.slice(at + 1)}`,
    (name, at) =>
      name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
  ];
  const names = areas
    .map(area => area.shortName)
    .filter(name => /^\w{8,}$/.test(name));
  fc.assert(
    fc.property(
      fc.constantFrom(...names),
      fc.constantFrom(...slips),
      fc.nat(),
      (name, slip, at) => {
        expect(namesFor(slip(name, at % (name.length - 1)))).toContain(name);
      },
    ),
    {numRuns: 500},
  );
});

test('a kind lists all of its areas, the best known first', () => {
  for (const [category, words] of Object.entries(KIND_WORDS)) {
    const ofKind = areas.filter(area => area.category === category);
    for (const word of words.slice(0, 2)) {
      expect(namesFor(word), word).toEqual(
        expect.arrayContaining(ofKind.map(area => area.shortName)),
      );
    }
  }
  expect(namesFor('고궁')).toEqual([
    'Gyeongbokgung',
    'Gwanghwamun',
    'Changdeokgung',
  ]);
  expect(namesFor('마포구 공원')).toEqual([
    'World Cup Park',
    'Mangwon Hangang',
    'Nanji Hangang',
  ]);
});

test('every landmark and nickname finds its area, in both languages', () => {
  for (const id of Object.keys(OTHER_NAME_FACTS)) {
    for (const {name, nameKo} of otherNamesOf(id)) {
      for (const query of [name, nameKo]) {
        expect(namesFor(query).slice(0, 3), query).toContain(
          areasById.get(id).shortName,
        );
      }
    }
  }
});

test('a result says by which other name it was found, and only then', () => {
  const foundBy = query => search(query)[0].foundBy;
  expect(foundBy('coex')).toEqual({
    name: 'COEX',
    nameKo: '코엑스',
    relation: 'in',
    km: null,
  });
  expect(foundBy('타임스퀘어')).toMatchObject({
    nameKo: '영등포 타임스퀘어',
    relation: 'alias',
  });
  expect(foundBy('구파발역')).toMatchObject({
    name: 'Gupabal Station',
    relation: 'near',
    km: expect.closeTo(1.8, 0),
  });
  for (const query of ['hongdae', '사당역', 'park', 'Mapo-gu'])
    expect(foundBy(query), query).toBeNull();
});

test('every station leads to the area nearest to it', () => {
  const outlines = areas.map(area => outlineOf(area.polygon));
  for (const {name, nameKo, lat, lng} of STATIONS) {
    const depths = outlines.map(outline =>
      depthIn(outline, toMetres([lng, lat])),
    );
    const nearest = areas[depths.indexOf(Math.max(...depths))].shortName;
    for (const query of [name, nameKo, `${name} Station`, `${nameKo}역`]) {
      expect(namesFor(query), query).toContain(nearest);
    }
  }
});

test('any text is searched without a fault, and lists no area twice', () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', maxLength: 2}),
    fc.constantFrom(' ', '역', 'ㄳ', 'ㅘ', '강남', 'park'),
  );
  fc.assert(
    fc.property(fc.array(unit, {maxLength: 50}), parts => {
      const names = namesFor(parts.join(''));
      expect(new Set(names).size).toBe(names.length);
    }),
  );
});

describe('sites', () => {
  const GYEONGJU = '47130';
  const sites = [
    {id: 'unlocated', name: '경주 불국사', place: null},
    {id: 'located', name: '첨성대', place: {lat: 35.83, lng: 129.22}},
  ];
  const places = createPlaceSearch(areasById, {
    sitesOf: code => (code === GYEONGJU ? sites : []),
  });
  const idsFor = (query, withRough) =>
    places.search(query, withRough).map(({refId}) => refId);

  test('one without a position is listed only on request, and marked', () => {
    expect(idsFor('불국사', false)).toEqual([]);
    expect(places.search('불국사', true)).toMatchObject([
      {refId: 'unlocated', rough: true},
    ]);
  });

  test.each([
    'Cheomseongdae',
    'chomsongdae',
    'ㅊㅅㄷ',
    '첨성데',
    '경주첨성대',
    'gyeongju cheom',
  ])('%s finds a site as it would an area', query =>
    expect(idsFor(query, true)[0]).toBe('located'),
  );

  test('neighborhoods come in the order that the app finds them offline', () => {
    for (const query of ['park', '강남', 'Anguk', 'ㅅ']) {
      expect(idsFor(query, true)).toEqual(
        search(query)
          .slice(0, 30)
          .map(({place}) => place.id),
      );
    }
  });
});

describe.skipIf(!hasSharedData)('the real tables (need ../shared)', () => {
  test("landmarks lie in or near their areas, by the tourism body's positions", async () => {
    const official = await loadAreas(
      readSettings({AREAS_FILE: sharedPath('seoul/areas-121.zip')}),
    );
    const bare = name => name.replace(/^서울 | /g, '').replace(/[([].*/, '');
    const sites = new Map(
      sharedRows('tour/sites.csv')
        .filter(row => row.lat && /^(11|41290)/.test(row.signguCd))
        .map(row => [
          bare(row.tAtsNm),
          toMetres([Number(row.lng), Number(row.lat)]),
        ]),
    );
    const located = [...official.values()].flatMap(({id, polygon}) =>
      otherNamesOf(id)
        .filter(({nameKo}) => sites.has(bare(nameKo)))
        .map(other => ({
          ...other,
          metres: -depthIn(outlineOf(polygon), sites.get(bare(other.nameKo))),
        })),
    );
    expect(located.length).toBeGreaterThan(80);
    expect(
      located.filter(
        ({relation, metres}) => metres > (relation === 'near' ? 1000 : 100),
      ),
    ).toEqual([]);
  });
});
