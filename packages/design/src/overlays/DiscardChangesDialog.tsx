import type { ReactElement } from 'react';

import { ConfirmationDialog } from './ConfirmationDialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  ...dialogProps
}: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      {...dialogProps}
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
