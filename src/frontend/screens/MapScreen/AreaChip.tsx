import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Level} from '../../../core/levels';
import {levelWord} from '../../../core/wording/levelWords';
import {LevelMark} from '../../components/LevelMark';
import {Text} from '../../components/Text';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';
import {shortNameOf} from '../../wording/placeNames';

type Props = {
  area: Area;
  level: Level | undefined;
  caption: string;
  current?: boolean;
  maxScale?: number;
  onPress: (area: Area) => void;
  style?: TouchableProps['style'];
};

/** Another area to look at: its name over its level and a few words. */
export const AreaChip = memo(function AreaChip({
  area,
  level,
  caption,
  current,
  maxScale,
  onPress,
  style,
}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const name = shortNameOf(intl, area);

  return (
    <Touchable
      aria-label={[name, level && levelWord(intl, level), caption]
        .filter(Boolean)
        .join(', ')}
      aria-current={current}
      onPress={() => onPress(area)}
      style={[styles.target, style]}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: colors.sunken,
            borderColor: current ? colors.accent : colors.sunken,
          },
        ]}>
        <Text variant="tag" maxScale={maxScale}>
          {name}
        </Text>
        <View style={styles.caption}>
          {level && <LevelMark small level={level} />}
          <Text variant="caption" tone="muted" maxScale={maxScale}>
            {caption}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {paddingVertical: 2},
  chip: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 2,
  },
  caption: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
