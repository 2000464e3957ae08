import { Banner, RowGroup, SkeletonRows } from '@branchlight/design';
import type { ReactNode } from 'react';

import { getQueryErrorText } from '../../api/errorText';
import { ProviderRow } from './ProviderRow';
import { useProviders } from './useProviderKeys';

export function ProviderList(): ReactNode {
  const { data: providers, error, isFetching, refetch } = useProviders();

  if (providers) {
    return (
      <RowGroup>
        {providers.map((provider) => (
          <ProviderRow key={provider.id} provider={provider} />
        ))}
      </RowGroup>
    );
  }
  if (isFetching) {
    return (
      <RowGroup>
        <SkeletonRows label="Loading providers" rowCount={3} />
      </RowGroup>
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="key-alert-outline"
      title="Couldn’t load your keys"
      message={getQueryErrorText(error)}
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}
