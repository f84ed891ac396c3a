import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  FORECAST_LEVELS,
  LEVELS,
  type ForecastLevel,
  type Level,
} from '../../core/levels';
import {useTheme} from '../contexts/ThemeContext';
import {FORECAST_SWATCHES, LEVEL_SWATCHES} from '../lib/theme';

const SWATCHES = {...LEVEL_SWATCHES, ...FORECAST_SWATCHES};

type Props = {
  level: Level | ForecastLevel | undefined;
  faded?: boolean;
  small?: boolean;
};

/** A level's colour, and bars that say the same without it. */
export const LevelMark = memo(function LevelMark({level, faded, small}: Props) {
  const {colors, textScale} = useTheme();
  const scale = Math.min(textScale, 1.5) * (small ? 0.8 : 1);
  const {fill, edge} = SWATCHES[level ?? 'none'];
  const steps: readonly unknown[] = FORECAST_LEVELS.some(each => each === level)
    ? FORECAST_LEVELS
    : LEVELS;
  const lit = steps.indexOf(level);
  return (
    <View aria-hidden style={[styles.row, faded && styles.faded]}>
      <View
        style={[
          styles.dot,
          {
            width: 13 * scale,
            height: 13 * scale,
            backgroundColor: fill,
            borderColor: edge,
          },
        ]}
      />
      {steps.map((_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              width: 2.5 * scale,
              height: (4 + index * 3) * scale,
              backgroundColor: index <= lit ? colors.text : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 1.5},
  faded: {opacity: 0.45},
  dot: {borderRadius: 10, borderWidth: 1, marginRight: 3},
  bar: {borderRadius: 1},
});
