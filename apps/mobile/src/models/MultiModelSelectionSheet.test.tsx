import { screen, userEvent } from '@testing-library/react-native';

import { createModelInfo } from '../../test/billingFixtures';
import { createTestApp } from '../../test/createTestApp';
import { MultiModelSelectionSheet } from './MultiModelSelectionSheet';

async function renderSheet(selectedModelIds: string[]) {
  const app = await createTestApp();
  const onChange = jest.fn();
  const items = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    createModelInfo({ id, label: `Model ${id}` }),
  );
  app.apiMock.onGet('/models').reply(200, { items });
  app.render(
    <MultiModelSelectionSheet
      isOpen
      selectedModelIds={selectedModelIds}
      footer={null}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return onChange;
}

test.each([
  ['adds an unselected model', /Model c/, ['b', 'a', 'c']],
  ['removes a selected model', /Model b/, ['a']],
])('a press %s', async (_description, name, expectedIds) => {
  const onChange = await renderSheet(['b', 'a']);

  await userEvent.press(await screen.findByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedIds);
});

test('four selected models disable only the others', async () => {
  await renderSheet(['a', 'b', 'c', 'd']);

  expect(await screen.findByRole('checkbox', { disabled: true })).toHaveTextContent(/Model e/);
});
