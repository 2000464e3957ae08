import { Chip, formatNumber, spacing, TextField } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_INSTRUCTIONS_LENGTH } from '../mergeLimits';
import { findPresetLabel, INSTRUCTION_PRESETS, togglePreset } from './instructionPresets';

interface InstructionsFieldProps {
  instructions: string;
  isTooLong: boolean;
  onChange: (instructions: string) => void;
}

export function InstructionsField({
  instructions,
  isTooLong,
  onChange,
}: InstructionsFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Instructions"
        placeholder="What should the result be? Optional."
        multiline
        value={instructions}
        onChangeText={onChange}
        characterLimit={MAX_INSTRUCTIONS_LENGTH}
        error={
          isTooLong
            ? `Shorten this to ${formatNumber(MAX_INSTRUCTIONS_LENGTH)} characters.`
            : undefined
        }
      />
      <View role="radiogroup" aria-label="Presets" style={styles.presets}>
        {INSTRUCTION_PRESETS.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === findPresetLabel(instructions)}
            onPress={() => onChange(togglePreset(instructions, text))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginTop: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
