import {nanoid} from '@reduxjs/toolkit';
import type {RealtimeClient} from '../realtime/RealtimeClient';
import type {KeyValueStorage} from '../storage/KeyValueStorage';
import type {PushGateway, PushListener} from './PushGateway';

const DEVICE_TOKEN_KEY = 'pushDeviceToken';

/** Receives payloads over Baton's own socket, so a suspended app receives none. */
export class SocketPushGateway implements PushGateway {
  // Not a credential: the server delivers only to the session that registered the token.
  private readonly generatedToken = nanoid();

  constructor(
    private readonly realtimeClient: RealtimeClient,
    private readonly storage: KeyValueStorage,
  ) {}

  /** The token outlives a sign-out, so that the next user's registration ends the previous one. */
  async registerDevice(): Promise<string> {
    const storedToken = await this.storage.getItem(DEVICE_TOKEN_KEY);
    if (storedToken) {
      return storedToken;
    }
    await this.storage.setItem(DEVICE_TOKEN_KEY, this.generatedToken);
    return this.generatedToken;
  }

  addListener(listener: PushListener): () => void {
    return this.realtimeClient.addListener('notifications.updated', listener);
  }
}
