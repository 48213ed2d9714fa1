import type {
  LocationResult,
  PermissionStatus,
  PushMessage,
  Reminder,
  SessionTokens,
  SharedContent,
} from '@/services';

/** State of the simulated phone. Playwright reads and writes it too. */
export interface DeviceState {
  tokens: SessionTokens | null;
  notificationPermission: PermissionStatus;
  location: LocationResult;
  pushToken: string | null;
  pushes: PushMessage[];
  reminders: Reminder[];
  shares: SharedContent[];
  isKeptAwake: boolean;
  fontScale: number;
}

export const DEVICE_STATE_KEY = 'device';
export const PUSH_OPEN_EVENT = 'pushopen';
export const DEVICE_CHANGE_EVENT = 'devicechange';

export const LEEDS_LOCATION: LocationResult = {
  status: 'located',
  coordinates: {latitude: 53.7997, longitude: -1.5492},
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  tokens: null,
  notificationPermission: 'undetermined',
  location: LEEDS_LOCATION,
  pushToken: null,
  pushes: [],
  reminders: [],
  shares: [],
  isKeptAwake: false,
  fontScale: 1,
};

// Session storage survives a reload and is separate per tab, so each tab is one phone.
export function getDeviceState(): DeviceState {
  const serializedState = sessionStorage.getItem(DEVICE_STATE_KEY);
  return serializedState ? JSON.parse(serializedState) : INITIAL_DEVICE_STATE;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const state = {...getDeviceState(), ...changes};
  sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  window.dispatchEvent(new Event(DEVICE_CHANGE_EVENT));
}

export function subscribeToDeviceState(listener: () => void): void {
  window.addEventListener(DEVICE_CHANGE_EVENT, listener);
}
