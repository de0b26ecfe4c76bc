import * as Keychain from 'react-native-keychain';
import type {Tokens, TokenStore} from './TokenStore';

const ACCOUNT_NAME = 'session';

/** Stores the tokens in the iOS keychain or the Android keystore. */
export class KeychainTokenStore implements TokenStore {
  // Every request needs the access token, and each keystore read decrypts it.
  private cachedTokens: Tokens | null | undefined;

  constructor(private readonly service: string) {}

  async getTokens(): Promise<Tokens | null> {
    if (this.cachedTokens === undefined) {
      const entry = await Keychain.getGenericPassword({service: this.service});
      this.cachedTokens = entry ? (JSON.parse(entry.password) as Tokens) : null;
    }
    return this.cachedTokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    await Keychain.setGenericPassword(ACCOUNT_NAME, JSON.stringify(tokens), {
      service: this.service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    this.cachedTokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.cachedTokens = null;
    await Keychain.resetGenericPassword({service: this.service});
  }
}
