import type {Tokens, TokenStore} from '@core/tokens/TokenStore';

/** Keeps the preview signed in across page reloads. */
export class LocalStorageTokenStore implements TokenStore {
  constructor(private readonly storageKey: string) {}

  async getTokens(): Promise<Tokens | null> {
    return JSON.parse(localStorage.getItem(this.storageKey) ?? 'null');
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    localStorage.setItem(this.storageKey, JSON.stringify(tokens));
  }

  async clearTokens(): Promise<void> {
    localStorage.removeItem(this.storageKey);
  }
}
