import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {AwaitingAreas} from '../../components/city/AwaitingAreas';
import {ListRow} from '../../components/ListRow';
import {FeedNotices} from '../../components/city/FeedNotices';
import {PageMessage} from '../../components/PageMessage';
import {CurrentLevel} from '../../components/city/CurrentLevel';
import {SearchPage} from '../../components/SearchPage';
import {useCity} from '../../contexts/CityContext';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {defineMessages} from '../../wording/defineMessages';
import {nameOf, subtitleOf} from '../../wording/placeNames';
import {BACK_TO_MAP} from '../../navigation/routes';
import {matchingAreas} from './matchingAreas';

const m = defineMessages({
  label: {id: 'search.label', defaultMessage: 'Neighborhood or district'},
  nothing: {
    id: 'search.nothing',
    defaultMessage: 'No neighborhood matches. Try its Korean or English name.',
  },
});

export function SearchScreen() {
  const intl = useIntl();
  const navigation = useNavigation();
  const {areas} = useCity();
  const selectArea = useSelectArea();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => matchingAreas(areas, query, area => nameOf(intl, area)),
    [areas, query, intl],
  );

  function showOnMap(area: Area | undefined) {
    if (!area) return;
    selectArea(area);
    navigation.dispatch(BACK_TO_MAP);
  }

  return (
    <SearchPage
      label={intl.formatMessage(m.label)}
      query={query}
      onQuery={setQuery}
      onSubmit={() => query.trim() && showOnMap(found[0])}
      data={found}
      keyExtractor={area => area.id}

      ListHeaderComponent={FeedNotices}
      ListEmptyComponent={
        areas.length ? (
          <PageMessage icon="search" text={intl.formatMessage(m.nothing)} />
        ) : (
          AwaitingAreas
        )
      }
      renderItem={({item: area}) => (
        <ListRow
          title={nameOf(intl, area)}
          subtitle={subtitleOf(intl, area)}
          testID="search-result"
          onPress={() => showOnMap(area)}>
          <CurrentLevel areaId={area.id} />
        </ListRow>
      )}
    />
  );
}
