import { Button, ConfirmationDialog } from '@branchlight/design';
import { useState, type ReactElement } from 'react';

interface DeletePersonaButtonProps {
  personaName: string;
  disabled: boolean;
  isLoading: boolean;
  onDelete: () => void;
}

export function DeletePersonaButton({
  personaName,
  onDelete,
  ...buttonProps
}: DeletePersonaButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        {...buttonProps}
        label="Delete persona"
        variant="textDanger"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        title={`Delete “${personaName}”?`}
        message="Its instructions will be lost. Chats that use it keep their messages and continue without a persona."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
