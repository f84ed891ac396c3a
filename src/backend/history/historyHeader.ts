import {searchKey} from '../../core/search';
import {cellText} from './cellText';

/** Each column under our name, with the city's name for it and what it holds. */
const COLUMNS = {
  area_code: {city: 'AREA_CD', holds: "the area's code"},
  observed_at: {city: 'PPLTN_TIME', holds: 'the time'},
  level: {city: 'AREA_CONGEST_LVL', holds: 'the level'},
  pop_min: {city: 'AREA_PPLTN_MIN', holds: 'the lower head count'},
  pop_max: {city: 'AREA_PPLTN_MAX', holds: 'the upper head count'},
};
export type Column = keyof typeof COLUMNS;

const NAMES = Object.keys(COLUMNS) as Column[];
const DELIMITERS = [',', ';', '\t', '|'];
const SHOWN_LENGTH = 300;

export const HEADER_LINE = `${NAMES.join(',')}\n`;

export const placesOf = (header: string[], name: string) =>
  header.flatMap((found, at) =>
    searchKey(found) === searchKey(name) ? at : [],
  );

function placesOfColumn(header: string[], column: Column) {
  const ours = placesOf(header, column);
  return ours.length > 0 ? ours : placesOf(header, COLUMNS[column].city);
}

const missingFrom = (header: string[]) =>
  NAMES.filter(name => placesOfColumn(header, name).length === 0);

/** Where a column is. A header that lacks any is shown, with what to rename. */
export function placeOfColumn(header: string[], column: Column): number {
  const [place, second] = placesOfColumn(header, column);
  if (second !== undefined)
    throw new Error(`the header has two ${column} columns`);
  if (place !== undefined) return place;
  const missing = missingFrom(header);
  const found = JSON.stringify(header.join(', ').slice(0, SHOWN_LENGTH));
  const renames = missing.map(name => `${COLUMNS[name].holds} to ${name}`);
  throw new Error(
    `the header ${found} has no ${missing.join(', ')} column. Rename the column of ${renames.join(', that of ')}`,
  );
}

/** The header may have a title above it, and it shows which separator the file uses. */
export function findHeader(lines: string[]) {
  const layouts = function* () {
    for (const [index, line] of lines.entries()) {
      for (const delimiter of DELIMITERS.filter(mark => line.includes(mark))) {
        const cells = line.split(delimiter).map(cellText).filter(searchKey);
        yield {delimiter, headerLine: index + 1, cells};
      }
    }
  };
  let firstWide;
  for (const layout of layouts()) {
    if (NAMES.length - missingFrom(layout.cells).length > 1) return layout;
    if (layout.cells.length >= NAMES.length) firstWide ??= layout;
  }
  // One under other names is still a header, unless it is a row of data.
  const isData = (cell: string) => /^\d+$/.test(searchKey(cell));
  if (firstWide && !firstWide.cells.some(isData)) return firstWide;
  throw new Error(
    `it has no header. A history file is CSV with the columns ${NAMES.join(', ')}`,
  );
}
