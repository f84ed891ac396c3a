import type {Size} from '../../hooks/useSize';

export const SIDE_COLUMN_WIDTH = 400;

const MAP_SHARE_OF_WINDOW = 0.4;
const LEAST_MAP_IN_SIGHT = 36;
const GAPS = 12;
/** A card whose verdict is in sight without scrolling, at normal text size. */
const WHOLE_CARD = 160;

type Room = {
  windowHeight: number;
  map: Size;
  headerHeight: number;
  textScale: number;
};

/** Shares the height between the map, the strip and the card. */
export function sheetLayout({
  windowHeight,
  map,
  headerHeight,
  textScale,
}: Room) {
  const beside = map.width >= 2 * SIDE_COLUMN_WIDTH;
  const foldedStrip = 14 + 18 * textScale;
  const wholeStrip = foldedStrip + 46;
  const most = map.height - headerHeight - LEAST_MAP_IN_SIGHT - GAPS;
  const preferred = beside
    ? most - 60
    : Math.min(most, map.height - windowHeight * MAP_SHARE_OF_WINDOW - GAPS);

  const foldStrip = preferred - wholeStrip < WHOLE_CARD * textScale;
  const strip = foldStrip ? foldedStrip : wholeStrip;
  return {
    beside,
    foldStrip,
    cardMaxHeight: Math.floor(
      Math.max(
        preferred - strip,
        Math.min(WHOLE_CARD * textScale, most - strip),
      ),
    ),
    cramped: map.height / textScale < 380,
  };
}
