import { IconTile, ListRow, RowGroup, SkeletonRows } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useStackNavigation } from '../navigation/routes';
import { PersonaAvatar } from './PersonaAvatar';
import { usePersonas } from './usePersonas';

interface PersonaOptionsProps {
  selectedPersonaId: string | null;
  disabled: boolean;
  onSelect: (personaId: string | null) => void;
}

export function PersonaOptions({
  selectedPersonaId,
  disabled,
  onSelect,
}: PersonaOptionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { data: personas = [], isLoading } = usePersonas();

  return (
    <RowGroup>
      <ListRow
        title="No persona"
        subtitle="The model’s own style"
        leading={<IconTile icon="account-off-outline" />}
        isSelected={!personas.some(({ id }) => id === selectedPersonaId)}
        disabled={disabled}
        onPress={() => onSelect(null)}
      />
      {isLoading && <SkeletonRows label="Loading personas" rowCount={2} />}
      {personas.map((persona) => (
        <ListRow
          key={persona.id}
          title={persona.name}
          subtitle={persona.instructions}
          subtitleLineCount={1}
          aria-label={persona.name}
          leading={<PersonaAvatar persona={persona} />}
          isSelected={persona.id === selectedPersonaId}
          disabled={disabled}
          onPress={() => onSelect(persona.id)}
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
