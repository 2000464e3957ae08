import { createThemedStyles, formatNumber, Skeleton, spacing, Text } from '@branchlight/design';
import { useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApiClient } from '../../api/apiClient';
import { listDailyUsage } from '../../api/creditsApi';
import type { DailyUsage } from '../../api/schema';
import { billingQueryKeys } from '../billingQueries';
import { formatCredits } from '../formatCredits';
import { formatDay } from './formatDay';

const CHART_HEIGHT = 44;
const BASELINE_HEIGHT = 3;

export function UsageChart(): ReactNode {
  const styles = useStyles();
  const apiClient = useApiClient();
  const { data: days, isFetching } = useQuery({
    queryKey: billingQueryKeys.dailyUsage,
    queryFn: () => listDailyUsage(apiClient),
    meta: { isPersisted: true },
  });

  if (days) {
    return <UsageBars days={days} />;
  }
  if (isFetching) {
    return (
      <View accessible role="progressbar" aria-label="Loading usage" style={styles.chart}>
        <Skeleton height={CHART_HEIGHT} />
        <Skeleton height={18} width="55%" />
      </View>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      Couldn’t load your recent usage. Pull down to try again.
    </Text>
  );
}

function UsageBars({ days }: { days: DailyUsage[] }): ReactNode {
  const styles = useStyles();
  const amounts = days.map(({ creditAmount }) => creditAmount);
  const totalAmount = amounts.reduce((sum, amount) => sum + amount, 0);
  const heightPerCredit = (CHART_HEIGHT - BASELINE_HEIGHT) / Math.max(...amounts, 1);

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={describeUsage(days)} style={styles.bars}>
        {days.map(({ day, creditAmount }, index) => (
          <View
            key={day}
            style={[
              styles.bar,
              creditAmount > 0 && (index === days.length - 1 ? styles.todayBar : styles.pastBar),
              { height: BASELINE_HEIGHT + creditAmount * heightPerCredit },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {`${totalAmount === 0 ? 'None' : formatNumber(totalAmount)} used in the last ${days.length} days`}
        </Text>
        {totalAmount > 0 && (
          <Text variant="captionStrong">{`${formatNumber(amounts.at(-1) ?? 0)} today`}</Text>
        )}
      </View>
    </View>
  );
}

function describeUsage(days: DailyUsage[]): string {
  const descriptions = days
    .filter(({ creditAmount }) => creditAmount > 0)
    .map(({ day, creditAmount }) => `${formatDay(parseISO(day))}: ${formatCredits(creditAmount)}`);
  return ['Daily usage', ...descriptions].join('. ');
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, borderRadius: BASELINE_HEIGHT, backgroundColor: colors.border },
  pastBar: { backgroundColor: colors.accent, opacity: 0.4 },
  todayBar: { backgroundColor: colors.accent },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
