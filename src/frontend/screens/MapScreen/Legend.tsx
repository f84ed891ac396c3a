import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {LEVELS} from '../../../core/levels';
import {HatchedRect} from '../../components/HatchedRect';
import {DOT_RADII} from '../../components/map/scene';
import {Text} from '../../components/Text';
import {useCity} from '../../contexts/CityContext';
import {shownLevelsAt} from '../../hooks/shownLevels';
import {useMapView} from '../../stores/mapView';
import {levelWord, usualText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {LEVEL_SWATCHES} from '../../lib/theme';

const m = defineMessages({
  approximate: {
    id: 'map.approximate',
    defaultMessage: 'Outlines are approximate',
  },
});

export function Legend() {
  const intl = useIntl();
  const {areas, readings, weekOf, approximateOutlines} = useCity();
  const missing = useMapView(({slot}) => {
    const shown = shownLevelsAt({readings, weekOf}, slot);
    if (areas.every(({id}) => shown(id))) return null;
    return slot === null ? 'live' : 'typical';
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
      {missing && (
        <View style={styles.item}>
          <Svg width={12} height={12} aria-hidden>
            <HatchedRect x={0} y={0} width={12} height={12} />
          </Svg>
          <Text variant="caption">
            {missing === 'live'
              ? levelWord(intl, undefined)
              : usualText(intl, undefined)}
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
}

const styles = StyleSheet.create({
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 4},
  dot: {borderRadius: 9, borderWidth: 1},
});
