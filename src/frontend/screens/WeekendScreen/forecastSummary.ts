import {type IntlShape} from 'react-intl';
import {FORECAST_LEVELS} from '../../../core/levels';
import type {Region} from '../../../core/regions';
import type {TouristForecast} from '../../../core/wire/outings';
import type {Source} from '../../../core/wire/status';
import {levelWord, sourceText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {weekendLink} from '../../platform/links';
import {regionText, siteRegionText} from '../../wording/placeNames';
import {dateText} from '../../wording/timeWords';

const m = defineMessages({
  title: {
    id: 'weekend.summaryTitle',
    defaultMessage: 'Quietest sites forecast for {date}',
  },
});

const SITES_SHARED = 5;

type Shared = {
  forecasts: readonly TouristForecast[];
  date: string;
  region: Region | undefined;
  source: Source | undefined;
};

/** Neither distances nor their order go into it, as both would tell where the phone is. */
export function forecastSummary(
  intl: IntlShape,
  {forecasts, date, region, source}: Shared,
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
    intl.formatMessage(m.title, {date: dateText(intl, date)}),
    region && regionText(intl, region),
    sourceText(intl, source, 'other'),
  ];
  return [
    heading.filter(Boolean).join(' · '),
    ...quietest.map(
      site =>
        `• ${site.siteName}${region ? '' : ` (${siteRegionText(intl, site)})`}: ${levelWord(intl, site.level)}`,
    ),
    weekendLink(date, region?.code),
  ].join('\n');
}
