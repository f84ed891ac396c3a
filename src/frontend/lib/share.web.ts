import {showToast} from '../hooks/useToast';
import {defineMessages} from './defineMessages';
import {sharedMessages} from './sharedMessages';

const m = defineMessages({
  copied: {id: 'share.copied', defaultMessage: 'Copied to the clipboard'},
});

/** Most desktop browsers have no share sheet, so the text is copied there. */
export async function shareText(text: string) {
  try {
    if (navigator.share) return await navigator.share({text});
    await navigator.clipboard.writeText(text);
    showToast(m.copied);
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) showToast(sharedMessages.shareFailed);
  }
}
