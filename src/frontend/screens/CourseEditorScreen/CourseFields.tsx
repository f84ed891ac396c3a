import {Controller, type Control} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {CourseProblems} from '../../../core/courses';
import {defineMessages} from '../../../core/wording/defineMessages';
import {SourceTag} from '../../components/city/SourceTag';
import {PickerField} from '../../components/PickerField';
import {TextField} from '../../components/TextField';
import {MARGIN} from '../../lib/theme';
import {Field} from './Field';
import type {CourseForm} from './useCourseDraft';

const m = defineMessages({
  name: {id: 'course.name', defaultMessage: 'Name'},
  departure: {id: 'course.departure', defaultMessage: 'Departure (Seoul time)'},
  date: {id: 'course.date', defaultMessage: 'Departure date'},
  time: {id: 'course.time', defaultMessage: 'Departure time'},
  stops: {
    id: 'course.stops',
    defaultMessage: 'Stops',
    description: 'A noun: the places of a course, in order',
  },
});

export function CourseFields({
  control,
  problems,
}: {
  control: Control<CourseForm>;
  problems: CourseProblems;
}) {
  const intl = useIntl();
  return (
    <View style={styles.fields}>
      <SourceTag />
      <Field label={intl.formatMessage(m.name)} problem={problems.name}>
        <Controller
          control={control}
          name="name"
          render={({field}) => (
            <TextField
              label={intl.formatMessage(m.name)}
              enterKeyHint="done"
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      </Field>
      <Field
        label={intl.formatMessage(m.departure)}
        problem={problems.departAt}>
        <View style={styles.departure}>
          {(['date', 'time'] as const).map(part => (
            <Controller
              key={part}
              control={control}
              name={part}
              render={({field}) => (
                <PickerField
                  mode={part}
                  label={intl.formatMessage(m[part])}
                  value={field.value}
                  onChange={field.onChange}
                  onClear={() => field.onChange('')}
                />
              )}
            />
          ))}
        </View>
      </Field>
      <Field label={intl.formatMessage(m.stops)} problem={problems.stops} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 16, paddingHorizontal: MARGIN, paddingTop: 4},
  departure: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
