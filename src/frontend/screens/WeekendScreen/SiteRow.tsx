import {useIntl} from 'react-intl';
import type {TouristForecast} from '../../../core/wire/outings';
import {LevelLabel} from '../../components/LevelLabel';
import {ListRow} from '../../components/ListRow';
import {levelWord} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {siteRegionText} from '../../wording/placeNames';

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
      <LevelLabel
        level={forecast.level}
        text={levelWord(intl, forecast.level)}
      />
    </ListRow>
  );
}
