import {LEVELS, type Level} from '../../core/levels';
import {searchKey} from '../../core/search';
import {AREA_CODE} from '../areas/areaCode';
import {reasonOf} from '../errors';
import {LEVELS_BY_CITY_WORD} from '../providers/fields';
import {cellText} from './cellText';
import {placeOfColumn, placesOf, type Column} from './historyHeader';
import {
  EARLIEST_READING,
  MAX_HEAD_COUNT,
  type Measurement,
} from './measurement';
import {parseTimeCell, type DateOrder} from './timeCell';

export type RowRules = {
  dateOrder?: DateOrder;
  notAfter?: number;
  /** Called for each row that is left out as the city's own average. */
  onCityAverage?: () => void;
};

const REMEMBERED_CELLS = 10_000;

const LEVELS_BY_WORD = new Map<string, Level>([
  ...LEVELS.map(level => [level, level] as const),
  ...[...LEVELS_BY_CITY_WORD].map(
    ([word, level]) => [searchKey(word), level] as const,
  ),
]);

function parseCode(cell: string) {
  const code = cell.toUpperCase();
  if (!AREA_CODE.test(code)) throw new Error('is not a code such as POI007');
  return code;
}

function parseLevel(cell: string) {
  const level = LEVELS_BY_WORD.get(searchKey(cell));
  if (level) return level;
  throw new Error(
    `is not one of ${[...LEVELS, ...LEVELS_BY_CITY_WORD.keys()].join(', ')}`,
  );
}

function parseHeadCount(cell: string) {
  // People are whole, so a mark before three digits can only group thousands, even one that is not UTF-8.
  const [, digits] =
    /^([1-9]\d{0,2}(?:[,.'’\s\uFFFD]\d{3})+|\d+)(?:[.,]00?)?$/.exec(cell) ?? [];
  const isScientific = /^\d(\.\d+)?E\+?\d+$/i.test(cell);
  const count = Number(isScientific ? cell : digits?.replace(/\D/g, ''));
  if (Number.isInteger(count) && count <= MAX_HEAD_COUNT) return count;
  throw new Error('is not a number of people');
}

/** Reads rows of bytes under the given header; null is no reading. A fault's message names the column and the value. */
export function createRowReader(header: string[], rules: RowRules) {
  function reader<Value>(column: Column, parse: (cell: string) => Value) {
    const index = placeOfColumn(header, column);
    const name = header[index];
    // A few hundred values make up nearly every cell of a file.
    const known = new Map<string, Value>();
    return (cells: string[]) => {
      const bytes = cells[index] ?? '';
      const seen = known.get(bytes);
      if (seen !== undefined) return seen;
      const cell = cellText(bytes);
      if (!cell) throw new Error(`${name} is empty`);
      try {
        if (known.size > REMEMBERED_CELLS) known.clear();
        const value = parse(cell.normalize('NFKC'));
        known.set(bytes, value);
        return value;
      } catch (error) {
        const shown = JSON.stringify(cell.slice(0, 40));
        throw new Error(`${name} ${shown} ${reasonOf(error)}`, {cause: error});
      }
    };
  }

  const codeOf = reader('area_code', parseCode);
  const timeOf = reader('observed_at', cell => {
    const time = parseTimeCell(cell, rules.dateOrder);
    if (time < EARLIEST_READING) throw new Error('is before the year 2000');
    if (time > (rules.notAfter ?? Infinity))
      throw new Error('is in the future');
    return time;
  });
  const levelOf = reader('level', parseLevel);
  const minOf = reader('pop_min', parseHeadCount);
  const maxOf = reader('pop_max', parseHeadCount);
  const [averageAt] = placesOf(header, 'REPLACE_YN');

  return (cells: string[]): Measurement | null => {
    // An unquoted 10,000 would otherwise be read as 10 and 0.
    if (cells.slice(header.length).some(cell => cell.trim())) {
      throw new Error('the row has more cells than the header');
    }
    if (averageAt !== undefined && searchKey(cells[averageAt] ?? '') === 'y') {
      rules.onCityAverage?.();
      return null;
    }
    const row = {
      neighborhoodId: codeOf(cells),
      observedAt: timeOf(cells),
      level: levelOf(cells),
      popMin: minOf(cells),
      popMax: maxOf(cells),
    };
    if (row.popMin > row.popMax) throw new Error('pop_min is above pop_max');
    return row;
  };
}
