import { INSTRUCTION_PRESETS, togglePreset } from './instructionPresets';

const [firstPreset, secondPreset] = INSTRUCTION_PRESETS.map((preset) => preset.text);

test('replaces another preset', () => {
  expect(togglePreset(firstPreset, secondPreset)).toBe(secondPreset);
});

test('keeps typed text', () => {
  expect(togglePreset('In French.', firstPreset)).toBe(`${firstPreset} In French.`);
});

test('removes a preset that is already applied', () => {
  expect(togglePreset(`${firstPreset} In French.`, firstPreset)).toBe('In French.');
});
