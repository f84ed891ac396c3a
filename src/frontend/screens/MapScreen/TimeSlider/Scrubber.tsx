import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Adjustable} from '../../../components/Adjustable';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../../hooks/useMapView';
import {defineMessages} from '../../../lib/defineMessages';
import {tick} from '../../../lib/haptics';
import type {Bars} from './bars';
import {Bubble} from './Bubble';
import {PLAY_BUTTON_SPACE, PlayButton} from './PlayButton';
import {stopText} from './stopText';
import {choiceAtStop, LAST_STOP, timelineOf} from './timeline';
import {TrackChart} from './TrackChart';
import {GROUND_Y, THUMB_OVERHANG, type Track} from './trackLayout';
import {useScrub} from './useScrub';

const m = defineMessages({label: {id: 'slider.label', defaultMessage: 'Time'}});

const THUMB_MARGIN = 5;

export function Scrubber({track, bars}: {track: Track; bars: Bars}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {nowSlot} = useCity();
  const chosenDay = useMapView(view => view.day);
  const slot = useMapView(view => view.slot);
  const {day, firstSlot, stop} = timelineOf({day: chosenDay, slot}, nowSlot);

  const onStep = useCallback(
    (reached: number) => {
      mapViewActions.chooseTime(choiceAtStop({day, firstSlot}, reached));
      tick();
    },
    [day, firstSlot],
  );
  const {gesture, thumbX, held} = useScrub(track, stop, onStep);

  const thumbWidth = track.barWidth + 2 * THUMB_MARGIN;
  const thumbPlace = useAnimatedStyle(() => ({
    transform: [{translateX: thumbX.get() - thumbWidth / 2}],
  }));
  const thumbGrip = useAnimatedStyle(() => ({
    opacity: withTiming(held.get() ? 0.22 : 0, {duration: 100}),
  }));

  return (
    <View>
      <Bubble
        text={stopText(intl, bars, slot, 'short')}
        thumbX={thumbX}
        held={held}
        trackLeft={PLAY_BUTTON_SPACE}
        width={track.width + PLAY_BUTTON_SPACE}
      />
      <View style={styles.row}>
        <PlayButton />
        <Adjustable
          testID="time-slider"
          label={intl.formatMessage(m.label)}
          value={stop}
          last={LAST_STOP}
          pageStep={6}
          valueText={stopText(intl, bars, slot, 'long')}
          onChange={onStep}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <TrackChart
                track={track}
                bars={bars}
                firstSlot={firstSlot}
                nowSlot={nowSlot}
                crossesMidnight={day === 'next'}
              />
              <Animated.View
                testID="time-thumb"
                style={[
                  styles.thumb,
                  {width: thumbWidth, borderColor: colors.accent},
                  thumbPlace,
                ]}>
                <Animated.View
                  style={[
                    styles.grip,
                    {backgroundColor: colors.accent},
                    thumbGrip,
                  ]}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </Adjustable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  thumb: {
    position: 'absolute',
    top: 0,
    height: GROUND_Y + THUMB_OVERHANG,
    borderRadius: 8,
    borderWidth: 2.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  grip: {flex: 1},
});
