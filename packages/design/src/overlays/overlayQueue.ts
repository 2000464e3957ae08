import { createContext, useContext, useEffect, useId } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type OverlayQueue = StoreApi<{ overlayIds: string[] }>;

export function createOverlayQueue(): OverlayQueue {
  return createStore<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));
}

/**
 * The enclosing overlay, or the app. An iOS view controller presents one modal at a time and
 * ignores a second request, so overlays with the same presenter wait in its queue.
 */
export const PresenterContext = createContext({ queue: createOverlayQueue(), isOpen: true });

/** Holds a position in the queue while the caller is mounted. */
export function useIsFirstInOverlayQueue(): boolean {
  const { queue } = useContext(PresenterContext);
  const overlayId = useId();

  useEffect(() => {
    queue.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () => {
      queue.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
    };
  }, [queue, overlayId]);

  return useStore(queue, ({ overlayIds }) => overlayIds[0] === overlayId);
}
