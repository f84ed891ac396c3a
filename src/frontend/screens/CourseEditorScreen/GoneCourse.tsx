import {StackActions, useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Page} from '../../components/Page';
import {PageMessage} from '../../components/PageMessage';

const m = defineMessages({
  gone: {
    id: 'course.gone',
    defaultMessage: 'This course was deleted, or is on another device.',
    description: 'An address names a course that is not stored here',
  },
  list: {id: 'course.seeAll', defaultMessage: 'See your courses'},
});

export function GoneCourse() {
  const intl = useIntl();
  const navigation = useNavigation();
  return (
    <Page stacked>
      <PageMessage
        icon="trail-sign-outline"
        text={intl.formatMessage(m.gone)}
        action={{
          label: intl.formatMessage(m.list),
          onPress: () =>
            navigation.dispatch(
              StackActions.popTo('Home', {screen: 'Courses'}),
            ),
        }}
      />
    </Page>
  );
}
