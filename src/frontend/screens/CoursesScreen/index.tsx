import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {Course} from '../../../core/courses';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {DirectionsSheet} from '../../components/city/DirectionsSheet';
import {List} from '../../components/List';
import {Page} from '../../components/Page';
import {PageMessage} from '../../components/PageMessage';
import {useCourses} from '../../stores/courses';
import {sharedMessages, tabMessages} from '../../wording/sharedMessages';
import {CourseRow} from './CourseRow';

const m = defineMessages({
  empty: {
    id: 'courses.empty',
    defaultMessage:
      'No courses yet. Plan 2 to 5 places, and see how crowded each usually is when you arrive.',
  },
});

export function CoursesScreen() {
  const intl = useIntl();
  const navigation = useNavigation();
  const courses = useCourses(state => state.courses);
  const [directed, setDirected] = useState<Course | null>(null);

  return (
    <Page
      title={intl.formatMessage(tabMessages.Courses)}
      actions={
        <Button
          icon="add"
          label={intl.formatMessage(sharedMessages.newCourse)}
          onPress={() => navigation.navigate('CourseEditor', {id: 'new'})}
          style={styles.add}
        />
      }>
      <List
        data={[...courses].reverse()}
        keyExtractor={course => course.id}
        renderItem={({item}) => (
          <CourseRow course={item} onDirections={() => setDirected(item)} />
        )}
        ListEmptyComponent={
          <PageMessage
            icon="trail-sign-outline"
            text={intl.formatMessage(m.empty)}
          />
        }
      />
      {directed && (
        <DirectionsSheet
          stops={directed.stops}
          onClose={() => setDirected(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({add: {flexGrow: 1}});
