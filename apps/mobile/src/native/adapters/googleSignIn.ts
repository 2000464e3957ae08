import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityCredential } from '../identity';
import type { BuildConfig } from './buildConfig';

export async function signInWithGoogle(config: BuildConfig): Promise<IdentityCredential | null> {
  GoogleSignin.configure({
    webClientId: config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }

  // The app has its own session. Ending Google's makes the next sign-in offer the account chooser.
  await GoogleSignin.signOut();

  if (response.data.idToken === null) {
    throw new Error('Google sign-in returned no ID token');
  }
  return { idToken: response.data.idToken };
}
