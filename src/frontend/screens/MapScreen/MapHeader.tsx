import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {defineMessages} from '../../../core/wording/defineMessages';
import {IconButton} from '../../components/IconButton';
import {useRefresh} from '../../hooks/useFeed';
import {clamp} from '../../lib/clamp';
import {TARGET} from '../../lib/theme';
import {StatusPill} from './StatusPill';

const m = defineMessages({
  search: {id: 'map.search', defaultMessage: 'Search neighborhoods'},
});

const PULL_TO_REFRESH = 56;

export function MapHeader() {
  const intl = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const pulled = useSharedValue(0);

  const pull = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(10)
        .onUpdate(({translationY}) =>
          pulled.set(clamp(translationY / 2, 0, PULL_TO_REFRESH)),
        )
        .onEnd(({translationY}, finished) => {
          if (finished && translationY >= PULL_TO_REFRESH)
            scheduleOnRN(refresh);
        })
        .onFinalize(() => pulled.set(withTiming(0))),
    [pulled, refresh],
  );
  const pulledDown = useAnimatedStyle(() => ({
    transform: [{translateY: pulled.get()}],
  }));

  return (
    <GestureDetector gesture={pull}>
      <View
        collapsable={false}
        testID="map-header"
        style={[styles.header, {paddingTop: insets.top + 8}]}>
        <View style={styles.side} />
        <Animated.View style={[styles.middle, pulledDown]}>
          <StatusPill />
        </Animated.View>
        <View style={[styles.side, styles.right]}>
          <IconButton
            floating
            icon="search"
            label={intl.formatMessage(m.search)}
            onPress={() => navigation.navigate('Search')}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',

    gap: 6,
    paddingHorizontal: 10,
    zIndex: 1,
    userSelect: 'none',
  },
  // Equal sides centre the pill; the empty one gives way to large text.
  side: {flex: 1},
  right: {minWidth: TARGET, alignItems: 'flex-end'},
  middle: {flexShrink: 1},
});
