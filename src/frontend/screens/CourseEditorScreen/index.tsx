import type {RouteProp} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {
  DEFAULT_STAY_MINUTES,
  MAX_STOPS,
  type Course,
} from '../../../core/courses';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Page} from '../../components/Page';
import {MARGIN} from '../../lib/theme';
import type {StackParams} from '../../navigation/routes';
import {courseActions, useCourses} from '../../stores/courses';
import {orTellUnsaved} from '../../stores/createStoredState';
import {showToast} from '../../stores/toast';
import {sharedMessages} from '../../wording/sharedMessages';
import {CourseFields} from './CourseFields';
import {GoneCourse} from './GoneCourse';
import {PlacePicker} from './PlacePicker';
import {problemMessages} from './problemMessages';
import {StopList} from './StopList';
import {useCourseDraft} from './useCourseDraft';
import {useLeaveGuard} from './useLeaveGuard';

const m = defineMessages({
  edit: {id: 'course.edit', defaultMessage: 'Edit course'},
  addStop: {id: 'course.addStop', defaultMessage: 'Add a stop'},
  save: {id: 'course.save', defaultMessage: 'Save'},
  deleteCourse: {id: 'course.delete', defaultMessage: 'Delete course'},
  deleteText: {
    id: 'course.deleteText',
    defaultMessage: '“{name}” will be gone for good.',
    description: '{name} is what the user called the course',
  },
  discardTitle: {
    id: 'course.discardTitle',
    defaultMessage: 'Discard your changes?',
  },
  discardText: {
    id: 'course.discardText',
    defaultMessage: 'This course has changes that are not saved.',
  },
  discard: {
    id: 'course.discard',
    defaultMessage: 'Discard',
    description: 'A button that throws away unsaved changes',
  },
});

export function CourseEditorScreen({
  route,
}: {
  route: RouteProp<StackParams, 'CourseEditor'>;
}) {
  const [saved] = useState(() =>
    useCourses.getState().courses.find(course => course.id === route.params.id),
  );
  if (!saved && route.params.id !== 'new') return <GoneCourse />;
  return <CourseEditor saved={saved} />;
}

function CourseEditor({saved}: {saved: Course | undefined}) {
  const intl = useIntl();
  const [picking, setPicking] = useState(false);
  const [hasPicked, setHasPicked] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const draft = useCourseDraft(saved);
  const leaving = useLeaveGuard({
    changed: draft.changed,
    closeOverlay: picking ? () => setPicking(false) : null,
  });

  if (picking) {
    return (
      <PlacePicker
        onPick={place => {
          draft.stopList.append({...place, stayMinutes: DEFAULT_STAY_MINUTES});
          setPicking(false);
        }}
      />
    );
  }

  function addStop() {
    if (draft.stops.length >= MAX_STOPS)
      showToast(problemMessages.tooManyStops);
    else {
      setPicking(true);
      setHasPicked(true);
    }
  }

  function leaveAfter(change: () => void) {
    if (orTellUnsaved(change)) leaving.finish();
  }

  return (
    <Page
      stacked
      title={intl.formatMessage(saved ? m.edit : sharedMessages.newCourse)}
      headerAction={
        saved && (
          <IconButton
            icon="trash-outline"
            label={intl.formatMessage(m.deleteCourse)}
            onPress={() => setDeleting(true)}
          />
        )
      }
      actions={
        <Button
          label={intl.formatMessage(m.save)}
          disabled={Object.keys(draft.problems).length > 0}
          onPress={() => leaveAfter(draft.save)}
          style={styles.save}
        />
      }>
      <StopList
        draft={draft}
        atEnd={hasPicked}
        header={
          <CourseFields control={draft.control} problems={draft.problems} />
        }
        footer={
          <Button
            kind="secondary"
            icon="add"
            label={intl.formatMessage(m.addStop)}
            onPress={addStop}
            style={styles.add}
          />
        }
      />
      {leaving.asking && (
        <ConfirmSheet
          title={intl.formatMessage(m.discardTitle)}
          text={intl.formatMessage(m.discardText)}
          confirmLabel={intl.formatMessage(m.discard)}
          onConfirm={leaving.discard}
          onClose={leaving.stay}
        />
      )}
      {deleting && saved && (
        <ConfirmSheet
          title={intl.formatMessage(m.deleteCourse)}
          text={intl.formatMessage(m.deleteText, {name: saved.name})}
          confirmLabel={intl.formatMessage(sharedMessages.delete)}
          onConfirm={() => leaveAfter(() => courseActions.remove(saved.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: {flexGrow: 1},
  add: {marginHorizontal: MARGIN, marginVertical: 14},
});
