import {useIntl} from 'react-intl';
import {defineMessages} from '../../../core/wording/defineMessages';
import {DockedNotice} from '../../components/DockedNotice';
import {useServices} from '../../contexts/ServicesContext';
import type {FailureKind} from '../../lib/failures';
import {useStars, wantsAlerts} from '../../stores/stars';
import {syncTroubleActions, useSyncTrouble} from '../../stores/syncTrouble';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages<FailureKind>({
  offline: {
    id: 'stars.unsent',
    defaultMessage: 'Your alerts will be updated when you’re back online.',
  },
  serverFault: {
    id: 'stars.serverFault',
    defaultMessage:
      'The server couldn’t update your alerts. We’ll keep trying.',
  },
  refused: {
    id: 'stars.refused',
    defaultMessage:
      'The server refused your stars, so your alerts aren’t up to date.',
  },
});

/** Says so while the server's alerts do not follow the switches above. */
export function SyncNotice() {
  const intl = useIntl();
  const {sync} = useServices();
  const trouble = useSyncTrouble(state => state.stars);
  const alertsWait = useStars(
    ({stars, unsent}) => unsent && stars.some(wantsAlerts),
  );
  if (!trouble || (trouble === 'offline' && !alertsWait)) return null;

  const retry = {
    label: intl.formatMessage(sharedMessages.retry),
    onPress() {
      syncTroubleActions.note('stars', null);
      void sync();
    },
  };
  return (
    <DockedNotice
      text={intl.formatMessage(m[trouble])}
      {...(trouble === 'refused' && {error: true, action: retry})}
    />
  );
}
