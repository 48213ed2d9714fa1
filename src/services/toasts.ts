import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const DURATIONS_MS: Record<ToastType, number> = {
  success: 3000,
  info: 4000,
  error: 6000,
};

let latestToast: {type: ToastType; message: string; expiresAt: number} | null =
  null;

/** Shows the latest toast in the topmost host for the rest of its duration. */
export function resumeLatestToast(): void {
  if (latestToast && latestToast.expiresAt > Date.now()) {
    Toast.show({
      type: latestToast.type,
      text1: latestToast.message,
      visibilityTime: latestToast.expiresAt - Date.now(),
    });
  }
}

export function dismissToast(): void {
  latestToast = null;
  Toast.hide();
}

function showToast(type: ToastType, message: string): void {
  latestToast = {type, message, expiresAt: Date.now() + DURATIONS_MS[type]};
  resumeLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function showInfoToast(message: string): void {
  showToast('info', message);
}
