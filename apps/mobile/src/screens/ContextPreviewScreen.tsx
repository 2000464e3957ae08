import { RowGroup, Screen, SkeletonRows, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import { ContextList } from '../modelContext/ContextList';
import { useContextPreview } from '../modelContext/useContextPreview';
import type { StackScreenProps } from '../navigation/routes';
import { QueryFallback } from '../offline/QueryFallback';

export function ContextPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'ContextPreview'>): ReactElement {
  const query = useContextPreview(route.params);

  return (
    <Screen header={<StackHeader title="What the model sees" onBack={() => navigation.goBack()} />}>
      {query.data ? (
        <ContextList preview={query.data} />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn’t prepare this request">
          <RowGroup>
            <SkeletonRows label="Loading the request" rowCount={6} hasTile={false} />
          </RowGroup>
        </QueryFallback>
      )}
    </Screen>
  );
}
