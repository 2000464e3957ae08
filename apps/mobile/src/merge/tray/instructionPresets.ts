export const INSTRUCTION_PRESETS = [
  {
    label: 'Best of each',
    text: 'Combine the strongest points into one answer, without repeating any.',
  },
  {
    label: 'Decision note',
    text: 'Write a short decision note: the choice, the reasons and the risks.',
  },
  { label: 'Pros and cons', text: 'List the pros and cons of each option, then recommend one.' },
  { label: 'Action plan', text: 'Turn these into numbered steps, in the order to do them.' },
  { label: 'Email', text: 'Write one email that is ready to send, with a subject line.' },
];

/** Adds or removes `presetText`. It replaces any other preset, and never what the user typed. */
export function togglePreset(instructions: string, presetText: string): string {
  const typedText = INSTRUCTION_PRESETS.reduce(
    (text, preset) => text.replace(preset.text, ''),
    instructions,
  ).trim();
  return instructions.includes(presetText) ? typedText : `${presetText} ${typedText}`.trim();
}

export function findPresetLabel(instructions: string): string | undefined {
  return INSTRUCTION_PRESETS.find(({ text }) => instructions.includes(text))?.label;
}
