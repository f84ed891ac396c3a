import type {IntlShape} from 'react-intl';
import {currentReadings, feedAge} from '../../core/freshness';
import {seoulClock, seoulDate} from '../../core/seoulTime';
import type {Neighborhood} from '../../core/wire/areas';
import type {LiveSnapshot} from '../../core/wire/crowds';
import type {Star} from '../../core/wire/device';
import type {Source} from '../../core/wire/status';
import {levelWord, sourceText} from '../wording/crowdWords';
import {defineMessages} from '../wording/defineMessages';
import {placeLink} from '../platform/links';
import {nameOf} from '../wording/placeNames';
import {sharedMessages} from '../wording/sharedMessages';
import {LEVEL_SWATCHES} from '../lib/theme';
import {dateText} from '../wording/timeWords';

const m = defineMessages({
  empty: {id: 'widget.empty', defaultMessage: 'Add stars in the app'},
});

const MOST_ROWS = 3;

export type WidgetInputs = {
  intl: IntlShape;
  stars: readonly Star[];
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
    rows: stars.slice(0, MOST_ROWS).map(({neighborhoodId: id}) => {
      const area = neighborhoods.find(each => each.id === id);
      const reading = readings.get(id);
      return {
        link: placeLink(id),
        name: area ? nameOf(intl, area) : id,
        level: levelWord(intl, reading?.level),
        color: LEVEL_SWATCHES[reading?.level ?? 'none'].fill,
        faded: reading?.stale ?? false,
      };
    }),
    note: [sourceText(intl, source), updated].filter(Boolean).join(' · '),
  };
}
