import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { spacing } from '../theme/tokens';
import { ToastView, type ToastContent } from './ToastView';

const VISIBILITY_TIME_MS = { success: 2500, info: 4000, error: 6000 };

const toastConfig: ToastConfig = {
  success: ({ text1 = '', text2 }) => <ToastView type="success" title={text1} message={text2} />,
  info: ({ text1 = '', text2 }) => <ToastView type="info" title={text1} message={text2} />,
  error: ({ text1 = '', text2 }) => <ToastView type="error" title={text1} message={text2} />,
};

let visibleToast: ToastShowParams | null = null;

export function showToast({ type, title, message }: ToastContent): void {
  visibleToast = {
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_TIME_MS[type],
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

function restoreVisibleToast(): void {
  if (visibleToast) {
    Toast.show(visibleToast);
  }
}

/**
 * Displays toasts. A native modal covers the app's host, so each overlay mounts its own; when that
 * one unmounts, its toast moves to the host below.
 */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => restoreVisibleToast, []);
  return <Toast config={toastConfig} topOffset={top + spacing.sm} />;
}
