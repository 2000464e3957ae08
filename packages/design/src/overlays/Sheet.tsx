import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { mountOnFirstOpen } from './mountOnFirstOpen';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetContentProps } from './SheetPanel';

type SheetProps = SheetContentProps & {
  isOpen: boolean;
  /** Called once the sheet is gone, when iOS can present a picker or a share sheet. */
  onClosed?: () => void;
};

/** A scrolling bottom sheet. Its children are mounted only while it is shown. */
export const Sheet = mountOnFirstOpen(function Sheet({
  isOpen,
  onClosed,
  ...contentProps
}: SheetProps): ReactElement {
  const progress = useSharedValue(0);

  return (
    <Overlay
      isOpen={isOpen}
      label={contentProps.title}
      progress={progress}
      onClose={contentProps.onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...contentProps} progress={progress} />
    </Overlay>
  );
});
