import { BottomBar, Button, ScreenScrollView, SectionHeader, Text } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { FactList, type Fact } from '../FactList';
import { useShareExport } from './useShareExport';

const INCLUDED_DATA: Fact[] = [
  { icon: 'chat-outline', title: 'Chats', subtitle: 'Every branch, comparison and merge' },
  {
    icon: 'account-circle-outline',
    title: 'Personas',
    subtitle: 'Names, instructions and default models',
  },
  { icon: 'bookmark-outline', title: 'Memory', subtitle: 'Every item, with the chat it came from' },
];

const EXCLUDED_DATA: Fact[] = [
  { icon: 'paperclip', title: 'Files and images', subtitle: 'Attachments are listed by name only' },
  { icon: 'key-outline', title: 'Keys and credits', subtitle: 'These never leave your account' },
];

export function AccountExport(): ReactElement {
  const exportMutation = useShareExport();
  const isOffline = useConnectionStatus() !== 'online';

  return (
    <>
      <ScreenScrollView>
        <Text variant="headline">Take your work with you</Text>
        <Text variant="row" color="textSecondary">
          One JSON file to keep as a backup, or to import into any Branchlight account.
        </Text>
        <SectionHeader title="Included" />
        <FactList facts={INCLUDED_DATA} tone="accent" />
        <SectionHeader title="Not included" />
        <FactList facts={EXCLUDED_DATA} tone="neutral" />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Export everything"
          icon="export-variant"
          isLoading={exportMutation.isPending}
          disabled={isOffline}
          onPress={() => exportMutation.mutate(null)}
        />
      </BottomBar>
    </>
  );
}
