import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {foundPlaceOf} from '../../../core/placeSearch/foundPlaces';
import type {Hit} from '../../../core/placeSearch/searchIndex';
import {romanised} from '../../../core/romanised';
import {PlaceSchema, type Place} from '../../../core/wire/outings';
import type {FoundPlace} from '../../../core/wire/places';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Awaiting} from '../../components/Awaiting';
import {AwaitingAreas} from '../../components/city/AwaitingAreas';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PageMessage} from '../../components/PageMessage';
import {SearchPage} from '../../components/SearchPage';
import {useCity} from '../../contexts/CityContext';
import {useFoundPlaces} from '../../hooks/api/places';
import type {Area} from '../../lib/area';
import {MARGIN} from '../../lib/theme';
import {failureText} from '../../wording/failureWords';
import {foundAreaText} from '../../wording/foundWords';
import {inLanguage} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  label: {
    id: 'picker.label',
    defaultMessage: 'Search places',
    description: 'In the empty search field of a course',
  },
  hint: {
    id: 'picker.hint',
    defaultMessage:
      'Find a neighborhood or a tourist site by its name, a landmark, a station or its region.',
  },
  nothing: {
    id: 'picker.nothing',
    defaultMessage: 'No place matches. Try a landmark, a station or a region.',
  },
  neighborhood: {
    id: 'picker.neighborhood',
    defaultMessage: 'Neighborhood',
    description: 'The kind of a result: one of the areas on the map',
  },
  site: {
    id: 'picker.site',
    defaultMessage: 'Tourist site',
    description: 'The kind of a result: one of the sites on the Weekend tab',
  },
  unlocated: {
    id: 'picker.unlocated',
    defaultMessage: "No known position, so it can't be a stop",
  },
  noSites: {
    id: 'picker.noSites',
    defaultMessage: "Tourist sites couldn't be searched. {reason}",
    description:
      'Under the neighborhoods that were found. The reason is a whole sentence.',
  },
});

type Found = Hit<Area | FoundPlace>;

function PlaceRow({hit, onPress}: {hit: Found; onPress: () => void}) {
  const intl = useIntl();
  const {kind, name, locality, localityKo, rough} = foundPlaceOf(hit);
  const where = inLanguage(intl, locality, localityKo);
  return (
    <ListRow
      {...foundAreaText(intl, hit.place, hit.foundBy)}
      {...(kind === 'site' && intl.locale !== 'ko' && {note: romanised(name)})}
      subtitle={
        rough
          ? `${where} · ${intl.formatMessage(m.unlocated)}`
          : `${intl.formatMessage(m[kind])} · ${where}`
      }
      muted={rough}
      testID="place-result"
      onPress={rough ? undefined : onPress}
    />
  );
}

export function PlacePicker({onPick}: {onPick: (place: Place) => void}) {
  const intl = useIntl();
  const {areas} = useCity();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const {hits, sitesAreIn, error, retry} = useFoundPlaces(query);

  function pick(hit: Found | undefined) {
    const place = hit && foundPlaceOf(hit);
    if (place && !place.rough) onPick(v.parse(PlaceSchema, place));
  }

  function footer() {
    if (!query)
      return <PageMessage icon="search" text={intl.formatMessage(m.hint)} />;
    if (areas.length === 0) return <AwaitingAreas />;
    if (sitesAreIn) {
      return hits.length > 0 ? null : (
        <PageMessage icon="search" text={intl.formatMessage(m.nothing)} />
      );
    }
    if (!error) return <Awaiting error={null} onRetry={retry} />;
    return (
      <View style={styles.notice}>
        <Notice
          text={intl.formatMessage(m.noSites, {
            reason: failureText(intl, error),
          })}
          action={{
            label: intl.formatMessage(sharedMessages.retry),
            onPress: retry,
          }}
        />
      </View>
    );
  }

  return (
    <SearchPage
      label={intl.formatMessage(m.label)}
      query={typed}
      onQuery={setTyped}
      // Until the sites are in, a better match may be on its way.
      onSubmit={() => (sitesAreIn || error) && pick(hits[0])}
      data={hits}
      keyExtractor={({place}) => ('id' in place ? place.id : place.refId)}
      ListFooterComponent={footer()}
      renderItem={({item}) => (
        <PlaceRow hit={item} onPress={() => pick(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({notice: {padding: MARGIN}});
