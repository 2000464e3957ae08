import {
  Banner,
  countCharacters,
  formatNumber,
  radius,
  spacing,
  useAnnouncement,
} from '@branchlight/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const MAX_PROMPT_LENGTH = 200_000;
const TITLE = `Over ${formatNumber(MAX_PROMPT_LENGTH)} characters`;

export function isPromptTooLong(text: string): boolean {
  return text.length > MAX_PROMPT_LENGTH && countCharacters(text) > MAX_PROMPT_LENGTH;
}

export function PromptLengthError(): ReactElement {
  useAnnouncement(TITLE);

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={TITLE}
      message="Shorten it, or attach it as a file."
      style={styles.error}
    />
  );
}

const styles = StyleSheet.create({
  error: { margin: spacing.sm, borderRadius: radius.card },
});
