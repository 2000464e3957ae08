import { useContext, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { timings } from '../theme/motion';
import { OverlayModal, type OverlayModalProps } from './OverlayModal';
import { createOverlayQueue, PresenterContext } from './overlayQueue';

interface OverlayProps extends OverlayModalProps {
  /** Called once the native modal is gone, when iOS can present a picker or a share sheet. */
  onClosed?: () => void;
}

/** The modal layer under sheets and dialogs. It stays mounted until its exit transition ends. */
export function Overlay({ onClosed, children, ...modalProps }: OverlayProps): ReactElement | null {
  const isOpen = useContext(PresenterContext).isOpen && modalProps.isOpen;
  const [queue] = useState(createOverlayQueue);
  const presenter = useMemo(() => ({ queue, isOpen }), [queue, isOpen]);

  // Callers clear their selection on close, so the exit transition shows the last open content.
  const [mountedContent, setMountedContent] = useState<ReactElement | null>(null);
  if (isOpen && mountedContent !== children) {
    setMountedContent(children);
  }

  // On iOS, dismissing a modal that presents another dismisses only the inner one.
  const hasNestedOverlay = useStore(queue, ({ overlayIds }) => overlayIds.length > 0);
  const isClosing = mountedContent !== null && !isOpen && !hasNestedOverlay;
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setMountedContent(null), timings.fast.duration);
    return () => {
      clearTimeout(timer);
      // The commit that unmounts the modal reaches the UI thread before the next frame.
      requestAnimationFrame(() => notifyClosed());
    };
  }, [isClosing]);

  if (mountedContent === null) {
    return null;
  }
  return (
    <OverlayModal {...modalProps} isOpen={isOpen}>
      <PresenterContext value={presenter}>{mountedContent}</PresenterContext>
    </OverlayModal>
  );
}
