import * as Keychain from 'react-native-keychain';
import {KeychainTokenStore} from '@core/tokens/KeychainTokenStore';
import {TOKENS} from '../../support/fixtures/account';

jest.mock('react-native-keychain', () => {
  let entry: {password: string} | false = false;
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only'},
    getGenericPassword: async () => entry,
    setGenericPassword: jest.fn(
      async (_name, password) => (entry = {password}),
    ),
    resetGenericPassword: async () => (entry = false),
  };
});

it('reads the tokens that a previous launch saved', async () => {
  await new KeychainTokenStore('tokens').saveTokens(TOKENS);

  expect(await new KeychainTokenStore('tokens').getTokens()).toEqual(TOKENS);
});

it('removes cleared tokens from the keychain', async () => {
  const tokenStore = new KeychainTokenStore('tokens');
  await tokenStore.saveTokens(TOKENS);

  await tokenStore.clearTokens();

  expect(await tokenStore.getTokens()).toBeNull();
  expect(await new KeychainTokenStore('tokens').getTokens()).toBeNull();
});

it('keeps the tokens from migrating to another device', async () => {
  await new KeychainTokenStore('tokens').saveTokens(TOKENS);

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    expect.objectContaining({accessible: 'this-device-only'}),
  );
});
