import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

import {ThemeProvider} from '@/theme';

import type {DateTimePicker, DateTimeRequest} from '../../types';
import {PickerOverlay} from './PickerOverlay';

interface OpenPicker {
  request: DateTimeRequest;
  resolve(date: Date | null): void;
}

const listeners = new Set<() => void>();
let openPicker: OpenPicker | null = null;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setOpenPicker(picker: OpenPicker | null): void {
  openPicker = picker;
  listeners.forEach(listener => listener());
}

function closePicker(date: Date | null): void {
  openPicker?.resolve(date);
  setOpenPicker(null);
}

export const iosDateTimePicker: DateTimePicker = {
  pickDateTime(request) {
    Keyboard.dismiss();
    closePicker(null);
    return new Promise(resolve => setOpenPicker({request, resolve}));
  },
};

/** On iOS the picker is a view, not a dialog, so the entry point renders this beside the app. */
export function DateTimePickerHost() {
  const picker = useSyncExternalStore(subscribe, () => openPicker);
  // The app applies the player's theme to the system appearance, so `system` matches it here.
  return (
    picker && (
      <ThemeProvider preference="system">
        <PickerOverlay request={picker.request} onClose={closePicker} />
      </ThemeProvider>
    )
  );
}
