import { render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import { createFakeNativeServices } from '../test/createFakeNativeServices';
import { TEST_CONFIG } from '../test/createTestApp';
import { App } from './App';

// Clients that the app creates inherit the mocked adapter.
const apiMock = new AxiosMockAdapter(axios);

afterEach(() => apiMock.reset());

async function pressSignIn(services) {
  render(<App services={services} config={TEST_CONFIG} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
}

test('signing in opens Chats', async () => {
  const user = { id: 'user-1', creditBalance: 0 };
  apiMock.onPost('/auth/signin').reply(200, { sessionToken: 'token-1', user });
  apiMock.onGet('/me').reply(200, user).onGet().reply(200, { items: [], nextCursor: null });

  await pressSignIn(createFakeNativeServices());

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a cancelled sign-in makes no request', async () => {
  const services = createFakeNativeServices();
  services.identity.signIn.mockResolvedValue(null);

  await pressSignIn(services);

  expect(apiMock.history).toHaveLength(0);
});

test('an unreachable server fails the sign-in', async () => {
  apiMock.onPost('/auth/signin').networkError();

  await pressSignIn(createFakeNativeServices());

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('the recovery screen restarts the app after an unexpected error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeNativeServices();
  jest.spyOn(services.sessionStorage, 'read').mockRejectedValueOnce(new Error('Keychain locked'));
  render(<App services={services} config={TEST_CONFIG} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
