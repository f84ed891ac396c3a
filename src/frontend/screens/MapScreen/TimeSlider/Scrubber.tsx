import {useMemo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {Adjustable} from '../../../components/Adjustable';
import {useCity} from '../../../contexts/CityContext';
import type {Area} from '../../../lib/area';
import {tick} from '../../../platform/haptics';
import {
  mapViewActions,
  useMapView,
  type TimeChoice,
} from '../../../stores/mapView';
import type {Bars} from './bars';
import {Bubble} from './Bubble';
import {stopText, type StopText} from './stopText';
import {ThumbMark} from './ThumbMark';
import {choiceAfter, choiceAtStop, LAST_STOP, timelineOf} from './timeline';
import {TrackChart} from './TrackChart';
import type {Track} from './trackLayout';
import {TrackNotice} from './TrackNotice';
import {useScrub} from './useScrub';
import {useShownStop} from './useShownStop';
import {useStops} from './useStops';
import {useThumb} from './useThumb';
import {useTimeline} from './useTimeline';

const m = defineMessages({
  label: {
    id: 'slider.label',
    defaultMessage: 'Time',
    description: 'The name of the time slider, for screen readers',
  },
});

type Props = {
  track: Track;
  bars: Bars;
  area: Area | undefined;
  labelScale: number;
};

/** Renders when the day changes. A step changes only the bubble's text and the control's value. */
export function Scrubber({track, bars, area, labelScale}: Props) {
  const intl = useIntl();
  const {nowSlot, weekLoad, readingsLoad} = useCity();
  const day = useTimeline('day');
  const firstSlot = useTimeline('firstSlot');
  const stops = useStops({day, firstSlot}, bars, area);
  const texts = useMemo(
    () => stops.map(stop => stopText(intl, stop, {weekLoad, readingsLoad})),
    [intl, stops, weekLoad, readingsLoad],
  );
  const thumb = useThumb(track, nowSlot);
  const gesture = useScrub(track, thumb, day !== 'next');

  return (
    <View>
      <Bubble texts={texts} thumbX={thumb.x} width={track.width} />
      <View>
        <TimeControl texts={texts}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <TrackChart
                track={track}
                stops={stops}
                usual={bars.usual}
                day={day}
                firstSlot={firstSlot}
                labelScale={labelScale}
              />
              <ThumbMark
                track={track}
                thumb={thumb}
                underLane={area !== undefined}
              />
            </View>
          </GestureDetector>
        </TimeControl>
        <TrackNotice stops={stops} day={day} areaId={area?.id} />
      </View>
    </View>
  );
}

function TimeControl({
  texts,
  children,
}: {
  texts: StopText[];
  children: ReactNode;
}) {
  const intl = useIntl();
  const {nowSlot} = useCity();
  const {stop, ref} = useShownStop((element, at) => {
    element.setAttribute('aria-valuenow', String(at));
    element.setAttribute('aria-valuetext', texts[at]?.long ?? '');
  });

  function step(choiceFrom: (view: TimeChoice) => TimeChoice) {
    const view = useMapView.getState();
    const choice = choiceFrom(view);
    if (choice.slot !== view.slot) tick();
    mapViewActions.chooseTime(choice);
  }

  return (
    <Adjustable
      ref={ref}
      testID="time-slider"
      label={intl.formatMessage(m.label)}
      value={stop}
      last={LAST_STOP}
      pageStep={6}
      valueText={texts[stop]?.long ?? ''}
      onChange={to => step(view => choiceAtStop(timelineOf(view, nowSlot), to))}
      onMove={hours => step(view => choiceAfter(view, hours, nowSlot))}>
      {children}
    </Adjustable>
  );
}
