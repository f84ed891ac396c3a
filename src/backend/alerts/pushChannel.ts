import type {PushMessage} from '../../core/wire/device';

export type Push = Pick<
  PushMessage,
  'kind' | 'title' | 'body' | 'neighborhoodId'
> & {
  deviceId: string;
  pushToken: string;
  /** The same when a push is tried again, so that a channel can drop the repeat. */
  occasion: string;
  createdAt: number;
  expiresAt: number;
};

/** The server's half of the push channel, and the place where a vendor would plug in. */
export interface PushChannel {
  /** Resolves to whether each push was accepted. */
  send(pushes: Push[]): Promise<boolean[]>;
  /** An accepted push only waits, and uses up a limit once the device collects it. */
  awaitsCollection?: boolean;
}
