import { screen, userEvent } from '@testing-library/react-native';

import { createBillingApp, createModelInfo } from '../../test/billingFixtures';
import { BillingHost } from '../billing/BillingHost';
import { ModelChip } from './ModelChip';

const MODELS = [
  createModelInfo({ capabilities: ['chat', 'code', 'vision'], keptCount: 7, comparedCount: 10 }),
  createModelInfo({ id: 'flare', label: 'Flare', capabilities: ['image'] }),
  createModelInfo({ id: 'claude', label: 'Claude', paymentMode: 'key' }),
  createModelInfo({ id: 'gemini', label: 'Gemini', paymentMode: 'needs_key' }),
];

async function renderSheet(props = {}) {
  const app = await createBillingApp();
  const onSelect = jest.fn();
  app.apiMock.onGet('/models').reply(200, { items: MODELS });
  app.render(
    <>
      <ModelChip modelId={null} onChange={onSelect} {...props} />
      <BillingHost />
    </>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Model: Auto' }));
  await screen.findByText('OpenAI');
  return onSelect;
}

test('a row shows the typical cost, the capabilities and how often the model was kept', async () => {
  await renderSheet();

  expect(screen.getByRole('radio', { name: /GPT/ })).toHaveTextContent(
    /~5 credits.*Code · Photos.*Kept 7 of 10/,
  );
});

test('a model that is paid by key shows that instead of a cost', async () => {
  await renderSheet();

  const row = screen.getByRole('radio', { name: /Claude/ });

  expect(row).toHaveTextContent(/Your key/);
  expect(row).not.toHaveTextContent(/credits/);
});

test('pressing a model selects it', async () => {
  const onSelect = await renderSheet();

  await userEvent.press(screen.getByRole('radio', { name: /Claude/ }));

  expect(onSelect).toHaveBeenCalledWith('claude');
});

test('pressing a model that needs a key opens the provider keys instead', async () => {
  const onSelect = await renderSheet();

  await userEvent.press(screen.getByRole('radio', { name: /Gemini/ }));

  expect(await screen.findByText('Provider keys')).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

test('image output lists only image models', async () => {
  await renderSheet({ output: 'image' });

  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Flare/);
});
