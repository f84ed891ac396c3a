import {logFailure} from '../platform/failureLog';
import {shareText} from '../platform/share';
import {showToast} from '../stores/toast';
import {defineMessages} from '../wording/defineMessages';

const m = defineMessages({
  copied: {id: 'share.copied', defaultMessage: 'Copied to the clipboard'},
  failed: {id: 'shared.shareFailed', defaultMessage: 'Couldn’t share that.'},
});

/** Hands text to the system, and tells the user what came of it. */
export async function share(text: string) {
  try {
    if ((await shareText(text)) === 'copied') showToast(m.copied);
  } catch (error) {
    logFailure('Sharing', error);
    showToast(m.failed);
  }
}
