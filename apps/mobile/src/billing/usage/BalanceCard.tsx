import { Button, Card, formatNumber, spacing, Text, typography } from '@branchlight/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../auth/useCurrentUser';
import { UsageChart } from './UsageChart';

interface BalanceCardProps {
  onOpenHistory: () => void;
}

export function BalanceCard({ onOpenHistory }: BalanceCardProps): ReactNode {
  const { data: user } = useCurrentUser();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary">
          Balance
        </Text>
        <Button label="History" variant="text" onPress={onOpenHistory} />
      </View>
      <Text variant="display" style={styles.balance}>
        {user ? formatNumber(user.creditBalance) : '–'}
        <Text variant="row" color="textSecondary" style={styles.unit}>
          {user?.creditBalance === 1 ? ' credit' : ' credits'}
        </Text>
      </Text>
      <UsageChart />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
  balance: { marginTop: -spacing.xs, marginBottom: spacing.md },
  // A nested line height would override the number's on Android.
  unit: { letterSpacing: 0, lineHeight: typography.display.lineHeight },
});
