import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {WEEKDAYS} from '../../../../core/dayShape';
import {isWeekdayHoliday} from '../../../../core/holidays';
import {DAY, HOUR, slotOf} from '../../../../core/seoulTime';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {dateText} from '../../../../core/wording/timeWords';
import {Text} from '../../../components/Text';
import {useCity} from '../../../contexts/CityContext';
import type {Bars} from './bars';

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
  holiday: {
    id: 'slider.holiday',
    defaultMessage: 'In “Next 24 h”, the public holiday goes by Sundays.',
    description: 'Typical levels for a holiday are those recorded on Sundays',
  },
});

/** A line under the track. It does not depend on the chosen day, so the row of days never moves. */
export function PanelNote({cityWeek}: {cityWeek: Bars['week']}) {
  const intl = useIntl();
  const {areas, recordingSince, holidays, now} = useCity();
  const isEmpty = (day: number) =>
    !cityWeek.slice(slotOf(day, 0), slotOf(day + 1, 0)).some(Boolean);

  function noteText() {
    if (recordingSince === undefined || areas.length === 0) return null;
    if (recordingSince === null) return intl.formatMessage(m.justStarted);
    if (WEEKDAYS.some(isEmpty))
      return intl.formatMessage(m.recordingSince, {
        date: dateText(intl, recordingSince),
      });
    return [HOUR, DAY].some(ahead => isWeekdayHoliday(now + ahead, holidays))
      ? intl.formatMessage(m.holiday)
      : null;
  }

  const text = noteText();
  return (
    text && (
      <Text variant="caption" tone="muted" maxScale={1.25} style={styles.note}>
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: 14, paddingBottom: 2},
});
