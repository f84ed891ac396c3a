import {defineMessages} from '../../core/wording/defineMessages';
import {openSystemSettings} from '../platform/systemSettings';
import {showToast} from '../stores/toast';

const m = defineMessages({
  useSiteSettings: {
    id: 'permissions.useSiteSettings',
    defaultMessage: 'Allow it in your browser’s settings for this site.',
    description:
      '"It" is location or notifications, which the user just asked for',
  },
});

/** Opens the settings that hold the permissions, or says where they are. */
export function showPermissionSettings() {
  if (!openSystemSettings()) showToast(m.useSiteSettings);
}
