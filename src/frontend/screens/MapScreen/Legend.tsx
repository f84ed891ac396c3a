import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {LEVELS} from '../../../core/levels';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord} from '../../../core/wording/levelWords';
import {HatchedRect} from '../../components/HatchedRect';
import {DOT_RADII} from '../../components/map/paints';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {rowSlotOf, shownLevelsAt} from '../../hooks/shownLevels';
import {LEVEL_SWATCHES} from '../../lib/theme';
import {useMapView} from '../../stores/mapView';
import {usualText} from '../../wording/crowdWords';

const m = defineMessages({
  approximate: {
    id: 'map.approximate',
    defaultMessage: 'Outlines are approximate',
    description: 'In the legend, while each area is drawn as an oval',
  },
  unusual: {
    id: 'map.unusual',
    defaultMessage: 'Unusual crowd',
    description:
      'In the legend, beside the ring that marks a crowd far above the usual',
  },
});

export const Legend = memo(function Legend() {
  const intl = useIntl();
  const {colors} = useTheme();
  const city = useCity();
  const {areas, approximateOutlines} = city;
  const onNow = useMapView(view => view.slot === null);
  const {status} = onNow ? city.readingsLoad : city.weekLoad;
  // What has not been loaded is not known to be missing.
  const missing = useMapView(view => {
    const shown = shownLevelsAt(city, rowSlotOf(view, city));
    return status === 'loaded' && !areas.every(({id}) => shown(id));
  });

  return (
    <View testID="legend" style={styles.items}>
      {LEVELS.map(level => {
        const {fill, edge} = LEVEL_SWATCHES[level];
        const size = DOT_RADII[level] * 2 + 1;
        return (
          <View key={level} style={styles.item}>
            <View
              style={[
                styles.dot,
                {
                  width: size,
                  height: size,
                  backgroundColor: fill,
                  borderColor: edge,
                },
              ]}
            />
            <Text variant="caption">{levelWord(intl, level)}</Text>
          </View>
        );
      })}
      {onNow && city.unusualIds.size > 0 && (
        <View style={styles.item}>
          <View style={[styles.ring, {borderColor: colors.danger}]} />
          <Text variant="caption">{intl.formatMessage(m.unusual)}</Text>
        </View>
      )}
      {missing && (
        <View style={styles.item}>
          <Svg width={12} height={12} aria-hidden>
            <HatchedRect x={0} y={0} width={12} height={12} />
          </Svg>
          <Text variant="caption">
            {onNow ? levelWord(intl, undefined) : usualText(intl, undefined)}
          </Text>
        </View>
      )}
      {approximateOutlines && (
        <Text variant="caption" tone="muted">
          {intl.formatMessage(m.approximate)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 4},
  ring: {width: 16, height: 16, borderRadius: 8, borderWidth: 2.5},
  dot: {borderRadius: 9, borderWidth: 1},
});
