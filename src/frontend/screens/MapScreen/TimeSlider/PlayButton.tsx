import {useFocusEffect} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {memo, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Slot} from '../../../../core/seoulTime';
import {IconButton} from '../../../components/IconButton';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../../stores/mapView';
import {defineMessages} from '../../../wording/defineMessages';
import {TARGET} from '../../../lib/theme';
import {choiceAtStop, LAST_STOP, timelineOf} from './timeline';

const m = defineMessages({
  play: {id: 'slider.play', defaultMessage: 'Play the day'},
  pause: {id: 'slider.pause', defaultMessage: 'Pause'},
});

const LEFT_MARGIN = 10;
export const PLAY_BUTTON_SPACE = LEFT_MARGIN + TARGET;

const HOUR_MS = 700;
const HOUR_MS_WITH_REDUCED_MOTION = 1400;

function playNextHour(nowSlot: Slot) {
  const view = useMapView.getState();
  const timeline = timelineOf(view, nowSlot);
  // The last hour stays on show, and playing from there starts the day again.
  if (view.playing && timeline.stop === LAST_STOP) mapViewActions.stopPlaying();
  else
    mapViewActions.playAt(
      choiceAtStop(timeline, (timeline.stop % LAST_STOP) + 1),
    );
}

export const PlayButton = memo(function PlayButton() {
  const intl = useIntl();
  const {colors} = useTheme();
  const {nowSlot} = useCity();
  const playing = useMapView(view => view.playing);
  const pace = useReducedMotion() ? HOUR_MS_WITH_REDUCED_MOTION : HOUR_MS;

  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => playNextHour(nowSlot), pace);
    return () => clearInterval(timer);
  }, [playing, pace, nowSlot]);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = focusManager.subscribe(mapViewActions.stopPlaying);
      return () => {
        stopWatching();
        mapViewActions.stopPlaying();
      };
    }, []),
  );

  return (
    <IconButton
      icon={playing ? 'pause' : 'play'}
      label={intl.formatMessage(playing ? m.pause : m.play)}
      onPress={
        playing ? mapViewActions.stopPlaying : () => playNextHour(nowSlot)
      }
      style={[styles.button, {backgroundColor: colors.sunken}]}
    />
  );
});

const styles = StyleSheet.create({
  button: {marginLeft: LEFT_MARGIN, marginTop: 2},
});
