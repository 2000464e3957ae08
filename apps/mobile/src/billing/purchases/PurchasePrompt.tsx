import { IconTile, ListRow, RowGroup, Text } from '@branchlight/design';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../auth/useCurrentUser';
import { formatCredits } from '../formatCredits';
import { BuyCreditsSection } from './BuyCreditsSection';

interface PurchasePromptProps {
  onCredited: () => void;
  onAddKey: () => void;
}

export function PurchasePrompt({ onCredited, onAddKey }: PurchasePromptProps): ReactNode {
  const { data: user } = useCurrentUser();
  return (
    <>
      <Text variant="row" color="textSecondary">
        {user && `You have ${formatCredits(user.creditBalance)}. `}
        Add more to carry on where you left off. Credits never expire.
      </Text>
      <BuyCreditsSection onCredited={onCredited} />
      <RowGroup>
        <ListRow
          title="Add a key"
          subtitle="Pay a provider directly instead"
          leading={<IconTile icon="key-outline" tone="accent" />}
          hasChevron
          onPress={onAddKey}
        />
      </RowGroup>
    </>
  );
}
