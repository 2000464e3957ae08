import { countCharacters, formatNumber, spacing, Text } from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const MAX_PROMPT_LENGTH = 200_000;

export function isPromptTooLong(text: string): boolean {
  return text.length > MAX_PROMPT_LENGTH && countCharacters(text) > MAX_PROMPT_LENGTH;
}

export function PromptLengthError(): ReactElement {
  return (
    <Text role="alert" variant="caption" color="danger" style={styles.error}>
      A message can have up to {formatNumber(MAX_PROMPT_LENGTH)} characters. Shorten it, or attach
      the text as a file.
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
