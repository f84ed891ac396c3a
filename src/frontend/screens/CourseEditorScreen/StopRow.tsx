import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import type {CourseStop} from '../../../core/courses';
import {defineMessages} from '../../../core/wording/defineMessages';
import {momentText} from '../../../core/wording/timeWords';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import {useStopName} from '../../hooks/useStopName';
import {MARGIN, TARGET} from '../../lib/theme';
import {touchAction} from '../../platform/touchAction';
import {spokenSiteName} from '../../wording/forecastWords';
import {ArrivalLevel} from './ArrivalLevel';

const m = defineMessages({
  arrive: {
    id: 'stop.arrive',
    defaultMessage: 'Arrive {time}',
    description:
      '{time} is such as "14:30", with a day when it is not the departure’s',
  },
  stay: {
    id: 'stop.stay',
    defaultMessage: 'Stay {minutes} min',
    description: 'How long the user stays at a course’s stop',
  },
  shorter: {id: 'stop.shorter', defaultMessage: 'Shorter stay'},
  longer: {id: 'stop.longer', defaultMessage: 'Longer stay'},
  up: {id: 'stop.up', defaultMessage: 'Move up'},
  down: {id: 'stop.down', defaultMessage: 'Move down'},
  remove: {id: 'stop.remove', defaultMessage: 'Remove stop'},
});

const STAY_STEP = 15;
const LONGEST_STAY = 12 * 60;

type Props = {
  stop: CourseStop;
  index: number;
  last: boolean;
  arrival: number;
  departAt: number;
  dragged: boolean;
  onDrag: () => void;
  onMove: (to: number) => void;
  onStay: (minutes: number) => void;
  onRemove: () => void;
};

export function StopRow({
  stop,
  index,
  last,
  arrival,
  departAt,
  dragged,
  onDrag,
  onMove,
  onStay,
  onRemove,
}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const stopName = useStopName();
  const name = `${index + 1}. ${stopName(stop)}`;
  const spoken = stop.kind === 'site' && spokenSiteName(intl, stop.nameKo);
  const minutes = stop.stayMinutes;

  return (
    <View
      role="group"
      aria-label={name}
      testID="course-stop"
      style={[
        styles.row,
        {
          borderColor: colors.border,
          backgroundColor: dragged ? colors.sunken : colors.background,
        },
      ]}>
      <View style={styles.line}>
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          {spoken && (
            <Text variant="detail" tone="muted">
              {spoken}
            </Text>
          )}
          {!Number.isNaN(arrival) && (
            <>
              <Text variant="detail" tone="muted">
                {intl.formatMessage(m.arrive, {
                  time: momentText(intl, arrival, departAt),
                })}
              </Text>
              <ArrivalLevel stop={stop} arrival={arrival} />
            </>
          )}
        </View>
        {/* The arrows below do the same for keyboards and screen readers. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDrag}
          style={styles.handle}>
          <Icon name="reorder-three" tone="muted" size={26} />
        </Pressable>
      </View>
      <View style={styles.controls}>
        <View style={[styles.line, styles.stay]}>
          <IconButton
            icon="remove-circle-outline"
            label={intl.formatMessage(m.shorter)}
            disabled={minutes < STAY_STEP}
            onPress={() => onStay(minutes - STAY_STEP)}
          />
          <Text variant="detail" aria-live="polite" style={styles.stayText}>
            {intl.formatMessage(m.stay, {minutes})}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label={intl.formatMessage(m.longer)}
            disabled={minutes >= LONGEST_STAY}
            onPress={() => onStay(minutes + STAY_STEP)}
          />
        </View>
        <View style={styles.line}>
          <IconButton
            icon="arrow-up"
            tone="muted"
            label={intl.formatMessage(m.up)}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            tone="muted"
            label={intl.formatMessage(m.down)}
            disabled={last}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={intl.formatMessage(m.remove)}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: MARGIN,
    paddingRight: 8,
    paddingTop: 12,
    borderBottomWidth: 1,
    userSelect: 'none',
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, gap: 2},
  handle: {
    ...touchAction('none'),
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: -13,
  },
  stay: {maxWidth: '100%'},
  stayText: {flexShrink: 1},
});
