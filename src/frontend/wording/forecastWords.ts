import type {IntlShape} from 'react-intl';
import type {Region} from '../../core/regions';
import {romanised} from '../../core/romanised';
import {defineMessages} from '../../core/wording/defineMessages';
import {regionText} from './placeNames';
import {sharedMessages} from './sharedMessages';

const m = defineMessages({
  allRegions: {id: 'weekend.allRegions', defaultMessage: 'All regions'},
  off: {
    id: 'forecast.off',
    defaultMessage: 'This server has no forecasts.',
    description: 'Whoever runs the server has not set forecasts up',
  },
  failed: {
    id: 'forecast.failed',
    defaultMessage: 'The forecast couldn’t be loaded.',
  },
});

export const forecastGapMessages = {
  off: m.off,
  failed: m.failed,
  none: sharedMessages.noForecast,
};

export function regionChoiceText(intl: IntlShape, region?: Region): string {
  return region ? regionText(intl, region) : intl.formatMessage(m.allRegions);
}

/** How to say a site's name, for readers of English. Remarks in brackets are left out. */
export function spokenSiteName(
  intl: IntlShape,
  siteName: string,
): string | undefined {
  const bare = siteName.replace(/ ?(\(.*?\)|\[.*?\])/g, '').trim();
  const latin = romanised(bare);
  return intl.locale === 'ko' || latin === bare ? undefined : latin;
}
