import * as v from 'valibot';
import {CompactDateSchema, NumeralSchema} from './fields';
import {ask, parseReply, ProviderFault, type Provider} from './request';
import {assertNoData, seoulUrl} from './seoulOpenData';

export const GRID_PAGE_SIZE = 1000;
const TIMEOUT_MS = 60_000;

/** The 28 columns by sex and age are five sixths of a page, and unused. */
const AGE_COLUMNS = /<([MF]\d\d)>[^<]*<\/\1>\s*/g;

const RowSchema = v.object({
  YMD: v.string(),
  TT: NumeralSchema,
  H_DNG_CD: v.string(),
  CELL_ID: v.pipe(v.string(), v.regex(/^[가나다라마바사아]{2}\d{8}$/)),
  // `*` hides 3 people or fewer.
  SPOP: v.union([v.pipe(NumeralSchema, v.minValue(0)), v.literal('*')]),
});

const PageSchema = v.object({
  Se250MSpopLocalResd: v.object({
    list_total_count: NumeralSchema,
    row: v.array(RowSchema),
  }),
});

export type GridPage = {
  date: string;
  total: number;
  rows: v.InferOutput<typeof RowSchema>[];
};

export function readGridReply(body: string): GridPage {
  const reply = parseReply(body.replace(AGE_COLUMNS, ''));
  const {success, output} = v.safeParse(PageSchema, reply);
  if (!success) {
    assertNoData(reply);
    throw new ProviderFault('refused', 'the city has no grid rows');
  }
  const {list_total_count: total, row: rows} = output.Se250MSpopLocalResd;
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
  return ask(
    seoulUrl(provider, `xml/Se250MSpopLocalResd/${first}/${last}/`),
    readGridReply,
    {timeoutMs: TIMEOUT_MS, signal},
  );
}
