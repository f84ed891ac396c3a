import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Star} from '../../../core/wire/device';
import {PickerField} from '../../components/PickerField';
import {CurrentLevel} from '../../components/city/CurrentLevel';
import {StarButton} from '../../components/city/StarButton';
import {Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {starActions} from '../../stores/stars';
import {defineMessages} from '../../wording/defineMessages';
import {nameOf} from '../../wording/placeNames';
import {MARGIN} from '../../lib/theme';

const m = defineMessages({
  quietAlert: {id: 'stars.quietAlert', defaultMessage: 'Quiet alert'},
  earlyWarn: {id: 'stars.earlyWarn', defaultMessage: 'Early warning'},
  briefing: {id: 'stars.briefing', defaultMessage: 'Morning briefing'},
  briefingTime: {id: 'stars.briefingTime', defaultMessage: 'Briefing time'},
});

const ALERTS = ['quietAlert', 'earlyWarn', 'briefing'] as const;

export function StarRow({
  star,
  onAlertOn,
}: {
  star: Star;
  onAlertOn: () => void;
}) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const id = star.neighborhoodId;
  const area = useCity().areasById.get(id);
  const name = area ? nameOf(intl, area) : id;
  const timeLabel = intl.formatMessage(m.briefingTime);

  return (
    <View
      role="group"
      aria-label={name}
      testID={`star-${id}`}
      style={[styles.row, {borderColor: colors.border}]}>
      <View style={styles.header}>
        <Touchable
          onPress={() => navigation.navigate('Neighborhood', {id})}
          style={styles.place}>
          <Text variant="heading">{name}</Text>
          <CurrentLevel areaId={id} />
        </Touchable>
        <StarButton areaId={id} />
      </View>
      {ALERTS.map(alert => (
        <ToggleRow
          key={alert}
          label={intl.formatMessage(m[alert])}
          on={star[alert]}
          onChange={on => {
            starActions.change(id, {[alert]: on});
            if (on) onAlertOn();
          }}
        />
      ))}
      {star.briefing && (
        <View style={styles.time}>
          <Text tone="muted">{timeLabel}</Text>
          <PickerField
            mode="time"
            label={timeLabel}
            value={star.briefingTime}
            onChange={briefingTime => starActions.change(id, {briefingTime})}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: MARGIN, paddingVertical: 12, borderBottomWidth: 1},
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  place: {flex: 1, gap: 2},
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
