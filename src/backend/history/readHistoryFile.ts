import {createReadStream} from 'node:fs';
import {PassThrough, pipeline, type Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {createGunzip} from 'node:zlib';
import chardet from 'chardet';
import {parse, type Info} from 'csv-parse';
import iconv from 'iconv-lite';
import {searchKey} from '../../core/search';
import {OperatorError, reasonOf} from '../errors';
import {createRowReader, HISTORY_COLUMNS, type RowRules} from './historyRow';
import type {Measurement} from './measurement';

const BATCH_ROWS = 10_000;
const MAX_ROW_LENGTH = 65_536;
const HEAD_BYTES = 65_536;
const GZIP_MAGIC = '1f8b';

// A pipeline's fault also reaches whoever reads its last stream.
const leftToTheReader = () => {};

async function openBytes(path: string): Promise<Readable> {
  const magic = await buffer(createReadStream(path, {end: 1}));
  return pipeline(
    createReadStream(path),
    magic.toString('hex') === GZIP_MAGIC ? createGunzip() : new PassThrough(),
    leftToTheReader,
  );
}

/** The header may have a title above it, and it shows which separator the file uses. */
async function findLayout(path: string) {
  let head = Buffer.alloc(0);
  for await (const chunk of await openBytes(path)) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) break;
  }
  // Korean Excel saves CP949. A start in plain ASCII says nothing of what follows.
  const encoding = chardet.detect(head)?.replace('ASCII', 'UTF-8') ?? 'UTF-8';
  const lines = iconv.decode(head, encoding).split(/\r\n|\r|\n/);
  for (const [index, line] of lines.entries()) {
    const delimiter = [',', ';', '\t', '|'].find(mark => {
      const names = line.split(mark).map(searchKey);
      const found = HISTORY_COLUMNS.filter(at => names.includes(searchKey(at)));
      return found.length > 1;
    });
    if (delimiter) return {encoding, delimiter, headerLine: index + 1};
  }
  throw new Error(
    `it has no header. A history file is CSV with the columns ${HISTORY_COLUMNS.join(', ')}`,
  );
}

async function* readBatches(path: string, rules: RowRules) {
  const {encoding, delimiter, headerLine} = await findLayout(path);
  const records: AsyncIterable<{record: string[]; info: Info}> = pipeline(
    await openBytes(path),
    iconv.decodeStream(encoding),
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: headerLine,
      info: true,
      max_record_size: MAX_ROW_LENGTH,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }),
    leftToTheReader,
  );

  let header: string[] = [];
  let readRow: ((cells: string[]) => Measurement) | undefined;
  let batch: Measurement[] = [];
  for await (const {record, info} of records) {
    try {
      if (!readRow) readRow = createRowReader((header = record), rules);
      // Files that were joined end to end repeat their header.
      else if (header.some((name, at) => name !== record[at]))
        batch.push(readRow(record));
    } catch (error) {
      throw new Error(`line ${info.lines}: ${reasonOf(error)}`, {cause: error});
    }
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Streams a CSV file, gzipped or not, in batches. */
export async function* readHistoryFile(path: string, rules: RowRules) {
  try {
    yield* readBatches(path, rules);
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${path}: ${reasonOf(error)}. Nothing was imported.`,
    );
  }
}
