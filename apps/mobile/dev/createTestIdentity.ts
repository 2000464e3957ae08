import type { Identity } from '../src/native/identity';

interface TestIdentityOptions {
  /** Selects a separate account on the development server. The default is its fixed user. */
  userName?: string | null;
  /** `cancelled` or `failed`. Any other value signs in. */
  outcome?: string | null;
}

/** A test login, whose tokens only the development server accepts. */
export function createTestIdentity({ userName, outcome }: TestIdentityOptions = {}): Identity {
  return {
    signIn(provider) {
      if (outcome === 'cancelled') {
        return Promise.resolve(null);
      }
      if (outcome === 'failed') {
        return Promise.reject(new Error(`Simulated sign-in failure for provider ${provider}`));
      }
      return Promise.resolve({ idToken: userName ? `user:${userName}` : 'development-token' });
    },
  };
}
