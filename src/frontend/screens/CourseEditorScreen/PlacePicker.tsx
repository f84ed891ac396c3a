import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {MAX_QUERY_LENGTH, type Place} from '../../../core/wire/outings';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {Awaiting, PageMessage} from '../../components/PageMessage';
import {TextField} from '../../components/TextField';
import {usePlaceSearch} from '../../hooks/api/places';
import {defineMessages} from '../../lib/defineMessages';
import {inLanguage, nameOf} from '../../lib/placeNames';

const m = defineMessages({
  label: {id: 'picker.label', defaultMessage: 'Search places'},
  hint: {
    id: 'picker.hint',
    defaultMessage:
      'Find a neighborhood by name, or a tourist site by its Korean name or its region.',
  },
  nothing: {
    id: 'picker.nothing',
    defaultMessage: 'No place matches. Tourist sites go by their Korean names.',
  },
  neighborhood: {id: 'picker.neighborhood', defaultMessage: 'Neighborhood'},
  site: {id: 'picker.site', defaultMessage: 'Tourist site'},
});

export function PlacePicker({onPick}: {onPick: (place: Place) => void}) {
  const intl = useIntl();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const {
    data: places,
    isError,
    isPlaceholderData,
    refetch,
  } = usePlaceSearch(query);
  const label = intl.formatMessage(m.label);

  function emptyList() {
    if (!query)
      return <PageMessage icon="search" text={intl.formatMessage(m.hint)} />;
    if (places && !isPlaceholderData)
      return <PageMessage icon="search" text={intl.formatMessage(m.nothing)} />;
    return <Awaiting failed={isError} onRetry={() => void refetch()} />;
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
          value={typed}
          onChangeText={setTyped}
        />
      }>
      <FlashList
        data={query ? places : []}
        keyExtractor={place => `${place.kind} ${place.refId}`}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={emptyList()}
        renderItem={({item: place}) => (
          <ListRow
            title={nameOf(intl, place)}
            subtitle={`${intl.formatMessage(m[place.kind])} · ${inLanguage(intl, place.locality, place.localityKo)}`}
            testID="place-result"
            onPress={() => onPick(place)}
          />
        )}
      />
    </Page>
  );
}
