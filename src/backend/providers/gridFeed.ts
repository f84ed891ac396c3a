import {SaxesParser} from 'saxes';
import * as v from 'valibot';
import {CompactDateSchema, NumeralSchema} from './fields';
import {
  askInPieces,
  ProviderFault,
  unknownForm,
  type Provider,
} from './request';
import {assertNoData, seoulUrl} from './seoulOpenData';

export const GRID_PAGE_SIZE = 1000;
const TIMEOUT_MS = 60_000;
/** A page is about 1,000 KB. */
const MAX_REPLY_KB = 4096;

const RowSchema = v.object({
  YMD: v.string(),
  TT: NumeralSchema,
  H_DNG_CD: v.string(),
  CELL_ID: v.pipe(v.string(), v.regex(/^[가나다라마바사아]{2}\d{8}$/)),
  // `*` hides 3 people or fewer.
  SPOP: v.union([v.pipe(NumeralSchema, v.minValue(0)), v.literal('*')]),
});

const COLUMNS = Object.keys(RowSchema.entries);

type GridRow = v.InferOutput<typeof RowSchema>;
export type GridPage = {date: string; total: number; rows: GridRow[]};

/** Parsed as it arrives: whole pages, at a megabyte each, pile up faster than they are collected. */
export async function readGridReply(
  pieces: AsyncIterable<string> | Iterable<string>,
): Promise<GridPage> {
  const rows: GridRow[] = [];
  const latest = new Map<string, string>();
  let content = '';
  const keep = (text: string) => void (content = text);

  const parser = new SaxesParser({position: false});
  parser.on('error', () => {
    throw unknownForm();
  });
  parser.on('opentag', () => keep(''));
  parser.on('text', keep);
  parser.on('cdata', keep);
  parser.on('closetag', ({name}) => {
    if (name !== 'row') return void latest.set(name, content.trim());
    const cells = COLUMNS.map(column => [column, latest.get(column)]);
    const row = v.safeParse(RowSchema, Object.fromEntries(cells));
    if (!row.success) throw unknownForm();
    rows.push(row.output);
    for (const column of COLUMNS) latest.set(column, '');
  });
  for await (const piece of pieces) parser.write(piece);
  parser.close();

  const total = Number(latest.get('list_total_count'));
  if (rows.length === 0 || !Number.isInteger(total)) {
    assertNoData({RESULT: {CODE: latest.get('CODE')}});
    throw new ProviderFault('refused', 'the city has no grid rows');
  }
  const date = v.safeParse(CompactDateSchema, rows[0]?.YMD);
  if (!date.success || rows.some(row => row.YMD !== rows[0]?.YMD)) {
    throw new ProviderFault('refused', 'a page is not of one date');
  }
  return {date: date.output, total, rows};
}

/** Rows are counted from 1, and `last` is included. */
export function fetchGridRows(
  provider: Provider,
  [first, last]: [number, number],
  signal: AbortSignal,
): Promise<GridPage> {
  return askInPieces(
    seoulUrl(provider, `xml/Se250MSpopLocalResd/${first}/${last}/`),
    readGridReply,
    {timeoutMs: TIMEOUT_MS, maxKb: MAX_REPLY_KB, signal},
  );
}
