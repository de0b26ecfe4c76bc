export const OAUTH_CLIENT_ID = 'baton-app';
export const OAUTH_AUTHORIZATION_PATH = '/oauth/authorize';
export const OAUTH_TOKEN_PATH = '/oauth/token';

/** The native projects declare its scheme, and the server's allow-list contains it. */
export const OAUTH_REDIRECT_URI = 'com.baton.console://oauth/callback';
