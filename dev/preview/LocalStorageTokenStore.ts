import type {Tokens, TokenStore} from '@core/tokens/TokenStore';

const STORAGE_KEY = 'baton.tokens';

/** Keeps the preview signed in across page reloads. */
export class LocalStorageTokenStore implements TokenStore {
  async getTokens(): Promise<Tokens | null> {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }

  async clearTokens(): Promise<void> {
    localStorage.removeItem(STORAGE_KEY);
  }
}
