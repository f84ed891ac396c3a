import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {LEVELS} from '../../core/levels';
import {MINUTE} from '../../core/seoulTime';
import {crowdReply} from '../standIn/seoulProtocol';
import {seoul} from '../testing/client';
import {hasSharedData, sharedText} from '../testing/sharedData';
import {readCrowdReply} from './crowdFeed';
import {ProviderFault} from './request';

const NOW = seoul('2026-11-22 19:00');
const RECORD = {
  AREA_CD: 'POI007',
  AREA_CONGEST_LVL: '붐빔',
  AREA_PPLTN_MIN: '0',
  AREA_PPLTN_MAX: '100',
  PPLTN_TIME: '2026-11-22 18:25',
  REPLACE_YN: 'N',
};
const read = changes =>
  readCrowdReply(
    JSON.stringify({'SeoulRtd.citydata_ppltn': [{...RECORD, ...changes}]}),
    'POI007',
    NOW,
  );
const faultOf = kind => expect.objectContaining({kind});

test.each([
  ['여유', 'quiet'],
  ['보통', 'normal'],
  ['약간 붐빔', 'busy'],
  ['붐빔', 'crowded'],
  ['매우 붐빔', 'crowded'],
])('%s is %s', (AREA_CONGEST_LVL, level) => {
  expect(read({AREA_CONGEST_LVL})).toMatchObject({level, popMin: 0});
});

test.each([
  {REPLACE_YN: 'Y'},
  {AREA_CONGEST_LVL: '', AREA_PPLTN_MIN: null, AREA_PPLTN_MAX: undefined},
])('a record with %j is not a reading', changes => {
  expect(read(changes)).toBeNull();
});

test.each([
  [{AREA_CONGEST_LVL: '조금 붐빔'}, /level "조금 붐빔" is unknown/],
  [{AREA_CONGEST_LVL: 'constructor'}, /level .* is unknown/],
  [{AREA_PPLTN_MIN: ''}, /head counts/],
  [{AREA_PPLTN_MIN: '200'}, /head counts/],
  [{AREA_PPLTN_MAX: null}, /head counts/],
  [{AREA_PPLTN_MAX: '99999999999'}, /head counts/],
  [{PPLTN_TIME: '2026-11-22 19:05'}, /clock may be behind/],
  [{PPLTN_TIME: '2026-02-30 10:00'}, /time "2026-02-30 10:00" cannot be read/],
  [{PPLTN_TIME: '0000-01-01 00:00'}, /cannot be read/],
  [{PPLTN_TIME: undefined}, /cannot be read/],
  [{AREA_CD: undefined}, /names no area/],
])('a record with %j is refused with its cause', (changes, cause) => {
  expect(() => read(changes)).toThrow(cause);
});

test('a time may have seconds', () => {
  expect(read({PPLTN_TIME: '2026-11-22 18:25:30'}).observedAt).toBe(
    seoul('2026-11-22 18:25:30'),
  );
});

test('a reply for another area, and a waiting page, are refusals', () => {
  expect(() => read({AREA_CD: 'POI009'})).toThrow(faultOf('refused'));
  expect(() => readCrowdReply('<html><p>Wait', 'POI007', NOW)).toThrow(
    faultOf('refused'),
  );
});

test("the stand-in's replies read back as what it was given", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LEVELS),
      fc.nat(1e6),
      fc.nat(1e6),
      (level, popMin, age) => {
        const observedAt = NOW - age * MINUTE;
        const sent = {
          neighborhoodId: 'POI007',
          level,
          observedAt,
          popMin,
          popMax: popMin + 500,
        };
        expect(
          readCrowdReply(JSON.stringify(crowdReply(sent)), 'POI007', NOW),
        ).toEqual(sent);
      },
    ),
  );
});

test('any other body is a provider fault', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.json(),
        fc.string(),
        fc.string().map(text => `<${text}`),
      ),
      body => {
        expect(() => readCrowdReply(body, 'POI007', NOW)).toThrow(
          ProviderFault,
        );
      },
    ),
  );
});

describe.skipIf(!hasSharedData)('recorded replies (need ../shared)', () => {
  const readFile = (name, id) =>
    readCrowdReply(sharedText(`seoul/replies/${name}`), id, NOW);

  test.each([
    [
      'ok-POI009-2024-01-31.xml',
      'POI009',
      'quiet',
      6500,
      7000,
      '2024-01-31 22:30',
    ],
    [
      'ok-POI009-2024-02-01-no-RESULT.json',
      'POI009',
      'busy',
      36000,
      38000,
      '2024-02-01 10:55',
    ],
    [
      'ok-POI088-2026-07-11.json',
      'POI088',
      'normal',
      6500,
      7000,
      '2026-07-11 16:25',
    ],
  ])('%s', (name, neighborhoodId, level, popMin, popMax, time) => {
    expect(readFile(name, neighborhoodId)).toEqual({
      neighborhoodId,
      level,
      popMin,
      popMax,
      observedAt: seoul(time),
    });
  });

  test.each([
    ['bad-key-INFO-100-other-service.xml', 'key'],
    ['unknown-area-ERROR-500.rebuilt.json', 'refused'],
  ])('%s', (name, kind) => {
    expect(() => readFile(name, 'POI009')).toThrow(faultOf(kind));
  });
});
