import type {Tokens, TokenStore} from '@core/tokens/TokenStore';

export class InMemoryTokenStore implements TokenStore {
  constructor(private tokens: Tokens | null = null) {}

  async getTokens(): Promise<Tokens | null> {
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
  }
}
