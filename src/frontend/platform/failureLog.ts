import {withoutDeviceIds} from '../../core/deviceIds';
import {ServerUnreachable} from '../lib/failures';

/** Every failure goes through here to the device's log. Being offline is not one. */
export function logFailure(doing: string, error: unknown) {
  if (error instanceof ServerUnreachable) return;
  console.warn(withoutDeviceIds(`${doing} failed: ${String(error)}`));
}

/** For `catch`, where the app carries on without the result. */
export function logFailureOf(doing: string) {
  return (error: unknown) => logFailure(doing, error);
}
