import {create} from 'zustand';
import {defineMessages} from '../../core/wording/defineMessages';
import {logFailure} from '../platform/failureLog';
import {shareText} from '../platform/share';
import {showToast} from '../stores/toast';

const m = defineMessages({
  copied: {
    id: 'share.copied',
    defaultMessage: 'Copied to the clipboard',
    description: 'After Share, where the browser has no share sheet',
  },
});

/** What the system would not take, for the user to copy. */
export const useUnsharedText = create<{text: string | null}>(() => ({
  text: null,
}));

/** Hands text to the system, and tells the user what came of it. */
export async function share(text: string) {
  try {
    if ((await shareText(text)) === 'copied') showToast(m.copied);
  } catch (error) {
    logFailure('Sharing', error);
    useUnsharedText.setState({text});
  }
}
