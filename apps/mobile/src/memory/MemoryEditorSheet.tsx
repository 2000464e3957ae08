import {
  Button,
  createRequiredTextSchema,
  DiscardChangesDialog,
  FormTextField,
  Sheet,
} from '@branchlight/design';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { MAX_MEMORY_TEXT_LENGTH } from './memoryItems';

interface MemoryEditorSheetProps {
  title: string;
  /** The sheet is open while this is defined. */
  initialText: string | undefined;
  onSave: (text: string) => void;
  onClose: () => void;
}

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
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(memorySchema),
    defaultValues: { text: '' },
  });

  useEffect(() => {
    if (initialText !== undefined) {
      reset({ text: initialText });
    }
  }, [initialText, reset]);

  const submitForm = handleSubmit(({ text }) => {
    onSave(text);
    onClose();
  });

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
        style={styles.text}
      />
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={discardChanges}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 122, maxHeight: 170 },
});
