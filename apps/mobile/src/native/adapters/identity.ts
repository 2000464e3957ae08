import { Platform } from 'react-native';

import type { Identity } from '../identity';
import { signInWithAppleOnAndroid, signInWithAppleOnIos } from './appleSignIn';
import type { BuildConfig } from './buildConfig';
import { signInWithGoogle } from './googleSignIn';

export function createPlatformIdentity(config: BuildConfig): Identity {
  return {
    signIn(provider) {
      if (provider === 'google') {
        return signInWithGoogle(config);
      }
      return Platform.OS === 'ios' ? signInWithAppleOnIos() : signInWithAppleOnAndroid(config);
    },
  };
}
