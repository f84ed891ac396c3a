import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {LevelLabel} from '../../components/LevelLabel';
import {ReadingDetails} from '../../components/city/ReadingDetails';
import {StarButton} from '../../components/city/StarButton';
import {Heading, Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {useVerdict} from '../../hooks/useVerdict';
import type {Area} from '../../lib/area';
import {recordedText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {nameOf} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';
import {slotText} from '../../wording/timeWords';
import {DockedSheet} from './DockedSheet';

const m = defineMessages({
  details: {id: 'card.details', defaultMessage: 'Details'},
  alsoHere: {id: 'card.alsoHere', defaultMessage: 'Also here'},
  verdictIsNow: {
    id: 'card.verdictIsNow',
    defaultMessage: 'Right now: {verdict}',
  },
});

export function NeighborhoodCard({
  area,
  maxHeight,
}: {
  area: Area;
  maxHeight: number;
}) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {textScale} = useTheme();
  const {width} = useWindowDimensions();
  const name = nameOf(intl, area);
  const openDetails = () => navigation.navigate('Neighborhood', {id: area.id});
  // Where the card has to scroll, the verdict is what stays in sight.
  const verdictFirst = textScale > 1.3;
  const nameTakesRoom = name.length * textScale > 48;

  return (
    <DockedSheet
      label={name}
      testID="place-card"
      contentKey={`${name} ${textScale} ${width}`}
      maxHeight={maxHeight}
      onClose={mapViewActions.deselect}>
      <View style={styles.card}>
        <View style={styles.titleRow}>
          <Heading
            variant={nameTakesRoom ? 'tag' : 'heading'}
            maxScale={1.5}
            style={styles.title}>
            {name}
          </Heading>
          <StarButton areaId={area.id} />
          <IconButton
            icon="close"
            tone="muted"
            label={intl.formatMessage(sharedMessages.close)}
            onPress={mapViewActions.deselect}
          />
        </View>
        {!verdictFirst && <ShownLevel areaId={area.id} />}
        <View style={styles.buttons}>
          <VerdictButton areaId={area.id} onPress={openDetails} />
          <Button
            kind="secondary"
            label={intl.formatMessage(m.details)}
            onPress={openDetails}
            style={styles.details}
          />
        </View>
        {verdictFirst && <ShownLevel areaId={area.id} />}
      </View>
      <OthersHere area={area} />
    </DockedSheet>
  );
}

function ShownLevel({areaId}: {areaId: string}) {
  const intl = useIntl();
  const {weekOf} = useCity();
  const slot = useMapView(view => view.slot);
  if (slot === null) return <ReadingDetails areaId={areaId} />;
  const typical = weekOf(areaId)[slot];
  return (
    <View>
      <LevelLabel
        strong
        level={typical?.level}
        text={recordedText(intl, typical, slot)}
      />
      <Text variant="detail" tone="muted">
        {slotText(intl, slot, 'long')}
      </Text>
    </View>
  );
}

function VerdictButton({
  areaId,
  onPress,
}: {
  areaId: string;
  onPress: () => void;
}) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const {verdict, text} = useVerdict(areaId);
  const typical = useMapView(view => view.slot !== null);
  // Beside another hour's level, a verdict without "now" in it could be misread.
  const timeless = !['quieterLater', 'unknownLater', 'lastSeen'].includes(
    verdict.kind,
  );
  return (
    <Button
      kind={
        verdict.kind === 'lastSeen' || verdict.kind === 'noData'
          ? 'muted'
          : 'primary'
      }
      label={
        typical && timeless
          ? intl.formatMessage(m.verdictIsNow, {verdict: text})
          : text
      }
      testID="verdict"
      onPress={onPress}
      style={[styles.verdict, {flexBasis: 190 * textScale}]}
    />
  );
}

function OthersHere({area}: {area: Area}) {
  const intl = useIntl();
  const {areasById} = useCity();
  const ids = useMapView(view => view.idsAtPoint);
  const others = ids.flatMap(id =>
    id === area.id ? [] : (areasById.get(id) ?? []),
  );
  if (others.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.others}
      contentContainerStyle={styles.othersRow}>
      <Text variant="tag" tone="muted">
        {intl.formatMessage(m.alsoHere)}
      </Text>
      {others.map(other => (
        <Chip
          key={other.id}
          label={nameOf(intl, other)}
          onPress={() => mapViewActions.select(other.id, ids)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 14, paddingTop: 4, paddingBottom: 6},
  titleRow: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  title: {flex: 1, paddingVertical: 4},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 8,
    marginBottom: 4,
  },
  verdict: {flexGrow: 100, paddingHorizontal: 10},
  details: {flexGrow: 1, paddingHorizontal: 12},
  others: {marginTop: -6},
  othersRow: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingBottom: 2,
  },
});
