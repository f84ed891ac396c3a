import Share from 'react-native-share';
import {showToast} from '../hooks/useToast';
import {sharedMessages} from './sharedMessages';

export function shareText(message: string) {
  Share.open({message, failOnCancel: false}).catch(() =>
    showToast(sharedMessages.shareFailed),
  );
}
