import {useQuery} from '@tanstack/react-query';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../core/wording/defineMessages';
import {useServices} from '../contexts/ServicesContext';
import {logFailureOf} from '../platform/failureLog';

const m = defineMessages({
  allow: {id: 'push.allow', defaultMessage: 'Allow notifications'},
  openSettings: {id: 'push.openSettings', defaultMessage: 'Open settings'},
});

export function usePushPermission() {
  const intl = useIntl();
  const {push, sync} = useServices();

  const {data: permission, refetch} = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.permission(),
  });

  async function ask() {
    await push.register().catch(logFailureOf('Asking for notifications'));
    await Promise.all([refetch(), sync()]);
  }

  return {
    permission,
    ask,
    /** The button that can change the permission from where it stands. */
    remedy:
      permission === 'undetermined'
        ? {label: intl.formatMessage(m.allow), onPress: ask}
        : {
            label: intl.formatMessage(m.openSettings),
            onPress: () => push.openSettings(),
          },
  };
}
