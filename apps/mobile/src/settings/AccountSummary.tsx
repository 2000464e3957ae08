import { IconTile, ListRow, RowGroup, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../auth/useCurrentUser';

const PROVIDER_LABELS = { apple: 'Apple', google: 'Google' };

export function AccountSummary(): ReactElement {
  return (
    <RowGroup>
      <AccountRow />
    </RowGroup>
  );
}

function AccountRow(): ReactElement {
  const { data: user, isLoading, refetch } = useCurrentUser();

  if (isLoading) {
    return <SkeletonRows label="Loading your account" rowCount={1} hasTile />;
  }
  if (!user) {
    return (
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        title="Couldn’t load your account"
        subtitle="Tap to try again"
        onPress={() => void refetch()}
      />
    );
  }
  const details = [user.email, `Signed in with ${PROVIDER_LABELS[user.provider]}`];
  return (
    <ListRow
      leading={<IconTile icon={user.provider} tone="neutral" />}
      title={user.displayName || 'Your account'}
      subtitle={details.filter(Boolean).join('\n')}
    />
  );
}
