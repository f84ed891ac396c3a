import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {FeedNotices} from '../../components/city/FeedNotices';
import {List} from '../../components/List';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {PageMessage} from '../../components/PageMessage';
import {usePushPermission} from '../../hooks/usePushPermission';
import {MARGIN} from '../../lib/theme';
import {useStars, wantsAlerts} from '../../stores/stars';
import {sharedMessages, tabMessages} from '../../wording/sharedMessages';
import {StarRow} from './StarRow';
import {SyncNotice} from './SyncNotice';

const m = defineMessages({
  empty: {
    id: 'stars.empty',
    defaultMessage: 'Star a neighborhood from the map',
  },
  off: {
    id: 'stars.notificationsOff',
    defaultMessage: 'Notifications are off, so alerts can’t reach you.',
  },
});

export function StarsScreen() {
  const intl = useIntl();
  const navigation = useNavigation();
  const stars = useStars(state => state.stars);
  const {permission, remedy, ask} = usePushPermission();
  const cannotAlert =
    permission === 'denied' ||
    (permission === 'undetermined' && stars.some(wantsAlerts));

  return (
    <Page title={intl.formatMessage(tabMessages.Stars)}>
      <List
        data={stars}
        keyExtractor={star => star.neighborhoodId}
        renderItem={({item}) => <StarRow star={item} onAlertOn={ask} />}
        ListHeaderComponent={
          <>
            {stars.length > 0 && <FeedNotices />}
            {cannotAlert && (
              <View style={styles.prompt}>
                <Notice text={intl.formatMessage(m.off)} action={remedy} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <PageMessage
            icon="star-outline"
            text={intl.formatMessage(m.empty)}
            action={{
              label: intl.formatMessage(sharedMessages.openMap),
              onPress: () => navigation.navigate('Home', {screen: 'Map'}),
            }}
          />
        }
      />
      <SyncNotice />
    </Page>
  );
}

const styles = StyleSheet.create({
  prompt: {paddingHorizontal: MARGIN, paddingTop: 8},
});
