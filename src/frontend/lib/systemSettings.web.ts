import {showToast} from '../hooks/useToast';
import {defineMessages} from './defineMessages';

const m = defineMessages({
  useSiteSettings: {
    id: 'permissions.useSiteSettings',
    defaultMessage: 'Allow it in your browser’s settings for this site.',
  },
});

/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings() {
  showToast(m.useSiteSettings);
}
