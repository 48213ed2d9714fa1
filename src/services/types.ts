export type Unsubscribe = () => void;

/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  load(): Promise<SessionTokens | null>;
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}

/** Unencrypted storage, in the shape that redux-persist expects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PushMessage {
  /** Displaying a message with an existing `id` replaces that notification. */
  id: string;
  title: string;
  body: string;
  /** Deep-link path that a tap opens, such as `invites/42`. */
  link: string;
}

export interface Reminder extends PushMessage {
  /** Milliseconds since the epoch. A past time schedules nothing. */
  scheduledAt: number;
}

export interface PushGateway {
  /** Enables pushes on this device for the registration identified by `token`. */
  register(token: string): Promise<void>;
  /** Ends the registration and removes its notifications and reminders. */
  unregister(): Promise<void>;
  /** Calls `handler` for each tapped notification, including one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface LocalNotifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows nothing unless the permission is granted. */
  display(message: PushMessage): Promise<void>;
  /** Replaces a reminder that has the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  listReminderIds(): Promise<string[]>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationResult =
  | {status: 'located'; coordinates: Coordinates}
  | {status: 'denied'}
  | {status: 'unavailable'};

export interface LocationProvider {
  /** Asks for the permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** Source for an `Image`. */
  uri: string;
  /** Value for `FormData.append`. */
  file: Blob | {uri: string; name: string; type: string};
}

type PhotoResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'cancelled'}
  | {status: 'denied'}
  | {status: 'failed'};

export interface PhotoPicker {
  /** Yields a downsized JPEG, or a PNG if the original is one. Never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}

export interface DateTimeRequest {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface DateTimePicker {
  /** Opens the platform's picker. Resolves to null when it is dismissed. */
  pickDateTime(request: DateTimeRequest): Promise<Date | null>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SharedContent {
  title: string;
  message: string;
  url?: string;
}

export interface SharedFile {
  title: string;
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Both methods also resolve when the player dismisses the sheet. */
export interface ShareSheet {
  share(content: SharedContent): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings, where permissions are changed. */
  openAppSettings(): Promise<void>;
  /** Sets the colour scheme of system views: keyboard, pickers and dialogs. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

/** Everything that depends on the device. Each entry point passes its own implementation to `App`. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  push: PushGateway;
  notifications: LocalNotifications;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  dateTimePicker: DateTimePicker;
  crashReporter: CrashReporter;
  network: NetworkStatus;
  shareSheet: ShareSheet;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
}
