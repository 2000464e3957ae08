import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When set, the row is an option, and shows a check mark while selected. */
  isSelected?: boolean;
};

/** A row of a card, sheet or list. It is a control only when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  leading,
  value,
  trailing,
  hasChevron,
  isSelected,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <Icon name="check" size={22} color="accent" />}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
