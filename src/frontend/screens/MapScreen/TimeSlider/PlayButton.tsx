import {useFocusEffect} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {memo, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useReducedMotion} from 'react-native-reanimated';
import type {Slot} from '../../../../core/seoulTime';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {IconButton} from '../../../components/IconButton';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {mapViewActions, useMapView} from '../../../stores/mapView';
import {choiceAfter, choiceAtStop, timelineOf} from './timeline';

const m = defineMessages({
  play: {
    id: 'slider.play',
    defaultMessage: 'Play the day',
    description: 'Starts moving the map through the hours',
  },
  pause: {
    id: 'slider.pause',
    defaultMessage: 'Pause',
    description: 'Stops moving the map through the hours',
  },
});

const HOUR_MS = 700;
const HOUR_MS_WITH_REDUCED_MOTION = 1400;

function playNextHour(nowSlot: Slot) {
  const view = useMapView.getState();
  mapViewActions.playAt(
    view.wholeDay
      ? choiceAtStop(timelineOf(view, nowSlot), 1)
      : choiceAfter(view, 1, nowSlot),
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
      style={{backgroundColor: colors.sunken}}
    />
  );
});
