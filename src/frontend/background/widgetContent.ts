import type {IntlShape} from 'react-intl';
import {currentReadings, feedAge, type Reading} from '../../core/freshness';
import {seoulClock, seoulDate} from '../../core/seoulTime';
import type {Neighborhood} from '../../core/wire/areas';
import type {LiveSnapshot} from '../../core/wire/crowds';
import type {Source} from '../../core/wire/status';
import {defineMessages} from '../../core/wording/defineMessages';
import {levelWord, sourceText} from '../../core/wording/levelWords';
import {dateText} from '../../core/wording/timeWords';
import {LEVEL_SWATCHES} from '../lib/theme';
import {placeLink} from '../platform/links';
import type {KeptStar} from '../stores/stars';
import {sharedMessages} from '../wording/sharedMessages';
import {starMessages, starName} from '../wording/starWords';

const m = defineMessages({
  empty: {
    id: 'widget.empty',
    defaultMessage: 'Add stars in the app',
    description: 'The home-screen widget while no place is starred',
  },
  lastSeen: {
    id: 'widget.lastSeen',
    defaultMessage: 'Last seen {level}',
    description:
      'An old crowd level beside a name on the widget, such as "Last seen busy". Keep it short.',
  },
});

const MOST_ROWS = 3;

export type WidgetInputs = {
  intl: IntlShape;
  stars: readonly KeptStar[];
  neighborhoods: readonly Neighborhood[];
  snapshots: readonly LiveSnapshot[];
  source: Source | undefined;
};

/** targets/widget/StarsWidget.swift decodes this shape. */
export type WidgetContent = {
  rows: {
    link: string;
    name: string;
    level: string;
    color: string;
    faded: boolean;
  }[];
  /** The update time, or the empty text. */
  note: string;
};

function levelText(intl: IntlShape, reading: Reading | undefined) {
  const level = levelWord(intl, reading?.level);
  return reading?.stale
    ? intl.formatMessage(m.lastSeen, {level: level.toLowerCase()})
    : level;
}

/** All that either platform's widget shows. */
export function widgetContent(
  {intl, stars, neighborhoods, snapshots, source}: WidgetInputs,
  now: number,
): WidgetContent {
  if (stars.length === 0) return {rows: [], note: intl.formatMessage(m.empty)};

  const readings = currentReadings(snapshots, now);
  const updatedAt = feedAge(readings)?.updatedAt;
  // A widget may not be drawn again for days, so the day is always given.
  const updated =
    updatedAt === undefined
      ? levelWord(intl, undefined)
      : intl.formatMessage(sharedMessages.updated, {
          time: `${dateText(intl, seoulDate(updatedAt))} ${seoulClock(updatedAt)}`,
        });

  return {
    rows: stars.slice(0, MOST_ROWS).map(star => {
      const id = star.neighborhoodId;
      const area = neighborhoods.find(each => each.id === id);
      const unlisted = !area && neighborhoods.length > 0;
      const reading = unlisted ? undefined : readings.get(id);
      return {
        link: placeLink(id),
        name: starName(intl, star, area),
        level: unlisted
          ? intl.formatMessage(starMessages.unlisted)
          : levelText(intl, reading),
        color: LEVEL_SWATCHES[reading?.level ?? 'none'].fill,
        faded: reading?.stale ?? false,
      };
    }),
    note: [sourceText(intl, source), updated].filter(Boolean).join(' · '),
  };
}
