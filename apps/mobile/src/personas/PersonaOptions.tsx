import { IconTile, ListRow, RowGroup, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Persona } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';
import { PersonaAvatar } from './PersonaAvatar';
import { usePersonas } from './usePersonas';

interface PersonaOptionsProps {
  selectedPersonaId: string | null;
  disabled: boolean;
  onSelect: (persona: Persona | null) => void;
}

export function PersonaOptions({
  selectedPersonaId,
  disabled,
  onSelect,
}: PersonaOptionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { data: personas, isLoading, isLoadingError, refetch } = usePersonas();
  const isSelectedPersonaDeleted = personas?.every(({ id }) => id !== selectedPersonaId) ?? false;

  return (
    <RowGroup>
      <ListRow
        title="No persona"
        subtitle="The model’s own style"
        leading={<IconTile icon="account-off-outline" />}
        isSelected={selectedPersonaId === null || isSelectedPersonaDeleted}
        disabled={disabled}
        onPress={() => onSelect(null)}
      />
      {isLoading && <SkeletonRows label="Loading personas" rowCount={2} />}
      {isLoadingError && (
        <ListRow
          title="Couldn’t load your personas"
          subtitle="Tap to try again"
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          onPress={() => void refetch()}
        />
      )}
      {personas?.map((persona) => (
        <ListRow
          key={persona.id}
          title={persona.name}
          subtitle={persona.instructions}
          subtitleLineCount={1}
          aria-label={persona.name}
          leading={<PersonaAvatar persona={persona} />}
          isSelected={persona.id === selectedPersonaId}
          disabled={disabled}
          onPress={() => onSelect(persona)}
        />
      ))}
      <ListRow
        title="New persona"
        titleColor="accent"
        leading={<IconTile icon="plus" tone="accent" />}
        onPress={() => navigation.navigate('PersonaEditor', {})}
      />
    </RowGroup>
  );
}
