import type { ApiClient } from './apiClient';
import type { SignInRequest, SignInResponse } from './schema';

export async function signIn(
  apiClient: ApiClient,
  request: SignInRequest,
): Promise<SignInResponse> {
  const { data } = await apiClient.post<SignInResponse>('/auth/signin', request);
  return data;
}

export async function signOut(apiClient: ApiClient): Promise<void> {
  await apiClient.post('/auth/signout');
}
