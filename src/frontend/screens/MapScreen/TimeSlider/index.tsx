import {memo, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {mapViewActions} from '../../../stores/mapView';
import {cityBars, placeBars} from './bars';
import {DayButton, DayRow} from './DayPicker';
import {panelLayout, SIDE_COLUMN} from './panelLayout';
import {PanelNote} from './PanelNote';
import {PlayButton} from './PlayButton';
import {Scrubber} from './Scrubber';
import {trackOf} from './trackLayout';

/** Asked only about the touches that no button has taken. */
function stopPlayingOnTouch() {
  mapViewActions.stopPlaying();
  return false;
}

export const TimeSlider = memo(function TimeSlider({
  selectedId,
}: {
  selectedId: string | undefined;
}) {
  const {colors, textScale} = useTheme();
  const city = useCity();
  const area = city.areasById.get(selectedId ?? '');
  const {width, days, trackWidth, labelScale} = panelLayout(
    useWindowDimensions(),
    textScale,
  );

  const track = useMemo(() => trackOf(trackWidth), [trackWidth]);
  const wholeCity = useMemo(() => cityBars(city), [city]);
  const bars = useMemo(
    () => (area ? placeBars(city, area.id) : wholeCity),
    [area, city, wholeCity],
  );

  return (
    <View
      testID="time-panel"
      onStartShouldSetResponder={stopPlayingOnTouch}
      style={[
        styles.panel,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <View style={{width}}>
        {days !== 'folded' && <DayRow split={days === 'split'} />}
        <View style={[styles.row, days === 'folded' && styles.first]}>
          <View style={[styles.side, days === 'row' && styles.besideBars]}>
            {days === 'folded' && <DayButton />}
            <PlayButton />
          </View>
          <Scrubber
            track={track}
            bars={bars}
            area={area}
            labelScale={labelScale}
          />
        </View>
        {days !== 'folded' && <PanelNote cityWeek={wholeCity.week} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {alignItems: 'center', borderTopWidth: 1, paddingBottom: 2},
  row: {flexDirection: 'row'},
  first: {marginTop: 3},
  side: {...SIDE_COLUMN, justifyContent: 'flex-end'},
  besideBars: {paddingBottom: 11},
});
