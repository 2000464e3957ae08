import { parseBuildConfig } from './buildConfig';

const VALID_CONFIG = {
  API_URL: 'https://api.example.com',
  PRIVACY_URL: 'https://example.com/privacy',
  TERMS_URL: 'https://example.com/terms',
  BUILD_NUMBER: '12',
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.ios',
  APPLE_SERVICES_ID: 'app.branchlight.android',
  APPLE_REDIRECT_URL: 'https://example.com/apple',
};

test('accepts a complete configuration', () => {
  expect(parseBuildConfig(VALID_CONFIG)).toEqual(VALID_CONFIG);
});

test('refuses a cleartext API address', () => {
  expect(() => parseBuildConfig({ ...VALID_CONFIG, API_URL: 'http://api.example.com' })).toThrow(
    'API_URL',
  );
});

test('names every missing key', () => {
  const incompleteConfig = { ...VALID_CONFIG, TERMS_URL: undefined, APPLE_SERVICES_ID: '' };

  expect(() => parseBuildConfig(incompleteConfig)).toThrow(/TERMS_URL.*APPLE_SERVICES_ID/s);
});
