import {
  BottomBar,
  Button,
  createRequiredTextSchema,
  FormTextField,
  ScreenScrollView,
  spacing,
  Text,
} from '@branchlight/design';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Persona } from '../api/schema';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { useStackNavigation } from '../navigation/routes';
import { useConnectionStatus } from '../offline/useConnectionStatus';
import { DefaultModelField } from './DefaultModelField';
import { DeletePersonaButton } from './DeletePersonaButton';
import type { PersonaTemplate } from './personaTemplates';
import { useDeletePersona, useSavePersona } from './usePersonas';

interface PersonaFormProps {
  /** Undefined for a new persona. */
  persona?: Persona;
  template?: PersonaTemplate;
}

const MAX_NAME_LENGTH = 40;
const MAX_INSTRUCTIONS_LENGTH = 2000;

const personaSchema = z.object({
  name: createRequiredTextSchema('Give this persona a name', MAX_NAME_LENGTH),
  instructions: createRequiredTextSchema('Describe how it should answer', MAX_INSTRUCTIONS_LENGTH),
  defaultModelId: z.string().nullable(),
});

export function PersonaForm({ persona, template }: PersonaFormProps): ReactElement {
  const navigation = useStackNavigation();
  const isOnline = useConnectionStatus() === 'online';
  const [id] = useState(() => persona?.id ?? createUuid());
  const saveMutation = useSavePersona(persona === undefined);
  const deleteMutation = useDeletePersona();
  const { name = '', instructions = '' } = persona ?? template ?? {};
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(personaSchema),
    mode: 'onChange',
    defaultValues: { name, instructions, defaultModelId: persona?.defaultModelId ?? null },
  });
  const submitForm = handleSubmit((values) => saveMutation.mutate({ id, ...values }));

  // Leaving waits for the render that lifts the guard.
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Staff engineer"
          characterLimit={MAX_NAME_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('instructions')}
        />
        <FormTextField
          control={control}
          name="instructions"
          label="Instructions"
          placeholder="Who is it, what does it know, and how should it answer?"
          hint="Sent with every message in chats that use this persona."
          characterLimit={MAX_INSTRUCTIONS_LENGTH}
          multiline
          style={styles.instructions}
        />
        <Controller
          control={control}
          name="defaultModelId"
          render={({ field }) => (
            <DefaultModelField modelId={field.value} onChange={field.onChange} />
          )}
        />
        {persona && (
          <DeletePersonaButton
            personaName={persona.name}
            disabled={!isOnline}
            isLoading={deleteMutation.isPending}
            onDelete={() => deleteMutation.mutate(id)}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        {!isOnline && (
          <Text variant="caption" color="textSecondary" align="center">
            Reconnect to save this persona
          </Text>
        )}
        <Button
          label="Save persona"
          disabled={!isOnline}
          isLoading={saveMutation.isPending}
          onPress={() => void submitForm()}
        />
      </BottomBar>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingTop: spacing.lg },
  instructions: { minHeight: 194 },
});
