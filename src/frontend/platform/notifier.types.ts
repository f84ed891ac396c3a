import type {PushMessage} from '../../core/wire/device';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The platform's way of showing an alert. `channelName` is what Android's settings call them. */
export type Notifier = {
  permission(): Promise<PushPermission>;
  requestPermission(channelName: string): Promise<PushPermission>;
  /** False where the platform turns out to have no way of showing it. */
  show(message: PushMessage, channelName: string): Promise<boolean>;
  /** Called with the neighborhood of a tapped alert, or null for a briefing of several. */
  onOpen(listener: (neighborhoodId: string | null) => void): () => void;
};
