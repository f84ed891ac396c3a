import {memo, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {defineMessages} from '../../../wording/defineMessages';
import {dateText} from '../../../wording/timeWords';
import {cityBars, placeBars} from './bars';
import {DayPicker} from './DayPicker';
import {PLAY_BUTTON_SPACE} from './PlayButton';
import {Scrubber} from './Scrubber';
import {trackOf} from './trackLayout';

const m = defineMessages({
  recordingSince: {
    id: 'slider.recordingSince',
    defaultMessage:
      'Recording since {date}. Each weekday fills in once it has been recorded.',
  },
  justStarted: {
    id: 'slider.justStarted',
    defaultMessage:
      'Recording has just begun. Each weekday fills in once it has been recorded.',
  },
});

const WIDEST = 720;

export const TimeSlider = memo(function TimeSlider({
  selectedId,
}: {
  selectedId: string | undefined;
}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {areas, readings, weekOf, recordingSince} = useCity();
  const width = Math.min(WIDEST, useWindowDimensions().width);

  const track = useMemo(() => trackOf(width - PLAY_BUTTON_SPACE), [width]);
  const city = useMemo(
    () => cityBars({areas, readings, weekOf}),
    [areas, readings, weekOf],
  );
  const bars = useMemo(
    () => (selectedId ? placeBars({readings, weekOf}, selectedId) : city),
    [selectedId, readings, weekOf, city],
  );
  const stillFillingIn =
    recordingSince !== undefined &&
    areas.length > 0 &&
    city.week.includes(null);

  return (
    <View
      style={[
        styles.panel,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      <View style={{width}}>
        <DayPicker />
        <Scrubber track={track} bars={bars} />
        {stillFillingIn && (
          <Text
            variant="caption"
            tone="muted"
            maxScale={1.25}
            style={styles.note}>
            {recordingSince
              ? intl.formatMessage(m.recordingSince, {
                  date: dateText(intl, recordingSince),
                })
              : intl.formatMessage(m.justStarted)}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {alignItems: 'center', borderTopWidth: 1, paddingBottom: 2},
  note: {paddingHorizontal: 14, paddingBottom: 2},
});
