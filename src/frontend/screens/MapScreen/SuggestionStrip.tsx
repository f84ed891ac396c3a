import {memo, useDeferredValue, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {freshLevel} from '../../../core/freshness';
import type {Level} from '../../../core/levels';
import {hourOf, type Slot} from '../../../core/seoulTime';
import {isNight, suggestAreas} from '../../../core/suggestions';
import {Chip} from '../../components/Chip';
import {LevelMark} from '../../components/LevelMark';
import {Heading, Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {shownLevelsAt} from '../../hooks/shownLevels';
import {useMapView} from '../../stores/mapView';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {levelWord, usualText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {nameOf} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';
import {TARGET} from '../../lib/theme';
import {slotText} from '../../wording/timeWords';
import {DockedSheet} from './DockedSheet';

const m = defineMessages({
  label: {id: 'strip.label', defaultMessage: 'Suggestions'},
  quietest: {id: 'strip.quietest', defaultMessage: 'Quietest now'},
  crowded: {id: 'strip.crowded', defaultMessage: 'Crowded right now'},
  usuallyQuietest: {
    id: 'strip.usuallyQuietest',
    defaultMessage: 'Usually quietest, {slot}',
  },
  usuallyCrowded: {
    id: 'strip.usuallyCrowded',
    defaultMessage: 'Usually crowded, {slot}',
  },
  nowhere: {
    id: 'strip.nowhere',
    defaultMessage: 'Nowhere is crowded right now',
  },
  usuallyNowhere: {
    id: 'strip.usuallyNowhere',
    defaultMessage: 'Nowhere is usually crowded then',
  },
});

type Props = {folded: boolean; wide: boolean};

export function SuggestionStrip({folded, wide}: Props) {
  const intl = useIntl();
  const {textScale} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <DockedSheet
      label={intl.formatMessage(m.label)}
      testID="suggestion-strip"
      contentKey={`${folded} ${textScale} ${width}`}>
      <SuggestionsAtChosenHour folded={folded} wide={wide} />
    </DockedSheet>
  );
}

/** The map comes first: in a fast scrub the strip skips the hours that there is no time for. */
function SuggestionsAtChosenHour(props: Props) {
  const slot = useDeferredValue(useMapView(view => view.slot));
  return <Suggestions {...props} slot={slot} />;
}

const Suggestions = memo(function Suggestions({
  folded,
  wide,
  slot,
}: Props & {slot: Slot | null}) {
  const intl = useIntl();
  const {areas, readings, weekOf, nowSlot} = useCity();
  const middle = useMapView(view => view.middle);
  const selectArea = useSelectArea();
  const scroller = useRef<ScrollView>(null);
  useEffect(
    () => scroller.current?.scrollTo({x: 0, animated: false}),
    [middle],
  );

  const shown = shownLevelsAt({readings, weekOf}, slot);
  const levelOf = ({id}: Area) => freshLevel(shown(id));

  const hour = hourOf(slot ?? nowSlot);
  const night = isNight(hour);
  const suggestions = suggestAreas(areas, levelOf, hour, middle);
  const title =
    slot === null
      ? intl.formatMessage(night ? m.crowded : m.quietest)
      : intl.formatMessage(night ? m.usuallyCrowded : m.usuallyQuietest, {
          slot: slotText(intl, slot),
        });

  function emptyText() {
    if (areas.some(levelOf))
      return intl.formatMessage(slot === null ? m.nowhere : m.usuallyNowhere);
    return slot === null
      ? intl.formatMessage(sharedMessages.noReadings)
      : usualText(intl, undefined);
  }

  return (
    <View style={folded ? styles.folded : styles.open}>
      <Heading variant="tag" tone="muted" maxScale={1.5} style={styles.inset}>
        {title}
      </Heading>
      {!folded && suggestions.length === 0 && (
        <View style={[styles.inset, styles.empty]}>
          <Text variant="detail">{emptyText()}</Text>
        </View>
      )}
      {!folded && suggestions.length > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          // A mouse cannot swipe.
          showsHorizontalScrollIndicator={wide}
          contentContainerStyle={styles.chips}>
          {suggestions.map(({area, level}, place) => (
            // Keyed by place: a step rewords the chips, which is cheaper than making new ones.
            <Suggestion
              key={place}
              area={area}
              level={level}
              onPress={selectArea}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const Suggestion = memo(function Suggestion({
  area,
  level,
  onPress,
}: {
  area: Area;
  level: Level;
  onPress: (area: Area) => void;
}) {
  const intl = useIntl();
  const name = nameOf(intl, area);
  return (
    <Chip
      label={name}
      aria-label={`${name}, ${levelWord(intl, level)}`}
      mark={<LevelMark level={level} />}
      onPress={() => onPress(area)}
    />
  );
});

const styles = StyleSheet.create({
  open: {paddingTop: 8, paddingBottom: 4},
  folded: {paddingVertical: 7},
  inset: {paddingHorizontal: 14},
  empty: {minHeight: TARGET, justifyContent: 'center'},
  chips: {gap: 6, paddingHorizontal: 10},
});
