import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test, vi} from 'vitest';
import {inSeoul, MINUTE} from '../../core/seoulTime';
import {LEVELS_BY_CITY_WORD} from '../providers/fields';
import {seoul} from '../testing/client';
import {tempDir} from '../testing/perTest';
import {readHistoryFile} from './readHistoryFile';
import {parseTimeCell} from './timeCell';

const HEADER = 'area_code,observed_at,level,pop_min,pop_max\n';
const ROWS = `POI001,2026-06-04T08:20:00+09:00,약간 붐빔,10000,12000
POI002,2026-06-04T20:20:00+09:00,여유,0,100
`;
const CLEAN = HEADER + ROWS;
const READINGS = [
  {
    neighborhoodId: 'POI001',
    observedAt: seoul('2026-06-04 08:20'),
    level: 'busy',
    popMin: 10_000,
    popMax: 12_000,
  },
  {
    neighborhoodId: 'POI002',
    observedAt: seoul('2026-06-04 20:20'),
    level: 'quiet',
    popMin: 0,
    popMax: 100,
  },
];

async function read(content, rules = {}) {
  const path = join(await tempDir(), 'history.csv');
  await writeFile(path, content);
  const rows = [];
  for await (const batch of readHistoryFile(path, rules)) rows.push(...batch);
  return rows;
}

test.each([
  ['as it is', CLEAN],
  ['gzipped', gzipSync(CLEAN)],
  ['with a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with semicolons', CLEAN.replaceAll(',', ';').replace('10000', '10.000')],
  [
    'as Unicode text',
    iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16le', {addBOM: true}),
  ],
  [
    'with a title and empty rows',
    `"Seoul; June"\n,,,,\n${HEADER}\n,,,,\n${ROWS},,,,\n`,
  ],
  [
    'with every cell quoted',
    CLEAN.replace(/[^,\n]+/g, '"$&"').replace('10000', '10,000'),
  ],
  [
    'in other letter case',
    CLEAN.toLowerCase().replace('area_code', 'Area Code'),
  ],
  [
    'with our words',
    CLEAN.replace('약간 붐빔', 'Busy').replace('여유', ' QUIET '),
  ],
  [
    'with numbers spelled otherwise',
    CLEAN.replace('10000', '1.00E+04').replace('12000', '１２０００'),
  ],
  [
    'with a BOM before a quoted header',
    `\ufeff${CLEAN.replace('area_code', '"area_code"')}`,
  ],
  ['with decomposed Hangul', CLEAN.normalize('NFD')],
  ['with more columns', CLEAN.replace(/^(.+)$/gm, 'note,$1,')],
  ['joined to another', CLEAN.replace('\nPOI002', `\n${HEADER}POI002`)],
])('a file reads the same %s', async (_, content) => {
  expect(await read(content)).toEqual(READINGS);
});

test.each([1, 3, 500])('%i rows of CP949 are read', async count => {
  const rows = Array.from(
    {length: count},
    (_, at) => [...LEVELS_BY_CITY_WORD][at % 5],
  );
  const text = rows.map(
    ([word]) => `홍대 관광특구,POI007,2026년 6월 4일 오후 7:00,${word},1,2\r\n`,
  );
  const read949 = await read(
    iconv.encode(`장소,${HEADER}${text.join('')}`, 'cp949'),
  );
  expect(read949.map(row => [row.level, row.observedAt])).toEqual(
    rows.map(([, level]) => [level, seoul('2026-06-04 19:00')]),
  );
});

test("the city's own field names are read, and its averages left out", async () => {
  const onCityAverage = vi.fn();
  const file = `AREA_NM,AREA_CD,AREA_CONGEST_LVL,AREA_PPLTN_MIN,AREA_PPLTN_MAX,REPLACE_YN,PPLTN_TIME
강남,POI001,약간 붐빔,10000,12000,N,2026-06-04 08:20
강남,POI001,보통,8000,8500,Y,2026-06-04 08:25
동대문,POI002,여유,0,100,N,2026-06-04 20:20`;
  expect(await read(file, {onCityAverage})).toEqual(READINGS);
  expect(onCityAverage).toHaveBeenCalledOnce();
});

test('Korean levels are read from UTF-8 after a long start in ASCII', async () => {
  const ascii = 'POI001,2026-06-03 08:20,busy,1,2\n'.repeat(5000);
  expect((await read(HEADER + ascii + ROWS)).slice(-2)).toEqual(READINGS);
});

test.each([
  ['POI1,2026-06-04 08:20,packed,1,2', /line 5: level "packed" is not one of/],
  ['POI1,2026-02-30 08:20,busy,1,2', /line 5: observed_at .* does not exist/],
  ['POI1,2026-06-04,busy,1,2', /line 5: observed_at .* not a date and time/],
  ['POI1,04/06/2026 08:20,busy,1,2', /line 5: .*--date-order/],
  ['POI1,2062-06-04 08:20,busy,1,2', /line 5: .* in the future/],
  ['POI1,2026-06-04 08:20,busy,3,2', /line 5: pop_min is above pop_max/],
  ['POI1,2026-06-04 08:20,busy,1.5,2', /line 5: pop_min "1.5"/],
  ['POI1,2026-06-04 08:20,busy,1', /line 5: pop_max is empty/],
  ['POI1,2026-06-04 08:20,busy,1,200,1,400', /line 5: .*more cells/],
  ['=1+1,2026-06-04 08:20,busy,1,2', /line 5: area_code "=1\+1"/],
  [`POI1,${'x'.repeat(70_000)}`, /line 5/],
])('a bad row is named by its line (%#)', async (row, message) => {
  await expect(
    read(`${CLEAN}\n${row}\n`, {notAfter: seoul('2027-01-01 00:00')}),
  ).rejects.toThrow(message);
});

test.each([
  ['no header', ROWS, /no header/],
  ['nothing in it', '', /no header/],
  ['a column missing', CLEAN.replace('level', 'colour'), /no level column/],
  [
    'other names',
    `Crowds\ncode,when,level,low,high\n${ROWS}`,
    /line 2: the header "code, when, level, low, high" has no .* Rename the column of the area's code to area_code, that of the time to observed_at/,
  ],
  [
    'an endless row of commas',
    gzipSync(HEADER + ','.repeat(50_000_000)),
    /line 2: the row is over 64 KB/,
  ],
  ['its end cut off', gzipSync(CLEAN).subarray(0, -12), /unexpected end/],
])('a file with %s is refused', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('every common spelling of a time gives the same instant', () => {
  const minutes = fc
    .nat(5_000_000)
    .map(count => seoul('2022-01-01 00:00') + count * MINUTE);
  fc.assert(
    fc.property(minutes, time => {
      const as = format => inSeoul(time).toFormat(format);
      const korean = as('yyyy. M. d. a h:mm:ss')
        .replace('AM', '오전')
        .replace('PM', '오후');
      const serial = (time - Date.parse('1899-12-30T00:00+09:00')) / 86_400_000;
      for (const [cell, order] of [
        [as('yyyy-MM-dd H:mm')],
        [as('yyyy/M/d h:mm:ss a')],
        [as("yyyy-MM-dd'T'HH:mm:ssZZZ")],
        [as('dd.MM.yyyy HH:mm')],
        [as('d MMM yyyy HH:mm')],
        [as('M/d/yy h:mm a'), 'mdy'],
        [as('dd/MM/yyyy HH:mm'), 'dmy'],
        [new Date(time).toISOString()],
        [inSeoul(time).toUTC(-210).toISO()],
        [korean],
        [serial.toFixed(5)],
      ]) {
        expect(parseTimeCell(cell, order), cell).toBe(time);
      }
    }),
  );
});
