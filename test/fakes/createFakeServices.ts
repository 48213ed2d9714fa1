import type {
  KeyValueStorage,
  PermissionStatus,
  PushMessage,
  Reminder,
  Services,
  SessionTokens,
} from '@/services';

function createFakeTokenStorage() {
  let storedTokens: SessionTokens | null = null;
  return {
    load: jest.fn(async () => storedTokens),
    save: jest.fn(async (tokens: SessionTokens) => {
      storedTokens = tokens;
    }),
    clear: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}

function createFakeStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: jest.fn(async key => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      values.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      values.delete(key);
    }),
  };
  return {...storage, values};
}

function createFakePushGateway() {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: jest.fn(async (_token: string) => {}),
    unregister: jest.fn(async () => {}),
    onOpen(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    /** Simulates a tap on the notification for `message`. */
    open(message: PushMessage) {
      handlers.forEach(handler => handler(message));
    },
  };
}

function createFakeNotifications() {
  const reminders = new Map<string, Reminder>();
  return {
    reminders,
    getPermissionStatus: jest.fn(
      async (): Promise<PermissionStatus> => 'granted',
    ),
    requestPermission: jest.fn(
      async (): Promise<PermissionStatus> => 'granted',
    ),
    display: jest.fn(async (_message: PushMessage) => {}),
    scheduleReminder: jest.fn(async (reminder: Reminder) => {
      reminders.set(reminder.id, reminder);
    }),
    cancelReminder: jest.fn(async (id: string) => {
      reminders.delete(id);
    }),
    listReminderIds: jest.fn(async () => [...reminders.keys()]),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** In-memory services. Methods are Jest mocks, so a test can assert on them or change their result. */
export function createFakeServices() {
  return {
    apiBaseUrl: 'http://api.cueline.test',
    tokenStorage: createFakeTokenStorage(),
    storage: createFakeStorage(),
    push: createFakePushGateway(),
    notifications: createFakeNotifications(),
    location: {
      getCurrentLocation: jest.fn().mockResolvedValue({status: 'denied'}),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({status: 'cancelled'}),
    },
    dateTimePicker: {pickDateTime: jest.fn().mockResolvedValue(null)},
    crashReporter: {setUserId: jest.fn(), reportError: jest.fn()},
    network: createFakeNetwork(),
    shareSheet: {
      share: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    systemSettings: {
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      setColorScheme: jest.fn(),
    },
  } satisfies Services;
}
