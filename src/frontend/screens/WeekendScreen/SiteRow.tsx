import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {TouristForecast} from '../../../core/wire/outings';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord} from '../../../core/wording/levelWords';
import {LevelLabel} from '../../components/LevelLabel';
import {ListRow} from '../../components/ListRow';
import {Heading} from '../../components/Text';
import {MARGIN} from '../../lib/theme';
import {distanceText} from '../../wording/distanceWords';
import {spokenSiteName} from '../../wording/forecastWords';
import {siteRegionText} from '../../wording/placeNames';

const m = defineMessages({
  roughDistance: {
    id: 'weekend.roughDistance',
    defaultMessage: 'roughly {distance}',
    description: '{distance} is such as "7 km", to the centre of the region',
  },
  rough: {
    id: 'weekend.roughSites',
    defaultMessage: 'Exact position unknown',
    description: 'A heading over the sites that have no coordinates',
  },
});

type Props = {
  forecast: TouristForecast;
  km: number;
  firstRough: boolean;
  /** The row is another date's, and only holds its place. */
  waiting: boolean;
};

export function SiteRow({forecast, km, firstRough, waiting}: Props) {
  const intl = useIntl();
  const distance = forecast.rough
    ? intl.formatMessage(m.roughDistance, {
        distance: distanceText(intl, Math.max(1, Math.round(km))),
      })
    : distanceText(intl, km);
  return (
    <>
      {firstRough && (
        <Heading variant="label" style={styles.heading}>
          {intl.formatMessage(m.rough)}
        </Heading>
      )}
      <ListRow
        title={forecast.siteName}
        note={spokenSiteName(intl, forecast.siteName)}
        subtitle={`${siteRegionText(intl, forecast)} · ${distance}`}
        testID="site-row">
        <LevelLabel
          level={waiting ? undefined : forecast.level}
          text={waiting ? '…' : levelWord(intl, forecast.level)}
        />
      </ListRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginHorizontal: MARGIN, marginTop: 20, marginBottom: 2},
});
