import Ionicons from '@expo/vector-icons/Ionicons';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import type {Colors} from '../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 22,
}: {
  name: IconName;
  tone?: keyof Colors;
  size?: number;
}) {
  const {colors} = useTheme();
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={[styles.box, {width: size, height: size}]}>
      <Ionicons
        name={name}
        size={size}
        color={colors[tone]}
        allowFontScaling={false}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
