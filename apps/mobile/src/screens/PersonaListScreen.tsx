import { IconButton, LargeTitleHeader, RowGroup, Screen, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { TabScreenProps } from '../navigation/routes';
import { QueryFallback } from '../offline/QueryFallback';
import { PersonaList } from '../personas/PersonaList';
import { usePersonas } from '../personas/usePersonas';

export function PersonaListScreen({ navigation }: TabScreenProps<'Personas'>): ReactElement {
  const query = usePersonas();
  const addButton = (
    <IconButton
      icon="plus"
      label="New persona"
      variant="primary"
      onPress={() => navigation.navigate('PersonaEditor', {})}
    />
  );

  return (
    <Screen header={<LargeTitleHeader title="Personas" actions={addButton} />}>
      {query.data ? (
        <PersonaList personas={query.data} />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn’t load your personas">
          <RowGroup>
            <SkeletonRows label="Loading personas" />
          </RowGroup>
        </QueryFallback>
      )}
    </Screen>
  );
}
