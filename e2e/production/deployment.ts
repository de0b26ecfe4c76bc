import {execFileSync} from 'node:child_process';
import {createHash, randomBytes} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import type {Credentials} from '@core/api/generatedApi';
import {
  OAUTH_AUTHORIZATION_PATH,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_URI,
  OAUTH_TOKEN_PATH,
} from '@core/hostedLogin/hostedLogin.config';
import {submitSignInPage} from '../support/accountPages';
import {PROJECT_DIRECTORY} from '../support/environment';

/** The description that `python -m dev.deployment` prints. */
interface Deployment {
  webUrl: string;
  graphApiUrl: string;
  fakeServicesUrl: string;
  logDirectory: string;
  environment: Record<string, string>;
}

export function getDeployment(): Deployment {
  return JSON.parse(String(process.env.DEPLOYMENT));
}

export function runFlaskCommand(...commandArguments: string[]): void {
  execFileSync(
    'poetry',
    [
      '-C',
      'server',
      'run',
      'flask',
      '--app',
      'baton.wsgi',
      ...commandArguments,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...getDeployment().environment},
    },
  );
}

export function readProductionLogs(): string {
  const {logDirectory} = getDeployment();
  return readdirSync(logDirectory)
    .filter(fileName => /^web\.|worker|scheduler/.test(fileName))
    .map(fileName => readFileSync(path.join(logDirectory, fileName), 'utf8'))
    .join('\n');
}

/** Signs in with the phone app's client id and redirect URI, and returns the access token. */
export async function signInThroughHostedLogin(
  page: Page,
  credentials: Credentials,
): Promise<string> {
  const {webUrl} = getDeployment();
  const client = {client_id: OAUTH_CLIENT_ID, redirect_uri: OAUTH_REDIRECT_URI};
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
  });
  await page.goto(`${webUrl}${OAUTH_AUTHORIZATION_PATH}?${query}`);

  // Chromium cannot open the app's scheme, so the code is read from the redirect itself.
  const [redirect] = await Promise.all([
    page.waitForRequest(request =>
      request.url().startsWith(OAUTH_REDIRECT_URI),
    ),
    submitSignInPage(page, credentials),
  ]);
  const response = await page.request.post(webUrl + OAUTH_TOKEN_PATH, {
    form: {
      ...client,
      grant_type: 'authorization_code',
      code: String(new URL(redirect.url()).searchParams.get('code')),
      code_verifier: codeVerifier,
    },
  });
  await expect(response).toBeOK();
  return (await response.json()).access_token;
}
