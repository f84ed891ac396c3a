import type {PushMessage} from '../../core/wire/device';
import type {Permission} from './permission';

/** The platform's way of showing an alert. `channelName` is what Android's settings call them. */
export type Notifier = {
  permission(): Promise<Permission>;
  requestPermission(channelName: string): Promise<Permission>;
  /** False where the platform turns out to have no way of showing it. */
  show(message: PushMessage, channelName: string): Promise<boolean>;
  /** Called with the neighborhood of a tapped alert, or null for a briefing of several. */
  onOpen(listener: (neighborhoodId: string | null) => void): () => void;
};
