import {
  createThemedStyles,
  formatNumber,
  radius,
  sizes,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '@branchlight/design';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatCredits } from '../formatCredits';
import type { PackOffer } from './packOffers';

interface PackCardProps {
  offer: PackOffer;
  isBuying: boolean;
  disabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PackCard({ offer, isBuying, disabled, onPress, style }: PackCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Buy ${formatCredits(offer.creditAmount)} for ${offer.displayPrice}`}
      aria-busy={isBuying}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <Text variant="bodyStrong">{formatNumber(offer.creditAmount)}</Text>
      <Text variant="caption" color="textSecondary">
        credits
      </Text>
      <View style={styles.price}>
        {isBuying ? (
          <Spinner size={16} color="accent" />
        ) : (
          <Text variant="captionStrong" color="accent" align="center">
            {offer.displayPrice}
          </Text>
        )}
      </View>
      {offer.savingPercent > 0 && (
        <View style={styles.saving}>
          <Text variant="labelStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
            {`Save ${offer.savingPercent}%`}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  card: {
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  price: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 32,
    marginTop: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: tints.accent,
  },
  saving: {
    position: 'absolute',
    top: -9,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
