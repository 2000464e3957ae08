import { createModelInfo } from '../../test/billingFixtures';
import { resolveComparedModelIds } from './modelSelection';

const OPENAI_MODELS = [
  createModelInfo({ id: 'gpt-image', capabilities: ['image'] }),
  createModelInfo({ id: 'gpt-small' }),
  createModelInfo({ id: 'gpt-large' }),
];
const MODELS = [
  ...OPENAI_MODELS,
  createModelInfo({ id: 'claude', providerLabel: 'Anthropic' }),
  createModelInfo({ id: 'gemini', providerLabel: 'Google', paymentMode: 'needs_key' }),
];

test('keeps the remembered models that are still usable, in their order', () => {
  const rememberedIds = ['claude', 'retired', 'gemini', 'gpt-large'];

  expect(resolveComparedModelIds(MODELS, rememberedIds)).toEqual(['claude', 'gpt-large']);
});

test('falls back to one text model from each usable provider', () => {
  expect(resolveComparedModelIds(MODELS, ['claude'])).toEqual(['gpt-small', 'claude']);
});

test('falls back to two models when only one provider is usable', () => {
  expect(resolveComparedModelIds(OPENAI_MODELS, [])).toEqual(['gpt-small', 'gpt-large']);
});
