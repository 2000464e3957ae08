import { Screen, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { StackScreenProps } from '../navigation/routes';
import { AccountExport } from '../transfer/export/AccountExport';

export function ExportScreen({ navigation }: StackScreenProps<'Export'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Export your data" onBack={() => navigation.goBack()} />}>
      <AccountExport />
    </Screen>
  );
}
