import * as Keychain from 'react-native-keychain';
import type {Tokens, TokenStore} from './TokenStore';

const SERVICE = 'com.baton.console.tokens';
const ACCOUNT_NAME = 'session';

/** Stores the tokens in the iOS keychain or the Android keystore. */
export class KeychainTokenStore implements TokenStore {
  // Every request needs the access token, and each keystore read decrypts it.
  private cachedTokens: Tokens | null | undefined;

  async getTokens(): Promise<Tokens | null> {
    if (this.cachedTokens === undefined) {
      const entry = await Keychain.getGenericPassword({service: SERVICE});
      this.cachedTokens = entry ? (JSON.parse(entry.password) as Tokens) : null;
    }
    return this.cachedTokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    await Keychain.setGenericPassword(ACCOUNT_NAME, JSON.stringify(tokens), {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    this.cachedTokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.cachedTokens = null;
    await Keychain.resetGenericPassword({service: SERVICE});
  }
}
