import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createPlatformIdentity } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Operation: {}, Scope: {}, Error: { CANCELED: '1001' } },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {},
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const identity = createPlatformIdentity({});

test('Apple sign-in returns the token, the authorization code and the name', async () => {
  appleAuth.performRequest.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Test', familyName: 'User' },
  });
  appleAuthAndroid.signIn.mockResolvedValue({
    id_token: 'token',
    code: 'code',
    user: { name: { firstName: 'Test', lastName: 'User' } },
  });

  expect(await identity.signIn('apple')).toEqual({
    idToken: 'token',
    authorizationCode: 'code',
    displayName: 'Test User',
  });
});

test('a cancelled Apple sign-in resolves to null', async () => {
  appleAuth.performRequest.mockRejectedValue(Object.assign(new Error(), { code: '1001' }));
  appleAuthAndroid.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

  expect(await identity.signIn('apple')).toBeNull();
});

test('an Apple response without a token rejects', async () => {
  appleAuth.performRequest.mockResolvedValue({ identityToken: null });
  appleAuthAndroid.signIn.mockResolvedValue({ code: 'code' });

  await expect(identity.signIn('apple')).rejects.toThrow('no identity token');
});

test('Google sign-in returns the token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await identity.signIn('google')).toEqual({ idToken: 'token' });
});

test('a cancelled Google sign-in resolves to null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await identity.signIn('google')).toBeNull();
});
