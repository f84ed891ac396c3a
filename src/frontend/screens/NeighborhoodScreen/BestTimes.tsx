import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {bestTimesOf} from '../../../core/bestTimes';
import {visitingHours} from '../../../core/dayShape';
import {slotOf, weekdayOf} from '../../../core/seoulTime';
import {defineMessages} from '../../../core/wording/defineMessages';
import {weekdayName} from '../../../core/wording/timeWords';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';
import {choiceOfSlot} from '../../stores/mapView';
import {spanText} from '../../wording/typicalWords';
import {useShowOnMap} from './useShowOnMap';

const m = defineMessages({
  some: {id: 'week.bestTimes', defaultMessage: 'Best times to visit'},
  alwaysCalm: {
    id: 'week.alwaysCalm',
    defaultMessage: 'Usually calm at any hour of {hours}',
    description: '{hours} is a range, such as "08:00–22:00"',
  },
  neverCalm: {
    id: 'week.neverCalm',
    defaultMessage:
      'No best time: usually busy at every recorded hour of {hours}',
    description: '{hours} is a range, such as "08:00–22:00"',
  },
  show: {
    id: 'week.showBestTime',
    defaultMessage: '{time}, show on the map',
    description: 'For screen readers. {time} is like "Tuesday 08:00–14:00"',
  },
});

export function BestTimes({area}: {area: Area}) {
  const intl = useIntl();
  const {weekOf, nowSlot} = useCity();
  const {colors} = useTheme();
  const showOnMap = useShowOnMap(area);
  const best = bestTimesOf(weekOf(area.id), area.gate, weekdayOf(nowSlot));
  if (best.kind === 'unknown') return null;

  return (
    <View testID="best-times">
      <Text variant="label">
        {intl.formatMessage(m[best.kind], {
          hours: spanText(visitingHours(area.gate)),
        })}
      </Text>
      {best.kind === 'some' && (
        <View style={styles.chips}>
          {best.times.map(({weekday, ...hours}) => {
            const day = weekdayName(intl, weekday, 'long');
            return (
              <Touchable
                key={weekday}
                aria-label={intl.formatMessage(m.show, {
                  time: `${day} ${spanText(hours)}`,
                })}
                onPress={() =>
                  showOnMap(choiceOfSlot(slotOf(weekday, hours.from)))
                }
                style={[styles.chip, {backgroundColor: colors.sunken}]}>
                <Text variant="label" tone="accent">
                  {day}
                </Text>
                <Text variant="detail">{spanText(hours)}</Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 6},
  chip: {flexGrow: 1, alignItems: 'center', padding: 6, borderRadius: 14},
});
