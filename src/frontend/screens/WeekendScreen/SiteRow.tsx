import {useIntl} from 'react-intl';
import type {TouristForecast} from '../../../core/wire/outings';
import {LevelLine} from '../../components/LevelLine';
import {ListRow} from '../../components/ListRow';
import {levelWord} from '../../lib/crowdWords';
import {defineMessages} from '../../lib/defineMessages';
import {siteRegionText} from '../../lib/placeNames';

const m = defineMessages({
  distance: {id: 'weekend.distance', defaultMessage: '{km}\u00A0km'},
  roughDistance: {
    id: 'weekend.roughDistance',
    defaultMessage: 'roughly {km}\u00A0km',
  },
});

export function SiteRow({
  forecast,
  km,
}: {
  forecast: TouristForecast;
  km: number;
}) {
  const intl = useIntl();
  const distance = intl.formatMessage(
    forecast.rough ? m.roughDistance : m.distance,
    {
      km: intl.formatNumber(km, {
        maximumFractionDigits: km < 10 && !forecast.rough ? 1 : 0,
      }),
    },
  );
  return (
    <ListRow
      title={forecast.siteName}
      subtitle={`${siteRegionText(intl, forecast)} · ${distance}`}
      testID="site-row">
      <LevelLine
        level={forecast.level}
        text={levelWord(intl, forecast.level)}
      />
    </ListRow>
  );
}
