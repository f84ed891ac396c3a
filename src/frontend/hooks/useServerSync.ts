import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../contexts/ServicesContext';
import {logFailureOf} from '../platform/failureLog';
import {SNAPSHOTS} from '../services/resources';
import {useStars} from '../stores/stars';
import {useStatus} from './api/crowds';

const SYNC_INTERVAL = 60_000;

/** While the app is open: sends what is waiting, and collects alerts. */
export function useServerSync() {
  const {sync, push} = useServices();
  const queryClient = useQueryClient();
  const {locale} = useIntl();
  const databaseId = useStatus().data?.database.id;

  useEffect(() => {
    const exchange = () => {
      // A failure is tried again at the next of these events.
      sync()
        .then(() => push.collect())
        .catch(logFailureOf('Collecting alerts'));
    };
    exchange();
    const timer = setInterval(exchange, SYNC_INTERVAL);
    const subscriptions = [
      focusManager.subscribe(focused => focused && exchange()),
      onlineManager.subscribe(online => online && exchange()),
      useStars.subscribe(({unsent}) => unsent && void sync()),
      // The map must not contradict an alert that has just arrived.
      push.onMessage(
        () => void queryClient.invalidateQueries({queryKey: [SNAPSHOTS.path]}),
      ),
    ];
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
    // The server words its alerts in the device's language, and a new database knows no device.
  }, [sync, push, queryClient, locale, databaseId]);
}
