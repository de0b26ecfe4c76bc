import {
  HostedLoginError,
  type HostedLogin,
} from '@core/hostedLogin/HostedLogin';
import {
  OAUTH_AUTHORIZATION_PATH,
  OAUTH_CLIENT_ID,
  OAUTH_TOKEN_PATH,
} from '@core/hostedLogin/hostedLogin.config';
import type {Tokens} from '@core/tokens/TokenStore';

/** Only the development server's allow-list contains it. */
const REDIRECT_URI = `${location.origin}/oauth/callback`;
const POLL_INTERVAL_MS = 100;

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function hasRedirected(popup: Window): boolean {
  try {
    return popup.location.href.startsWith(REDIRECT_URI);
  } catch {
    // The location is unreadable while the popup shows the server's origin.
    return false;
  }
}

/** Resolves to the redirect's parameters, or to `null` if the user closes the popup. */
async function waitForRedirect(popup: Window): Promise<URLSearchParams | null> {
  while (!popup.closed) {
    if (hasRedirected(popup)) {
      const parameters = new URLSearchParams(popup.location.search);
      popup.close();
      return parameters;
    }
    await new Promise(resolve => window.setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

/** Performs AppAuth's flow against the real server, in a popup window. */
export class PopupHostedLogin implements HostedLogin {
  constructor(private readonly apiUrl: string) {}

  async requestTokens(language: string): Promise<Tokens | null> {
    const state = crypto.randomUUID();
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: REDIRECT_URI,
      code_challenge: await computeCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      state,
      ui_locales: language,
    });
    const popup = window.open(
      `${this.apiUrl}${OAUTH_AUTHORIZATION_PATH}?${query}`,
      '_blank',
      'width=430,height=760',
    );
    if (!popup) {
      throw new HostedLoginError('The browser blocked the popup');
    }

    const parameters = await waitForRedirect(popup);
    if (!parameters) {
      return null;
    }
    const code = parameters.get('code');
    if (!code || parameters.get('state') !== state) {
      throw new HostedLoginError('The redirect has no code, or another state');
    }
    return this.exchangeCode(code, codeVerifier);
  }

  private async exchangeCode(
    code: string,
    codeVerifier: string,
  ): Promise<Tokens> {
    const response = await fetch(this.apiUrl + OAUTH_TOKEN_PATH, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: OAUTH_CLIENT_ID,
        redirect_uri: REDIRECT_URI,
        code,
        code_verifier: codeVerifier,
      }),
    });
    if (!response.ok) {
      throw new HostedLoginError(
        `The token endpoint responded with status ${response.status}`,
      );
    }
    const body = await response.json();
    return {accessToken: body.access_token, refreshToken: body.refresh_token};
  }
}
