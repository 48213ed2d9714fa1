import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const DURATIONS_MS: Record<ToastType, number> = {
  success: 3000,
  info: 4000,
  error: 6000,
};

function showToast(type: ToastType, message: string): void {
  Toast.show({type, text1: message, visibilityTime: DURATIONS_MS[type]});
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
