import type {PushMessage} from '../../core/wire/device';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** A push vendor would implement this, and a sender on the server. */
export interface PushChannel {
  /** Asks for permission if it can; null when alerts cannot be shown. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  openSettings(): void;
  permission(): Promise<PushPermission>;
  /** Called with the neighborhood of a tapped alert, or null for a briefing of several. */
  onOpen(listener: (neighborhoodId: string | null) => void): () => void;
  /** Fetches waiting alerts. A vendor's channel has nothing to do here. */
  collect(): Promise<void>;
}

/** The platform's way of showing an alert. */
export type Notifier = Pick<
  PushChannel,
  'permission' | 'onOpen' | 'openSettings'
> & {
  requestPermission(): Promise<PushPermission>;
  show(message: PushMessage): Promise<void>;
};
