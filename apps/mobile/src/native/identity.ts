export type IdentityProvider = 'apple' | 'google';

export interface IdentityCredential {
  idToken: string;
  /** Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
  /** Apple only, and only on the first authorization. */
  displayName?: string;
}

export interface Identity {
  /** Resolves to `null` when the user cancels, and rejects on any other failure. */
  signIn(provider: IdentityProvider): Promise<IdentityCredential | null>;
}
