import type { ReactElement } from 'react';

import { Text } from '../content/Text';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';

type ConfirmationDialogProps = Omit<DialogFrameProps, 'children'> & {
  /** For a destructive action, names what will be lost. */
  message: string;
};

export function ConfirmationDialog({
  message,
  ...frameProps
}: ConfirmationDialogProps): ReactElement {
  return (
    <DialogFrame {...frameProps}>
      <Text variant="row" color="textSecondary">
        {message}
      </Text>
    </DialogFrame>
  );
}
