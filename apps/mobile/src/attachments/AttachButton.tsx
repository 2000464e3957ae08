import { IconButton } from '@branchlight/design';
import { useState, type ReactElement } from 'react';

import { AttachmentSourceSheet } from './AttachmentSourceSheet';

interface AttachButtonProps {
  draftKey: string;
  isDisabled: boolean;
}

export function AttachButton({ draftKey, isDisabled }: AttachButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="plus"
        label="Attach"
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <AttachmentSourceSheet
        draftKey={draftKey}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
