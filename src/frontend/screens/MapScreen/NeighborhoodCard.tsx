import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {hourLabel, hourOf} from '../../../core/seoulTime';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Chip} from '../../components/Chip';
import {AreaActions} from '../../components/city/AreaActions';
import {ReadingDetails} from '../../components/city/ReadingDetails';
import {StarButton} from '../../components/city/StarButton';
import {VerdictPanel} from '../../components/city/VerdictPanel';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {LevelLabel} from '../../components/LevelLabel';
import {Heading, Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useShownHour, type ShownHour} from '../../hooks/shownLevels';
import {useDaySentence} from '../../hooks/useDaySentence';
import {useShareArea} from '../../hooks/useShareArea';
import {useTapPause} from '../../hooks/useTapPause';
import type {Area} from '../../lib/area';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {shortNameOf} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';
import {steadinessText} from '../../wording/typicalWords';
import {DockedSheet} from './DockedSheet';
import {OtherAreas} from './OtherAreas';

const m = defineMessages({
  details: {
    id: 'card.details',
    defaultMessage: 'Details',
    description: 'A button that opens the area’s page',
  },
});

type Props = {area: Area; maxScale: number | undefined};

export function NeighborhoodCard({
  area,
  maxScale,
  maxHeight,
}: Props & {maxHeight: number}) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const {width} = useWindowDimensions();
  const onNow = useMapView(view => view.followed.slot === null);
  const name = shortNameOf(intl, area);
  useTapPause(area.id);

  return (
    <DockedSheet
      label={name}
      testID="place-card"
      contentKey={`${area.id} ${onNow} ${textScale} ${width}`}
      maxHeight={maxHeight}
      onClose={mapViewActions.deselect}>
      <View style={styles.titleRow}>
        <Heading maxScale={maxScale ? 1 : 1.5} style={styles.title}>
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
      <Body area={area} maxScale={maxScale} />
    </DockedSheet>
  );
}

function Body({area, maxScale}: Props) {
  const hour = useShownHour();
  return (
    <View style={styles.body}>
      <View style={styles.rows}>
        {hour ? (
          <AtHour area={area} hour={hour} maxScale={maxScale} />
        ) : (
          <AtNow area={area} maxScale={maxScale} />
        )}
      </View>
      <OtherAreas area={area} hour={hour} />
    </View>
  );
}

function useOpenDetails({id}: Area) {
  const navigation = useNavigation();
  return () => navigation.navigate('Neighborhood', {id});
}

function AtNow({area, maxScale}: Props) {
  return (
    <>
      <View style={[styles.answer, styles.spaced]}>
        <VerdictPanel
          area={area}
          rank="card"
          maxScale={maxScale}
          onPress={useOpenDetails(area)}
        />
        <ReadingDetails areaId={area.id} />
      </View>
      <Actions area={area} onShare={useShareArea(area).shareVerdict} />
    </>
  );
}

/** Leads with the chosen day; what is true now comes second, unless it would be out of sight. */
function AtHour({area, hour, maxScale}: Props & {hour: ShownHour}) {
  const intl = useIntl();
  const {weekOf, weekLoad} = useCity();
  const sentence = useDaySentence(area, hour);
  const {shareHour} = useShareArea(area);
  const {status} = weekLoad;
  const loaded = status === 'loaded';
  const typical = weekOf(area.id)[hour.rowSlot];
  const tight = maxScale !== undefined;
  const verdict = (
    <VerdictPanel
      area={area}
      rank="aside"
      maxScale={maxScale}
      onPress={useOpenDetails(area)}
    />
  );

  return (
    <>
      <View style={styles.answer}>
        {tight && verdict}
        <Text variant="label" maxScale={maxScale ?? 1.5} testID="day-sentence">
          {loaded
            ? sentence
            : intl.formatMessage(
                status === 'failed'
                  ? sharedMessages.weekFailed
                  : sharedMessages.loading,
              )}
        </Text>
        {!tight && verdict}
        {loaded && (
          <LevelLabel
            level={typical?.level}
            text={`${hourLabel(hourOf(hour.slot))} · ${steadinessText(intl, typical, hour.rowSlot)}`}
          />
        )}
      </View>
      <Actions
        area={area}
        onShare={() => shareHour(loaded && sentence, hour.rowSlot)}
      />
    </>
  );
}

function Actions({area, onShare}: {area: Area; onShare: () => void}) {
  const intl = useIntl();
  return (
    <View style={styles.actions}>
      <AreaActions area={area} onShare={onShare}>
        <Chip
          label={intl.formatMessage(m.details)}
          mark={<Icon name="stats-chart-outline" tone="accent" size={17} />}
          onPress={useOpenDetails(area)}
          style={styles.details}
        />
      </AreaActions>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    marginBottom: -2,
  },
  title: {flex: 1, paddingVertical: 2},
  body: {paddingBottom: 2},
  rows: {paddingHorizontal: 12},
  // As tall on Now as off it, so that the map holds still as a scrub begins.
  answer: {minHeight: 92, justifyContent: 'space-between', gap: 2},
  spaced: {gap: 5},
  actions: {marginTop: 1, marginBottom: -2},
  details: {flexGrow: 1, maxWidth: '100%'},
});
