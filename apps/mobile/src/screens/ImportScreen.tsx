import { Screen, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { StackScreenProps } from '../navigation/routes';
import { ChatImport } from '../transfer/import/ChatImport';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Import chats" onBack={() => navigation.goBack()} />}>
      <ChatImport />
    </Screen>
  );
}
