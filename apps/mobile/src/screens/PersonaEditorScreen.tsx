import { Screen, StackHeader } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { StackScreenProps } from '../navigation/routes';
import { PersonaForm } from '../personas/PersonaForm';
import { PERSONA_TEMPLATES } from '../personas/personaTemplates';
import { usePersona } from '../personas/usePersonas';

export function PersonaEditorScreen({
  navigation,
  route,
}: StackScreenProps<'PersonaEditor'>): ReactElement {
  const { personaId = null, templateName } = route.params;
  const persona = usePersona(personaId);
  const template = PERSONA_TEMPLATES.find(({ name }) => name === templateName);
  const title = personaId === null ? 'New persona' : 'Edit persona';

  return (
    <Screen header={<StackHeader title={title} onBack={() => navigation.goBack()} />}>
      <PersonaForm persona={persona} template={template} />
    </Screen>
  );
}
