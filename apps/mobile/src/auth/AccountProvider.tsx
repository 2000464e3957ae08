import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ApiClientContext } from '../api/apiClient';
import { AccountStoresContext } from '../offline/accountStores';
import type { Account } from './account';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  return (
    <ApiClientContext value={account.apiClient}>
      <AccountStoresContext value={account.stores}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountStoresContext>
    </ApiClientContext>
  );
}
