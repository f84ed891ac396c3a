import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../../core/geometry';
import {areasContaining, nearestTo} from '../../../core/hitTest';
import {defineMessages} from '../../../core/wording/defineMessages';
import {LevelMark} from '../../components/LevelMark';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {shownLevelsAt, useShownHour} from '../../hooks/shownLevels';
import {useSelectArea} from '../../hooks/useSelectArea';
import {FLOATING_SHADOW} from '../../lib/theme';
import {readingText, usualText} from '../../wording/crowdWords';
import {distanceText} from '../../wording/distanceWords';
import {shortNameOf} from '../../wording/placeNames';

const m = defineMessages({
  inside: {
    id: 'here.inside',
    defaultMessage: 'You’re in {name}',
    description: 'The user’s position lies in this area; its level follows',
  },
  near: {
    id: 'here.near',
    defaultMessage: 'Nearest: {name}, {distance}',
    description: 'The user is in no area; the nearest one’s level follows',
  },
});

/** The area that the user stands in, or the nearest, with the level that the map shows. */
export function WhereYouAre({position}: {position: LatLng}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const city = useCity();
  const {areas, readings, now} = city;
  const hour = useShownHour();
  const selectArea = useSelectArea();

  const [inside] = areasContaining(areas, position);
  const nearest = nearestTo(
    position,
    inside ? [inside] : areas,
    each => each.centroid,
  );
  if (!nearest || city[hour ? 'weekLoad' : 'readingsLoad'].status !== 'loaded')
    return null;
  const {item: area, metres} = nearest;
  const shown = shownLevelsAt(city, hour?.rowSlot ?? null)(area.id);
  const level = hour
    ? usualText(intl, shown?.level)
    : readingText(intl, readings.get(area.id), now);
  const place = intl.formatMessage(inside ? m.inside : m.near, {
    name: shortNameOf(intl, area),
    distance: distanceText(intl, metres / 1000),
  });

  return (
    <Touchable
      testID="where-you-are"
      onPress={() => selectArea(area)}
      style={styles.target}>
      <View style={[styles.pill, {backgroundColor: colors.surface}]}>
        <LevelMark level={shown?.level} faded={shown?.stale} />
        <Text variant="tag" maxScale={1.5} style={styles.text}>
          {`${place} · ${level}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', paddingVertical: 6},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 16,
    boxShadow: FLOATING_SHADOW,
  },
  text: {flexShrink: 1},
});
