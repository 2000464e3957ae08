import {
  LargeTitleHeader,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionHeader,
} from '@branchlight/design';
import type { ReactElement } from 'react';

import { AboutRows } from '../settings/AboutRows';
import { AccountSummary } from '../settings/AccountSummary';
import { DeleteAccountRow } from '../settings/DeleteAccountRow';
import { SignOutRow } from '../settings/SignOutRow';
import { ThemeSelector } from '../settings/ThemeSelector';
import { TransferRows } from '../transfer/TransferRows';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<LargeTitleHeader title="Settings" />}>
      <ScreenScrollView>
        <AccountSummary />
        <SectionHeader title="Appearance" />
        <ThemeSelector />
        <SectionHeader title="Your data" />
        <TransferRows />
        <SectionHeader title="About" />
        <AboutRows />
        <SectionHeader title="Account" />
        <RowGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
