import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../content/Icon';
import { Text } from '../../content/Text';
import { Touchable } from '../../controls/Touchable';
import { RecyclingKeyContext } from '../../recycling/RecyclingKeyContext';
import { useKeyedState } from '../../recycling/useKeyedState';
import { spacing } from '../../theme/tokens';

const CONFIRMATION_DURATION_MS = 2000;

export function CopyCodeButton({ onPress }: { onPress: () => void }): ReactNode {
  const recyclingKey = useContext(RecyclingKeyContext);
  const [isCopied, setIsCopied] = useKeyedState(recyclingKey, () => false);
  const color = isCopied ? 'accent' : 'textSecondary';

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied, setIsCopied]);

  return (
    <Touchable
      aria-label={isCopied ? 'Copied' : 'Copy code'}
      onPress={() => {
        onPress();
        setIsCopied(true);
      }}
      style={styles.button}
    >
      <Icon name={isCopied ? 'check' : 'content-copy'} size={16} color={color} />
      <Text variant="caption" color={color}>
        {isCopied ? 'Copied' : 'Copy'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
