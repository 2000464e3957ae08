import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../test/createTestApp';
import { CostEstimateLabel } from './CostEstimateLabel';
import { useDifferencesEstimate } from './useCostEstimate';

const ESTIMATE_PATH = '/compare-groups/group/differences/estimate';
const CREDIT_ITEM = { modelId: 'gpt', isKeyPaid: false, estimatedCredits: 12 };
const KEY_ITEM = { modelId: 'claude', isKeyPaid: true, estimatedCredits: 0 };
const ESTIMATE = { items: [CREDIT_ITEM], estimatedCredits: 12, isAffordable: true };

function DifferencesCost({ modelId }: { modelId: string }) {
  return (
    <CostEstimateLabel estimate={useDifferencesEstimate({ compareGroupId: 'group', modelId })} />
  );
}

test.each([
  ['About 12 credits', {}],
  ['About 12 credits + your key', { items: [CREDIT_ITEM, KEY_ITEM] }],
  ['Paid with your key', { items: [KEY_ITEM], estimatedCredits: 0 }],
  ['About 12 credits · balance too low', { isAffordable: false }],
])('describes an estimate as "%s"', async (expectedText, overrides) => {
  const app = await createTestApp();
  app.apiMock.onPost(ESTIMATE_PATH).reply(200, { ...ESTIMATE, ...overrides });

  app.render(<DifferencesCost modelId="gpt" />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('drops the earlier figure when the estimate for a changed request fails', async () => {
  const app = await createTestApp();
  app.apiMock.onPost(ESTIMATE_PATH, { modelId: 'gpt' }).reply(200, ESTIMATE);
  app.apiMock.onPost(ESTIMATE_PATH, { modelId: 'gemini' }).reply(409, { code: 'key_required' });
  app.render(<DifferencesCost modelId="gpt" />);
  await screen.findByText('About 12 credits');

  screen.rerender(<DifferencesCost modelId="gemini" />);

  expect(await screen.findByText('No cost estimate')).toBeOnTheScreen();
});
