import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Adjustable} from '../../../components/Adjustable';
import {useCity} from '../../../contexts/CityContext';
import {mapViewActions, useMapView} from '../../../stores/mapView';
import {defineMessages} from '../../../wording/defineMessages';
import {tick} from '../../../platform/haptics';
import type {Bars} from './bars';
import {Bubble} from './Bubble';
import {PLAY_BUTTON_SPACE, PlayButton} from './PlayButton';
import {ScrubbableTrack} from './ScrubbableTrack';
import {stopText} from './stopText';
import {choiceAtStop, LAST_STOP, timelineOf} from './timeline';
import type {Track} from './trackLayout';
import {useScrub} from './useScrub';

const m = defineMessages({label: {id: 'slider.label', defaultMessage: 'Time'}});

export function Scrubber({track, bars}: {track: Track; bars: Bars}) {
  const intl = useIntl();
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
  const scrub = useScrub(track, stop, onStep);

  return (
    <View>
      <Bubble
        bars={bars}
        thumbX={scrub.thumbX}
        held={scrub.held}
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
          <ScrubbableTrack
            {...scrub}
            track={track}
            bars={bars}
            firstSlot={firstSlot}
            nowSlot={nowSlot}
            crossesMidnight={day === 'next'}
          />
        </Adjustable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
