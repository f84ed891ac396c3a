import {StackActions, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {MAX_QUERY_LENGTH} from '../../../core/wire/outings';
import {AwaitingAreas} from '../../components/AwaitingAreas';
import {ListRow} from '../../components/ListRow';
import {LiveNotes} from '../../components/LiveNotes';
import {Page} from '../../components/Page';
import {PageMessage} from '../../components/PageMessage';
import {ReadingLine} from '../../components/ReadingLine';
import {TextField} from '../../components/TextField';
import {useCity} from '../../contexts/CityContext';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {defineMessages} from '../../lib/defineMessages';
import {nameOf, subtitleOf} from '../../lib/placeNames';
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
  const label = intl.formatMessage(m.label);

  function showOnMap(area: Area | undefined) {
    if (!area) return;
    selectArea(area);
    navigation.dispatch(StackActions.popTo('Home', {screen: 'Map'}));
  }

  return (
    <Page
      stacked
      title={
        <TextField
          autoFocus
          label={label}
          placeholder={label}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && showOnMap(found[0])}
        />
      }>
      <FlashList
        data={found}
        keyExtractor={area => area.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={LiveNotes}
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
            <ReadingLine areaId={area.id} />
          </ListRow>
        )}
      />
    </Page>
  );
}
