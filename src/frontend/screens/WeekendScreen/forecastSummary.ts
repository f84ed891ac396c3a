import {type IntlShape} from 'react-intl';
import {FORECAST_LEVELS} from '../../../core/levels';
import type {Region} from '../../../core/regions';
import type {TouristForecast} from '../../../core/wire/outings';
import type {Source} from '../../../core/wire/status';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord, sourceText} from '../../../core/wording/levelWords';
import {dateSeenFrom} from '../../../core/wording/timeWords';
import {weekendLink} from '../../platform/links';
import {regionChoiceText, spokenSiteName} from '../../wording/forecastWords';
import {siteRegionText} from '../../wording/placeNames';

const m = defineMessages({
  title: {
    id: 'weekend.summaryTitle',
    defaultMessage:
      'The quietest {count} of {total, number} sites forecast for {date}',
    description: 'Heads a shared list of {count} tourist sites',
  },
  titleOfAll: {
    id: 'weekend.summaryTitleOfAll',
    defaultMessage: 'Quietest sites forecast for {date}',
    description: 'Heads a shared list that leaves no site out',
  },
});

const SITES_SHARED = 5;

type Shared = {
  forecasts: readonly TouristForecast[];
  date: string;
  region: Region | undefined;
  source: Source | undefined;
  now: number;
};

/** Neither distances nor their order go into it, as both would tell where the phone is. */
export function forecastSummary(
  intl: IntlShape,
  {forecasts, date, region, source, now}: Shared,
): string {
  const quietest = [...forecasts]
    .sort(
      (a, b) =>
        FORECAST_LEVELS.indexOf(a.level) - FORECAST_LEVELS.indexOf(b.level) ||
        (a.rate ?? 100) - (b.rate ?? 100) ||
        (a.siteId < b.siteId ? -1 : 1),
    )
    .slice(0, SITES_SHARED);
  const heading = [
    intl.formatMessage(
      forecasts.length > SITES_SHARED ? m.title : m.titleOfAll,
      {
        count: quietest.length,
        total: forecasts.length,
        date: dateSeenFrom(intl, date, now),
      },
    ),
    regionChoiceText(intl, region),
    sourceText(intl, source, 'other'),
  ];
  return [
    heading.filter(Boolean).join(' · '),
    ...quietest.map(site => {
      const about = [
        spokenSiteName(intl, site.siteName),
        !region && siteRegionText(intl, site),
      ]
        .filter(Boolean)
        .join(' · ');
      return `• ${site.siteName}${about && ` (${about})`}: ${levelWord(intl, site.level)}`;
    }),
    weekendLink(date, region?.code),
  ].join('\n');
}
