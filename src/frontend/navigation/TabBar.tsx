import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../contexts/ThemeContext';
import {PAGE_WIDTH} from '../lib/theme';
import {tabMessages} from '../wording/sharedMessages';
import type {TabParams} from './routes';

const ICONS = {
  Map: {current: 'map', other: 'map-outline'},
  Weekend: {current: 'sunny', other: 'sunny-outline'},
  Stars: {current: 'star', other: 'star-outline'},
  Courses: {current: 'trail-sign', other: 'trail-sign-outline'},
  Settings: {current: 'settings', other: 'settings-outline'},
} as const;

/** The longest label at normal size, with its margins. */
const LABEL_WIDTH = 56;

/** The library's bar has a fixed height, which clips large text. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const intl = useIntl();
  const {colors} = useTheme();
  const tabWidth =
    Math.min(PAGE_WIDTH, useWindowDimensions().width) / state.routes.length;

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const current = index === state.index;
          const tone = current ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(name, route.params)}
              style={[styles.tab, {width: tabWidth}]}>
              <Icon
                name={ICONS[name][current ? 'current' : 'other']}
                tone={tone}
              />
              <Text
                variant="caption"
                tone={tone}
                maxScale={tabWidth / LABEL_WIDTH}
                numberOfLines={1}>
                {intl.formatMessage(tabMessages[name])}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  tabs: {flexDirection: 'row', justifyContent: 'center'},
  tab: {alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 5},
});
