import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {distanceKm} from '../../../core/geometry';
import {defineMessages} from '../../../core/wording/defineMessages';
import {AwaitingAreas} from '../../components/city/AwaitingAreas';
import {CurrentLevel} from '../../components/city/CurrentLevel';
import {FeedNotices} from '../../components/city/FeedNotices';
import {ListRow} from '../../components/ListRow';
import {PageMessage} from '../../components/PageMessage';
import {SearchPage} from '../../components/SearchPage';
import {useCity} from '../../contexts/CityContext';
import {useSelectArea} from '../../hooks/useSelectArea';
import {useUserPosition} from '../../hooks/useUserPosition';
import type {Area} from '../../lib/area';
import {BACK_TO_MAP} from '../../navigation/routes';
import {distanceText} from '../../wording/distanceWords';
import {foundAreaText} from '../../wording/foundWords';
import {categoryWord, inLanguage} from '../../wording/placeNames';
import {useListedAreas} from './useListedAreas';

const m = defineMessages({
  label: {
    id: 'search.label',
    defaultMessage: 'Place or station',
    description: 'In the empty search field',
  },
  nothing: {
    id: 'search.nothing',
    defaultMessage:
      'No neighborhood matches. Try a landmark or a subway station near it.',
  },
});

export function SearchScreen() {
  const intl = useIntl();
  const navigation = useNavigation();
  const {areas} = useCity();
  const selectArea = useSelectArea();
  const [query, setQuery] = useState('');
  const {position} = useUserPosition();
  const found = useListedAreas(query, position);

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
      onSubmit={() => query.trim() && showOnMap(found[0]?.place)}
      data={found}
      keyExtractor={({place}) => place.id}
      ListHeaderComponent={FeedNotices}
      ListEmptyComponent={
        areas.length ? (
          <PageMessage icon="search" text={intl.formatMessage(m.nothing)} />
        ) : (
          AwaitingAreas
        )
      }
      renderItem={({item: {place: area, foundBy}}) => (
        <ListRow
          {...foundAreaText(intl, area, foundBy)}
          subtitle={[
            categoryWord(intl, area.category),
            position
              ? distanceText(intl, distanceKm(position, area.centroid))
              : inLanguage(intl, area.district, area.districtKo),
          ]
            .filter(Boolean)
            .join(' · ')}
          testID="search-result"
          onPress={() => showOnMap(area)}>
          <CurrentLevel areaId={area.id} />
        </ListRow>
      )}
    />
  );
}
