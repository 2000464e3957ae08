import { Screen, StackHeader } from '@branchlight/design';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../auth/useCurrentUser';
import { formatCredits } from '../billing/formatCredits';
import { CreditHistoryList } from '../billing/usage/CreditHistoryList';
import type { StackScreenProps } from '../navigation/routes';

export function CreditHistoryScreen({ navigation }: StackScreenProps<'CreditHistory'>): ReactNode {
  const { data: user } = useCurrentUser();
  return (
    <Screen
      header={
        <StackHeader
          title="Credit history"
          subtitle={user && `${formatCredits(user.creditBalance)} left`}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <CreditHistoryList />
    </Screen>
  );
}
