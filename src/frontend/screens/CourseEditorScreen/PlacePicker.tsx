import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {Place} from '../../../core/wire/outings';
import {ListRow} from '../../components/ListRow';
import {Awaiting} from '../../components/Awaiting';
import {PageMessage} from '../../components/PageMessage';
import {SearchPage} from '../../components/SearchPage';
import {usePlaceSearch} from '../../hooks/api/places';
import {defineMessages} from '../../wording/defineMessages';
import {inLanguage, nameOf} from '../../wording/placeNames';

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
    error,
    isPlaceholderData,
    refetch,
  } = usePlaceSearch(query);

  function emptyList() {
    if (!query)
      return <PageMessage icon="search" text={intl.formatMessage(m.hint)} />;
    if (places && !isPlaceholderData)
      return <PageMessage icon="search" text={intl.formatMessage(m.nothing)} />;
    return <Awaiting error={error} onRetry={() => void refetch()} />;
  }

  return (
    <SearchPage
      label={intl.formatMessage(m.label)}
      query={typed}
      onQuery={setTyped}
      data={query ? places : []}
      keyExtractor={place => `${place.kind} ${place.refId}`}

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
  );
}
