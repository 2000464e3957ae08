import {
  Button,
  countCharacters,
  createRequiredTextSchema,
  DiscardChangesDialog,
  FormTextField,
  Sheet,
} from '@branchlight/design';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { z } from 'zod';

import { MAX_MEMORY_TEXT_LENGTH } from './memoryItems';

interface MemoryEditorSheetProps {
  title: string;
  /** The sheet is open while this is defined. */
  initialText: string | undefined;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** The keyboard and the rest of the sheet. A field taller than what remains would hide its caret. */
const RESERVED_HEIGHT = 490;
const MIN_FIELD_HEIGHT = 74;
const MAX_FIELD_HEIGHT = 170;

const memorySchema = z.object({
  text: createRequiredTextSchema('Write what should be remembered', MAX_MEMORY_TEXT_LENGTH),
});

export function MemoryEditorSheet({
  title,
  initialText,
  onSave,
  onClose,
}: MemoryEditorSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const fieldHeight = clamp(availableHeight, MIN_FIELD_HEIGHT, MAX_FIELD_HEIGHT);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(memorySchema),
    defaultValues: { text: '' },
  });
  const draftText = useWatch({ control, name: 'text' });

  useEffect(() => {
    if (initialText !== undefined) {
      reset({ text: initialText });
    }
  }, [initialText, reset]);

  const submitForm = handleSubmit(({ text }) => {
    onSave(text);
    onClose();
  });

  function truncateText(): void {
    const truncatedText = Array.from(draftText).slice(0, MAX_MEMORY_TEXT_LENGTH).join('');
    setValue('text', truncatedText, { shouldDirty: true, shouldValidate: true });
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <Sheet
      isOpen={initialText !== undefined}
      title={title}
      footer={<Button label="Save" onPress={() => void submitForm()} />}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="What to remember"
        placeholder="Prefers metric units"
        hint="One short fact or preference works best."
        characterLimit={MAX_MEMORY_TEXT_LENGTH}
        multiline
        autoFocus
        style={{ minHeight: fieldHeight, maxHeight: fieldHeight }}
      />
      {countCharacters(draftText) > MAX_MEMORY_TEXT_LENGTH && (
        <Button
          label={`Keep the first ${MAX_MEMORY_TEXT_LENGTH} characters`}
          icon="content-cut"
          variant="text"
          onPress={truncateText}
        />
      )}
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={discardChanges}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
