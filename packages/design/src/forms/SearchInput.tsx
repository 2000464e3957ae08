import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { TextInput } from './TextInput';

interface SearchInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchInput({ style, ...inputProps }: SearchInputProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="magnify" size={22} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          iconSize={18}
          color="textTertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
