import type {PushMessage} from '../../core/wire/device';
import type {Notifier} from '../platform/notifier.types';

/** A push vendor would implement this, and a sender on the server. */
export interface PushChannel extends Pick<Notifier, 'permission' | 'onOpen'> {
  /** Asks for permission if it can; null when alerts cannot be shown. */
  register(): Promise<string | null>;
  /** The same token, without ever asking. */
  token(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  openSettings(): void;
  /** Fetches waiting alerts. A vendor's channel has nothing to do here. */
  collect(): Promise<void>;
}
