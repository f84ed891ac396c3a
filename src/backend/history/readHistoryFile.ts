import {createReadStream} from 'node:fs';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {CsvError, parse, type Info} from 'csv-parse';
import iconv from 'iconv-lite';
import {OperatorError, reasonOf} from '../errors';
import {cellText} from './cellText';
import {findHeader} from './historyHeader';
import {createRowReader, type RowRules} from './historyRow';
import type {Measurement} from './measurement';

const BATCH_ROWS = 10_000;
const MAX_ROW_BYTES = 65_536;
/** As many as a spreadsheet has. Any more count towards the row's size, which empty cells do not. */
const MAX_COLUMNS = 16_384;
const HEAD_BYTES = 65_536;

/** What a file's first two bytes declare: gzip, or a byte order mark. */
const UNWRAPPERS = [
  {marks: ['1f8b'], unwrap: createGunzip},
  {marks: ['fffe', 'feff'], unwrap: () => iconv.decodeStream('utf16')},
  {marks: ['efbb'], unwrap: () => iconv.decodeStream('utf8')},
];

// A pipeline's fault also reaches whoever reads its last stream.
const leftToTheReader = () => {};

async function headOf(stream: Readable) {
  let head = Buffer.alloc(0);
  for await (const chunk of stream) {
    head = Buffer.concat([head, Buffer.from(chunk)]);
    if (head.length >= HEAD_BYTES) break;
  }
  return head;
}

/** Gives a way to open the file's bytes, and their beginning. */
async function unwrapped(path: string) {
  let open = (): Readable => createReadStream(path);
  let head = await headOf(open());
  for (const {marks, unwrap} of UNWRAPPERS) {
    if (!marks.includes(head.toString('hex', 0, 2))) continue;
    const openWrapped = open;
    open = () => pipeline(openWrapped(), unwrap(), leftToTheReader) as Readable;
    head = await headOf(open());
  }
  return {open, head};
}

async function* readBatches(path: string, rules: RowRules) {
  const {open, head} = await unwrapped(path);
  const {delimiter, headerLine} = findHeader(
    head.toString('latin1').split(/\r\n|\r|\n/),
  );
  const records: AsyncIterable<{record: string[]; info: Info}> = pipeline(
    open(),
    parse({
      delimiter,
      // Cells stay bytes until `cellText` reads them.
      encoding: 'latin1',
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: headerLine,
      info: true,
      ignore_last_delimiters: MAX_COLUMNS,
      max_record_size: MAX_ROW_BYTES,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }),
    leftToTheReader,
  );

  let header: string[] = [];
  let readRow: ReturnType<typeof createRowReader> | undefined;
  let batch: Measurement[] = [];
  for await (const {record, info} of records) {
    try {
      if (!readRow) {
        header = record;
        readRow = createRowReader(header.map(cellText), rules);
      }
      // Files that were joined end to end repeat their header.
      if (header.every((name, at) => name === record[at])) continue;
      const row = readRow(record);
      if (row) batch.push(row);
    } catch (error) {
      throw new Error(`line ${info.lines}: ${reasonOf(error)}`, {cause: error});
    }
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

function causeOf(error: unknown) {
  return error instanceof CsvError && error.code === 'CSV_MAX_RECORD_SIZE'
    ? `line ${error.lines}: the row is over ${MAX_ROW_BYTES / 1024} KB, or a quote was left open`
    : reasonOf(error);
}

export class UnreadableHistory extends OperatorError {
  constructor(
    readonly reason: string,
    path: string,
  ) {
    super(`Cannot read ${path}: ${reason}. Nothing was imported.`);
  }
}

/** Streams a CSV file, gzipped or not, in batches. */
export async function* readHistoryFile(path: string, rules: RowRules) {
  try {
    yield* readBatches(path, rules);
  } catch (error) {
    throw new UnreadableHistory(causeOf(error), path);
  }
}
