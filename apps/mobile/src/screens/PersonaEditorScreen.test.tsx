import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestApp } from '../../test/createTestApp';
import { renderRoute } from '../../test/renderRoute';

async function renderEditor(params = {}) {
  const app = await createTestApp();
  app.apiMock.onGet().reply(200, { items: [], nextCursor: null });
  renderRoute(app, 'PersonaEditor', params);
  await screen.findByLabelText('Name');
  return app;
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save persona' }));
}

test('saving an empty form shows an error beside each field', async () => {
  await renderEditor();

  await pressSave();

  expect(await screen.findByText('Give this persona a name')).toBeOnTheScreen();
  expect(screen.getByText('Describe how it should answer')).toBeOnTheScreen();
});

test('instructions over the limit are flagged while typing', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Instructions'), 'a'.repeat(2001));

  expect(await screen.findByText('Shorten this to 2,000 characters')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  await userEvent.type(screen.getByLabelText('Name'), 'Critic');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the text', async () => {
  const app = await renderEditor({ templateName: 'Writer' });
  app.apiMock.onPost('/personas').networkError();

  await pressSave();

  expect(await screen.findByText(/Can’t reach Branchlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Writer');
});

test('text that was changed after a lost response is saved', async () => {
  const app = await renderEditor({ templateName: 'Writer' });
  app.apiMock.onPost('/personas').networkErrorOnce();
  app.apiMock.onPost('/personas').reply(() => [200, app.apiMock.history.post[0].data]);
  app.apiMock.onPatch().reply(({ data }) => [200, { id: 'ab', ...JSON.parse(data) }]);
  await pressSave();
  await screen.findByText(/Can’t reach Branchlight/);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Editor');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save persona' })).toBeEnabled());
  await pressSave();

  await waitFor(() => expect(app.apiMock.history.patch[0]?.data).toContain('"name":"Editor"'));
});
