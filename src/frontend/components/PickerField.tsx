import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import {useIntl} from 'react-intl';
import {Platform} from 'react-native';
import {dateSeenFrom} from '../../core/wording/timeWords';
import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';
import {Button} from './Button';
import type {PickerFieldProps} from './PickerField.types';

export function PickerField({label, mode, value, onChange}: PickerFieldProps) {
  const intl = useIntl();
  const {dark} = useTheme();
  const {clock} = useServices();

  // The picker shows the phone's zone, so Seoul's digits go in and out unconverted.
  // The day and hour filled in here are clear of any summer-time change.
  const picker = {
    mode,
    value: DateTime.fromISO(
      mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`,
    ).toJSDate(),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(
        DateTime.fromJSDate(picked).toFormat(
          mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
          {locale: 'en-US'},
        ),
      ),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        locale={intl.locale}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  const shown = mode === 'date' ? dateSeenFrom(intl, value, clock()) : value;
  return (
    <Button
      kind="muted"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}
    />
  );
}
