import {useIntl} from 'react-intl';
import {weekdayOf} from '../../../../core/seoulTime';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {useCity} from '../../../contexts/CityContext';
import {mapViewActions, useMapView, type Day} from '../../../stores/mapView';
import {defineMessages} from '../../../wording/defineMessages';
import {weekdayName} from '../../../wording/timeWords';
import {choiceOnDay, timelineOf} from './timeline';

const m = defineMessages({
  label: {id: 'slider.day', defaultMessage: 'Day'},
  next: {id: 'slider.next24', defaultMessage: 'Next 24 h'},
});

export function DayPicker() {
  const intl = useIntl();
  const {nowSlot} = useCity();
  const day = useMapView(view => timelineOf(view, nowSlot).day);
  const fromToday = Array.from(
    {length: 7},
    (_, ahead) => (weekdayOf(nowSlot) + ahead) % 7,
  );
  return (
    <ChoiceRow<Day>
      label={intl.formatMessage(m.label)}
      inset={10}
      choices={[
        {value: 'next', label: intl.formatMessage(m.next)},
        ...fromToday.map(value => ({
          value,
          label: weekdayName(intl, value),
          spoken: weekdayName(intl, value, 'long'),
        })),
      ]}
      chosen={day}
      onChoose={picked =>
        mapViewActions.chooseTime(
          choiceOnDay(picked, useMapView.getState().slot, nowSlot),
        )
      }
    />
  );
}
