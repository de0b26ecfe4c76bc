import type {Tokens} from '../tokens/TokenStore';

export class HostedLoginError extends Error {}

export interface HostedLogin {
  /**
   * Opens the server's sign-in page in `language`. Resolves to `null` if the
   * user closes the browser, and rejects with `HostedLoginError` on a failure.
   */
  requestTokens(language: string): Promise<Tokens | null>;
}
