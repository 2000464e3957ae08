import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;

/** Depends on the window, so it is false in a narrow split view and on a phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}
