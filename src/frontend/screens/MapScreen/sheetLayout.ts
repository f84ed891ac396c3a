import type {Size} from '../../hooks/useSize';

const WIDEST_COLUMN = 400;
const NARROWEST_COLUMN = 280;
const MAP_SHARE_OF_WINDOW = 0.4;
const LEAST_MAP_IN_SIGHT = 24;
const GAPS = 12;
/** At normal text size: a card with all its rows, one whose lines wrap too, and one with its name and verdict. */
const WHOLE_CARD = 234;
const WRAPPED_CARD = 290;
const CARD_HEAD = 104;
/** A card on a short screen keeps its verdict in sight by growing it no further. */
const VERDICT_SCALE_WHEN_SHORT = 1.3;

/** All five at once; a row under its title; or a row beside its title. */
export type StripForm = 'list' | 'row' | 'slim';

const STRIP_HEIGHTS: Record<StripForm, (textScale: number) => number> = {
  list: textScale => 200 * textScale,
  row: textScale => 34 + 52 * textScale,
  slim: textScale => 20 + 36 * Math.min(textScale, SLIM_STRIP_SCALE),
};
export const SLIM_STRIP_SCALE = 1.25;

type Room = {
  windowHeight: number;
  topInset: number;
  map: Size;
  headerHeight: number;
  textScale: number;
  cardOpen: boolean;
};

/** On a wide or sideways screen the sheets stand in a column on the left. */
function columnWidthOf({width, height}: Size): number {
  const fits =
    width >= 2 * WIDEST_COLUMN ||
    (width >= 2 * NARROWEST_COLUMN && width > height);
  return fits ? Math.min(WIDEST_COLUMN, Math.floor(width / 2)) : 0;
}

/** Shares the height between the map, the strip and the card. The verdict comes before the strip. */
export function sheetLayout({
  windowHeight,
  topInset,
  map,
  headerHeight,
  textScale,
  cardOpen,
}: Room) {
  const columnWidth = columnWidthOf(map);
  const room =
    map.height -
    GAPS -
    (columnWidth ? topInset + GAPS / 2 : headerHeight + LEAST_MAP_IN_SIGHT);
  const preferred = columnWidth
    ? room
    : Math.min(room, map.height - GAPS - windowHeight * MAP_SHARE_OF_WINDOW);
  const heightOf = (form: StripForm | null) =>
    form ? STRIP_HEIGHTS[form](textScale) : 0;

  // At large text the card scrolls, rather than take the whole map.
  const modestScale = Math.min(textScale, VERDICT_SCALE_WHEN_SHORT);
  const wholeCard = WHOLE_CARD * textScale;

  function stripForm(): StripForm | null {
    if (columnWidth && room - heightOf('list') >= wholeCard) return 'list';
    if (!cardOpen) return room >= 2 * heightOf('row') ? 'row' : 'slim';
    if (preferred - heightOf('row') >= wholeCard) return 'row';
    const head = CARD_HEAD * modestScale;
    return room - heightOf('slim') >= head ? 'slim' : null;
  }

  const strip = stripForm();
  const share = preferred - heightOf(strip);
  const cardMaxHeight = Math.floor(
    share >= wholeCard
      ? share
      : Math.min(WRAPPED_CARD * modestScale, room - heightOf(strip)),
  );
  return {
    columnWidth,
    strip,
    stripMaxHeight: strip === 'list' ? heightOf(strip) : undefined,
    cardMaxHeight,
    verdictMaxScale:
      cardMaxHeight < 1.5 * CARD_HEAD * textScale
        ? VERDICT_SCALE_WHEN_SHORT
        : undefined,
    cramped: map.height / textScale < 380,
  };
}
