import type {HostedLogin} from '@core/hostedLogin/HostedLogin';
import type {Tokens} from '@core/tokens/TokenStore';

interface PendingRequest {
  language: string;
  resolve(tokens: Tokens | null): void;
  reject(error: Error): void;
}

/** Keeps each request pending until the test settles it. */
export class FakeHostedLogin implements HostedLogin {
  readonly requests: PendingRequest[] = [];

  requestTokens(language: string): Promise<Tokens | null> {
    return new Promise((resolve, reject) =>
      this.requests.push({language, resolve, reject}),
    );
  }
}
