import NativeBatonBuildConfig from '@core/buildConfig/NativeBatonBuildConfig';
import {readBuildConfig} from '@core/buildConfig/readBuildConfig';

jest.mock('@core/buildConfig/NativeBatonBuildConfig', () => ({
  getApiUrl: jest.fn(),
  getAppVersion: () => '2.4.1',
}));

const getApiUrl = jest.mocked(NativeBatonBuildConfig.getApiUrl);

it('returns the compiled API URL and app version', () => {
  getApiUrl.mockReturnValue('https://api.baton.example');

  expect(readBuildConfig()).toEqual({
    apiUrl: 'https://api.baton.example',
    appVersion: '2.4.1',
  });
});

it('removes a trailing slash from the API URL', () => {
  getApiUrl.mockReturnValue('https://api.baton.example/');

  expect(readBuildConfig().apiUrl).toBe('https://api.baton.example');
});
