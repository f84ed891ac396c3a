import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {weekdayOf} from '../../../../core/seoulTime';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import {useMissingDayText} from '../../../hooks/useMissingDayText';
import type {Day} from '../../../stores/mapView';
import {sharedMessages} from '../../../wording/sharedMessages';
import {NOW_WIDTH} from './trackLayout';
import type {Stop} from './useStops';

/** The track's height is all the room that there is. */
const TEXT_LIMIT = 1.1;

type Props = {stops: Stop[]; day: Day; areaId: string | undefined};

/** Lies over a track that has no bars, and says why. */
export function TrackNotice({stops, day, areaId}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {areas, weekLoad, nowSlot} = useCity();
  const missing = useMissingDayText(
    day === 'next' ? weekdayOf(nowSlot) : day,
    areaId,
  );

  // Until there is a map, its own message speaks for the whole screen.
  if (areas.length === 0) return null;
  const failed = weekLoad.status === 'failed';
  if (weekLoad.status !== 'loaded')
    return (
      <View
        testID="track-load"
        role={failed ? 'alert' : 'status'}
        style={[styles.over, styles.load, {backgroundColor: colors.surface}]}>
        <Text
          variant="caption"
          tone={failed ? 'danger' : 'muted'}
          maxScale={TEXT_LIMIT}
          style={styles.reason}>
          {intl.formatMessage(
            failed ? sharedMessages.weekFailed : sharedMessages.loading,
          )}
        </Text>
        {failed && (
          <Touchable onPress={weekLoad.retry} style={styles.retry}>
            <Text variant="label" tone="accent" maxScale={TEXT_LIMIT}>
              {intl.formatMessage(sharedMessages.retry)}
            </Text>
          </Touchable>
        )}
      </View>
    );
  if (stops.slice(1).some(({bar}) => bar)) return null;
  return (
    <Text
      variant="caption"
      tone="muted"
      maxScale={TEXT_LIMIT}
      style={[styles.over, styles.missing]}>
      {missing}
    </Text>
  );
}

const styles = StyleSheet.create({
  over: {position: 'absolute', top: -2, left: NOW_WIDTH, right: 8},
  load: {bottom: 0, flexDirection: 'row', alignItems: 'center'},
  reason: {flex: 1, textAlign: 'center'},
  retry: {paddingHorizontal: 10},
  missing: {textAlign: 'center', pointerEvents: 'none'},
});
