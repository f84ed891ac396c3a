import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {CurrentLevel} from '../../components/city/CurrentLevel';
import {StarButton} from '../../components/city/StarButton';
import {PickerField} from '../../components/PickerField';
import {Text} from '../../components/Text';
import {ToggleRow} from '../../components/ToggleRow';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {MARGIN} from '../../lib/theme';
import {starActions, type KeptStar} from '../../stores/stars';
import {starMessages, starName} from '../../wording/starWords';

const m = defineMessages({
  quietAlert: {
    id: 'stars.quietAlert',
    defaultMessage: 'Quiet alert',
    description: 'A switch: notify when this place goes from busy to calm',
  },
  earlyWarn: {
    id: 'stars.earlyWarn',
    defaultMessage: 'Early warning',
    description:
      'A switch: notify in the hour before this place is usually busy',
  },
  briefing: {
    id: 'stars.briefing',
    defaultMessage: 'Morning briefing',
    description: 'A switch: one notification a day that lists every star',
  },
  briefingTime: {id: 'stars.briefingTime', defaultMessage: 'Briefing time'},
  seoulTime: {
    id: 'stars.seoulTime',
    defaultMessage: 'Seoul time',
    description: 'Under “Briefing time”: the time zone that it is set in',
  },
  noHistory: {
    id: 'stars.noHistory',
    defaultMessage:
      'No history here yet, so there is no early warning or quietest hour.',
  },
});

const ALERTS = ['quietAlert', 'earlyWarn', 'briefing'] as const;

type Props = {star: KeptStar; onAlertOn: () => void};

export function StarRow({star, onAlertOn}: Props) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {areasById} = useCity();
  const id = star.neighborhoodId;
  const area = areasById.get(id);
  const name = starName(intl, star, area);
  const isUnlisted = !area && areasById.size > 0;

  return (
    <View
      role="group"
      aria-label={name}
      testID={`star-${id}`}
      style={[styles.row, {borderColor: colors.border}]}>
      <View style={styles.header}>
        {isUnlisted ? (
          <View style={styles.place}>
            <Text variant="heading">{name}</Text>
            <Text tone="muted">
              {intl.formatMessage(starMessages.unlisted)}
            </Text>
          </View>
        ) : (
          <Touchable
            onPress={() => navigation.navigate('Neighborhood', {id})}
            style={styles.place}>
            <Text variant="heading">{name}</Text>
            <CurrentLevel areaId={id} />
          </Touchable>
        )}
        <StarButton areaId={id} />
      </View>
      {!isUnlisted && <AlertSwitches star={star} onAlertOn={onAlertOn} />}
    </View>
  );
}

function AlertSwitches({star, onAlertOn}: Props) {
  const intl = useIntl();
  const {weekOf, weekLoad} = useCity();
  const id = star.neighborhoodId;
  const timeLabel = intl.formatMessage(m.briefingTime);
  const lacksHistory =
    weekLoad.status === 'loaded' && !weekOf(id).some(Boolean);

  return (
    <>
      {ALERTS.map(alert => (
        <ToggleRow
          key={alert}
          label={intl.formatMessage(m[alert])}
          on={star[alert]}
          onChange={on => {
            if (starActions.change(id, {[alert]: on}) && on) onAlertOn();
          }}
        />
      ))}
      {star.briefing && (
        <View style={styles.time}>
          <View>
            <Text>{timeLabel}</Text>
            <Text variant="detail" tone="muted">
              {intl.formatMessage(m.seoulTime)}
            </Text>
          </View>
          <PickerField
            mode="time"
            label={timeLabel}
            value={star.briefingTime}
            onChange={briefingTime => starActions.change(id, {briefingTime})}
          />
        </View>
      )}
      {lacksHistory && (
        <Text variant="detail" tone="muted" style={styles.note}>
          {intl.formatMessage(m.noHistory)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: MARGIN, paddingVertical: 12, borderBottomWidth: 1},
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  place: {flex: 1, gap: 2},
  note: {marginTop: 4},
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
