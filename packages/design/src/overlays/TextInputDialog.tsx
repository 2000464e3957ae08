import { useState, type ReactElement } from 'react';

import { createRequiredTextSchema } from '../forms/createRequiredTextSchema';
import { TextField } from '../forms/TextField';
import { DialogFrame } from './DialogFrame';

interface TextInputDialogProps {
  isOpen: boolean;
  title: string;
  label: string;
  initialValue: string;
  characterLimit: number;
  /** Receives trimmed, valid text. `onClose` is called after it. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Asks for one required line of text, such as a new name. */
export function TextInputDialog({
  isOpen,
  title,
  label,
  initialValue,
  characterLimit,
  onSubmit,
  onClose,
}: TextInputDialogProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const text = draft?.text ?? initialValue;

  function closeDialog(): void {
    setDraft(null);
    onClose();
  }

  function submitText(): void {
    const schema = createRequiredTextSchema(`${label} can’t be empty`, characterLimit);
    const result = schema.safeParse(text);
    if (result.success) {
      onSubmit(result.data);
      closeDialog();
    } else {
      setDraft({ text, error: result.error.issues[0]?.message });
    }
  }

  return (
    <DialogFrame
      isOpen={isOpen}
      title={title}
      confirmLabel="Save"
      onConfirm={submitText}
      onClose={closeDialog}
    >
      <TextField
        label={label}
        value={text}
        characterLimit={characterLimit}
        error={draft?.error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(changedText) => setDraft({ text: changedText })}
        onSubmitEditing={submitText}
      />
    </DialogFrame>
  );
}
