import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { countCharacters, formatNumber } from '../content/formatting';
import { Text } from '../content/Text';
import { useAnnouncement } from '../status/useAnnouncement';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  /** Shows a counter. Longer text is flagged and not truncated, so that a paste loses nothing. */
  characterLimit?: number;
  hint?: string;
  error?: string;
};

export function TextField({
  label,
  characterLimit,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="label" color={characterCount > characterLimit ? 'danger' : 'textTertiary'}>
            {`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  multiline: { minHeight: 98, maxHeight: 266 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
