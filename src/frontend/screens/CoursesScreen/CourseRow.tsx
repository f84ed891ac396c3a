import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Course} from '../../../core/courses';
import {seoulClock, seoulDate} from '../../../core/seoulTime';
import {dateSeenFrom} from '../../../core/wording/timeWords';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useStopName} from '../../hooks/useStopName';
import {MARGIN} from '../../lib/theme';
import {sharedMessages} from '../../wording/sharedMessages';

export function CourseRow({
  course,
  onDirections,
}: {
  course: Course;
  onDirections: () => void;
}) {
  const intl = useIntl();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {now} = useCity();
  const stopName = useStopName();
  const departAt = Date.parse(course.departAt);
  return (
    <View
      role="group"
      aria-label={course.name}
      testID="course-row"
      style={[styles.row, {borderColor: colors.border}]}>
      <Touchable
        onPress={() => navigation.navigate('CourseEditor', {id: course.id})}
        style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="heading">{course.name}</Text>
          <Text variant="detail">{`${dateSeenFrom(intl, seoulDate(departAt), now)} ${seoulClock(departAt)}`}</Text>
          <Text variant="detail" tone="muted">
            {course.stops.map(stopName).join(' → ')}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </Touchable>
      <Button
        kind="secondary"
        icon="navigate-outline"
        label={intl.formatMessage(sharedMessages.directions)}
        onPress={onDirections}
        style={styles.directions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    marginHorizontal: MARGIN,
    paddingVertical: 14,
    borderBottomWidth: 1,
  },
  summary: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {flex: 1, gap: 2},
  directions: {alignSelf: 'flex-start'},
});
