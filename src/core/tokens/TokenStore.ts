export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  getTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
