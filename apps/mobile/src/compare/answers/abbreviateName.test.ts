import { abbreviateName } from './abbreviateName';

test.each([
  ['Claude Haiku 5.5', 'GPT-6 Luna', 'Claude'],
  ['Claude Haiku 5.5', 'Claude Sonnet 5.6', 'Claude Haiku'],
  ['Gemini Flash', 'Gemini Flash-Lite', 'Gemini Flash'],
  ['Answer A', 'Answer B', 'Answer A'],
])('abbreviates %s, beside %s, to %s', (name, otherName, expectedName) => {
  expect(abbreviateName(name, [name, otherName])).toBe(expectedName);
});
