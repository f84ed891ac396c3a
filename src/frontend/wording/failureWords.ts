import type {IntlShape} from 'react-intl';
import {failureKindOf} from '../lib/failures';
import {sharedMessages} from './sharedMessages';

/** Why a load failed. The connection is blamed only when no answer came. */
export function failureText(intl: IntlShape, error: unknown): string {
  return intl.formatMessage(
    failureKindOf(error) === 'offline'
      ? sharedMessages.unreachable
      : sharedMessages.serverFault,
  );
}
