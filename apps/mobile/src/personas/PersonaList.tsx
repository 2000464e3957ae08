import {
  EmptyState,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  ScreenScrollView,
  SectionHeader,
} from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Persona } from '../api/schema';
import { useStackNavigation } from '../navigation/routes';
import { PersonaCard } from './PersonaCard';
import { PERSONA_TEMPLATES } from './personaTemplates';

interface PersonaListProps {
  personas: Persona[];
}

export function PersonaList({ personas }: PersonaListProps): ReactElement {
  const navigation = useStackNavigation();
  const unusedTemplates = PERSONA_TEMPLATES.filter(
    (template) => !personas.some((persona) => persona.name === template.name),
  );

  return (
    <ScreenScrollView>
      {personas.length === 0 && (
        <EmptyState
          icon="account-circle-outline"
          title="No personas yet"
          message="A persona sets the tone and expertise of a chat, so you only explain it once."
          action={{
            label: 'Create a persona',
            icon: 'plus',
            onPress: () => navigation.navigate('PersonaEditor', {}),
          }}
        />
      )}
      {personas.map((persona) => (
        <PersonaCard
          key={persona.id}
          persona={persona}
          onPress={() => navigation.navigate('PersonaEditor', { personaId: persona.id })}
        />
      ))}
      {unusedTemplates.length > 0 && (
        <>
          <SectionHeader title="Start from a template" />
          <RowGroup>
            {unusedTemplates.map(({ name, summary, icon, tone }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={summary}
                aria-label={`Use the ${name} template`}
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={<Icon name="plus" color="textTertiary" />}
                onPress={() => navigation.navigate('PersonaEditor', { templateName: name })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ScreenScrollView>
  );
}
