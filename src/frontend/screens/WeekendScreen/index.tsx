import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {REGIONS_BY_CODE} from '../../../core/regions';
import {seoulDate} from '../../../core/seoulTime';
import {openingDate} from '../../../core/weekend';
import {DateSchema} from '../../../core/wire/fields';
import {defineMessages} from '../../../core/wording/defineMessages';
import {dateSeenFrom} from '../../../core/wording/timeWords';
import {ChoiceRow} from '../../components/ChoiceRow';
import {SourceTag} from '../../components/city/SourceTag';
import {IconButton} from '../../components/IconButton';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useForecastDates, useForecasts} from '../../hooks/api/forecasts';
import {useUserPosition} from '../../hooks/useUserPosition';
import {failureKindOf} from '../../lib/failures';
import {MARGIN} from '../../lib/theme';
import type {TabParams} from '../../navigation/routes';
import {share} from '../../services/share';
import {sharedMessages, tabMessages} from '../../wording/sharedMessages';
import {forecastSummary} from './forecastSummary';
import {NoSites} from './NoSites';
import {RegionFilter} from './RegionFilter';
import {SiteRow} from './SiteRow';
import {useSites} from './useSites';

const m = defineMessages({
  date: {id: 'weekend.date', defaultMessage: 'Date'},
  ownPeak: {
    id: 'weekend.ownPeak',
    defaultMessage: 'A level compares a site with its own peak.',
  },
  fromCityHall: {
    id: 'weekend.fromCityHall',
    defaultMessage: 'Distances are from Seoul City Hall.',
  },
  offline: {
    id: 'weekend.offline',
    defaultMessage: 'Offline — showing the saved forecast',
  },
  notUpdated: {
    id: 'weekend.notUpdated',
    defaultMessage: 'Couldn’t update — showing the saved forecast',
  },
});

export function WeekendScreen({
  route: {params},
  navigation,
}: BottomTabScreenProps<TabParams, 'Weekend'>) {
  const intl = useIntl();
  const {now, source} = useCity();
  const {position} = useUserPosition();
  const today = seoulDate(now);

  const dates = (useForecastDates().data ?? []).filter(date => date >= today);
  const date =
    v.is(DateSchema, params?.date) && params.date >= today
      ? params.date
      : openingDate(dates, now);
  const region = REGIONS_BY_CODE.get(params?.region ?? '');
  const forecasts = useForecasts(date);
  const {error, retry} = forecasts;
  const {rows, waiting} = useSites(forecasts, region, position);

  const filters = (
    <View style={styles.filters}>
      <RegionFilter
        region={region}
        onChoose={code => navigation.setParams({region: code})}
      />
      <Text variant="detail" tone="muted">
        {[m.ownPeak, ...(position ? [] : [m.fromCityHall])]
          .map(note => intl.formatMessage(note))
          .join(' ')}
      </Text>
      <SourceTag values="other" />
      {error && rows.length > 0 && (
        <Notice
          text={intl.formatMessage(
            failureKindOf(error) === 'offline' ? m.offline : m.notUpdated,
          )}
          action={{
            label: intl.formatMessage(sharedMessages.retry),
            onPress: retry,
          }}
        />
      )}
    </View>
  );

  return (
    <Page
      title={intl.formatMessage(tabMessages.Weekend)}
      headerAction={
        <IconButton
          icon="share-outline"
          label={intl.formatMessage(sharedMessages.share)}
          disabled={waiting || rows.length === 0}
          onPress={() =>
            share(
              forecastSummary(intl, {
                forecasts: rows.map(row => row.forecast),
                date,
                region,
                source,
                now,
              }),
            )
          }
        />
      }>
      <ChoiceRow
        label={intl.formatMessage(m.date)}
        inset={MARGIN}
        choices={[...new Set([...dates, date])]
          .sort()
          .map(value => ({value, label: dateSeenFrom(intl, value, now)}))}
        chosen={date}
        onChoose={chosen => navigation.setParams({date: chosen})}
      />
      <List
        data={rows}
        keyExtractor={({forecast}) => forecast.siteId}
        renderItem={({item, index}) => (
          <SiteRow
            {...item}
            firstRough={item.forecast.rough && !rows[index - 1]?.forecast.rough}
            waiting={waiting}
          />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={<NoSites {...forecasts} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {gap: 8, paddingHorizontal: MARGIN, paddingTop: 6, paddingBottom: 4},
});
