import { useState, type ComponentType, type FunctionComponent } from 'react';

/**
 * Returns `Component` as one that mounts when `isOpen` is first true, so that a screen does not run
 * the hooks of overlays that are never opened. It stays mounted, for its exit transition.
 */
export function mountOnFirstOpen<Props extends { isOpen: boolean }>(
  Component: ComponentType<Props>,
): FunctionComponent<Props> {
  return function MountedOnFirstOpen(props) {
    const [hasOpened, setHasOpened] = useState(props.isOpen);
    if (props.isOpen && !hasOpened) {
      setHasOpened(true);
    }
    return hasOpened ? <Component {...props} /> : null;
  };
}
