import Toast from 'react-native-toast-message';

import { getErrorText } from '../api/errorText';

export function showSuccessToast(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2000 });
}

export function showInfoToast(text: string, detail?: string): void {
  Toast.show({ type: 'info', text1: text, text2: detail });
}

export function showFailureToast(text: string, detail?: string): void {
  Toast.show({ type: 'error', text1: text, text2: detail });
}

export function showErrorToast(error: unknown): void {
  showFailureToast(getErrorText(error));
}
