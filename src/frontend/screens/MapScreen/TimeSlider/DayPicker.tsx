import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {WEEKDAYS} from '../../../../core/dayShape';
import {weekdayOf} from '../../../../core/seoulTime';
import {defineMessages} from '../../../../core/wording/defineMessages';
import {weekdayName} from '../../../../core/wording/timeWords';
import {Chip} from '../../../components/Chip';
import {ModalSheet} from '../../../components/ModalSheet';
import {useCity} from '../../../contexts/CityContext';
import {TARGET} from '../../../lib/theme';
import {mapViewActions, useMapView, type Day} from '../../../stores/mapView';
import {DayCell} from './DayCell';
import {ROW_INSET, SIDE_COLUMN} from './panelLayout';
import {choiceOnDay} from './timeline';
import {useTimeline} from './useTimeline';

const m = defineMessages({
  label: {
    id: 'slider.day',
    defaultMessage: 'Day',
    description: 'The name of the weekday picker',
  },
  next: {id: 'slider.next24', defaultMessage: 'Next 24 h'},
  nextAbove: {
    id: 'slider.next24Above',
    defaultMessage: 'Next',
    description: 'The first line of "Next 24 h" in a 44 dp cell',
  },
  nextBelow: {
    id: 'slider.next24Below',
    defaultMessage: '24 h',
    description: 'The second line of "Next 24 h" in a 44 dp cell',
  },
  today: {
    id: 'slider.today',
    defaultMessage: 'Today',
    description: 'Under today’s weekday, in a 44 dp cell',
  },
});

/** The next 24 hours, then the week from today. */
function useDayChoices() {
  const intl = useIntl();
  const {nowSlot} = useCity();
  const chosen = useTimeline('day');
  const today = intl.formatMessage(m.today);
  const choiceOf = (day: Day) => ({
    day,
    chosen: day === chosen,
    choose: () =>
      mapViewActions.chooseDay(
        choiceOnDay(day, useMapView.getState().slot, nowSlot),
      ),
  });

  const weekdays = WEEKDAYS.map(ahead => {
    const day = (weekdayOf(nowSlot) + ahead) % 7;
    const name = weekdayName(intl, day, 'long');
    return {
      ...choiceOf(day),
      fullName: ahead === 0 ? `${name} · ${today}` : name,
      cell: {name: weekdayName(intl, day), below: ahead ? undefined : today},
    };
  });
  const next = {
    ...choiceOf('next'),
    fullName: intl.formatMessage(m.next),
    cell: {
      above: intl.formatMessage(m.nextAbove),
      name: intl.formatMessage(m.nextBelow),
    },
  };
  return [next, ...weekdays];
}

/** Every choice in a place that never changes. `split` sets the first under the rest, at the left. */
export function DayRow({split}: {split: boolean}) {
  const intl = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={intl.formatMessage(m.label)}
      style={[styles.row, split && styles.split]}>
      {useDayChoices().map(({day, chosen, choose, fullName, cell}) => (
        <DayCell
          key={day}
          {...cell}
          role="radio"
          aria-label={fullName}
          aria-checked={chosen}
          filled={chosen}
          onPressIn={mapViewActions.stopPlaying}
          onPress={choose}
          style={split && day === 'next' ? styles.under : styles.inRow}
        />
      ))}
    </View>
  );
}

/** Where there is no room for a row: the chosen day, which opens all the choices. */
export function DayButton() {
  const intl = useIntl();
  const choices = useDayChoices();
  const [open, setOpen] = useState(false);
  const label = intl.formatMessage(m.label);
  const current = choices.find(({chosen}) => chosen);
  if (!current) return null;

  return (
    <>
      <DayCell
        opens
        name={current.cell.name}
        filled
        aria-label={`${label}: ${current.fullName}`}
        aria-expanded={open}
        testID="day-button"
        onPressIn={mapViewActions.stopPlaying}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalSheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label} style={styles.wrapped}>
            {choices.map(({day, chosen, choose, fullName}) => (
              <Chip
                key={day}
                label={fullName}
                chosen={chosen}
                onPress={() => {
                  setOpen(false);
                  choose();
                }}
              />
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: ROW_INSET,
    pointerEvents: 'box-none',
  },
  // The group holds its lower cell, which Android would otherwise not let be touched.
  split: {height: 2 * TARGET, marginBottom: -TARGET, zIndex: 1},
  inRow: {flex: 1},
  under: {...SIDE_COLUMN, position: 'absolute', top: TARGET, left: 0},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
