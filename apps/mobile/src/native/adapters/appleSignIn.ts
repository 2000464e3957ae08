import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';

import type { IdentityCredential } from '../identity';
import type { BuildConfig } from './buildConfig';

/** Uses the system sheet. The token's audience is the bundle id. */
export async function signInWithAppleOnIos(): Promise<IdentityCredential | null> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library documents that FULL_NAME must come first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    return buildCredential(response.identityToken, response.authorizationCode, [
      response.fullName?.givenName,
      response.fullName?.familyName,
    ]);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Uses Apple's web flow. The token's audience is the Services ID. */
export async function signInWithAppleOnAndroid(
  config: BuildConfig,
): Promise<IdentityCredential | null> {
  appleAuthAndroid.configure({
    clientId: config.APPLE_SERVICES_ID,
    redirectUri: config.APPLE_REDIRECT_URL,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return buildCredential(response.id_token, response.code, [
      response.user?.name?.firstName,
      response.user?.name?.lastName,
    ]);
  } catch (error) {
    if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

function buildCredential(
  idToken: string | null | undefined,
  authorizationCode: string | null,
  nameParts: (string | null | undefined)[],
): IdentityCredential {
  if (!idToken) {
    throw new Error('Apple sign-in returned no identity token');
  }
  return {
    idToken,
    authorizationCode: authorizationCode ?? undefined,
    displayName: nameParts.filter(Boolean).join(' ') || undefined,
  };
}
