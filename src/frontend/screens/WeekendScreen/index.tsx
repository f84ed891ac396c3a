import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {CITY_HALL} from '../../../core/geometry';
import {REGIONS_BY_CODE} from '../../../core/regions';
import {seoulDate} from '../../../core/seoulTime';
import {nearestFirst, openingDate} from '../../../core/weekend';
import {DateSchema} from '../../../core/wire/fields';
import {ChoiceRow} from '../../components/ChoiceRow';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {List} from '../../components/List';
import {Page} from '../../components/Page';
import {Awaiting} from '../../components/Awaiting';
import {PageMessage} from '../../components/PageMessage';
import {SourceTag} from '../../components/city/SourceTag';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useForecastDates, useForecasts} from '../../hooks/api/forecasts';
import {useUserPosition} from '../../hooks/useUserPosition';
import {defineMessages} from '../../wording/defineMessages';
import {share} from '../../services/share';
import {sharedMessages, tabMessages} from '../../wording/sharedMessages';
import {MARGIN} from '../../lib/theme';
import {dateText} from '../../wording/timeWords';
import type {TabParams} from '../../navigation/routes';
import {forecastSummary} from './forecastSummary';
import {RegionFilter} from './RegionFilter';
import {SiteRow} from './SiteRow';

const m = defineMessages({
  date: {id: 'weekend.date', defaultMessage: 'Date'},
  share: {id: 'weekend.share', defaultMessage: 'Share'},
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
});

export function WeekendScreen({
  route: {params},
  navigation,
}: BottomTabScreenProps<TabParams, 'Weekend'>) {
  const intl = useIntl();
  const {now, source} = useCity();
  const {position} = useUserPosition();
  const datesQuery = useForecastDates();

  const dates = (datesQuery.data ?? []).filter(date => date >= seoulDate(now));
  const date = v.is(DateSchema, params?.date)
    ? params.date
    : openingDate(dates, now);
  const region = REGIONS_BY_CODE.get(params?.region ?? '');
  const {data: forecasts, error, refetch} = useForecasts(date);

  const sorted = useMemo(
    () => nearestFirst(forecasts ?? [], position ?? CITY_HALL),
    [forecasts, position],
  );
  const sites = useMemo(
    () =>
      region
        ? sorted.filter(({forecast}) => forecast.regionCode === region.code)
        : sorted,
    [sorted, region],
  );

  function retry() {
    void datesQuery.refetch();
    void refetch();
  }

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
      {error && forecasts && (
        <Notice
          text={intl.formatMessage(m.offline)}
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
          label={intl.formatMessage(m.share)}
          disabled={sites.length === 0}
          onPress={() =>
            share(
              forecastSummary(intl, {
                forecasts: sites.map(site => site.forecast),
                date,
                region,
                source,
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
          .map(value => ({value, label: dateText(intl, value)}))}
        chosen={date}
        onChoose={chosen => navigation.setParams({date: chosen})}
      />
      <List
        data={sites}
        keyExtractor={({forecast}) => forecast.siteId}
        renderItem={({item}) => (
          <SiteRow forecast={item.forecast} km={item.km} />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          forecasts ? (
            <PageMessage
              icon="calendar-outline"
              text={intl.formatMessage(sharedMessages.noForecast)}
            />
          ) : (
            <Awaiting error={error} onRetry={retry} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {gap: 8, paddingHorizontal: MARGIN, paddingTop: 6, paddingBottom: 4},
});
