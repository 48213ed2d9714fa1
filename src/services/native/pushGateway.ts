import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {KeyValueStorage, PushGateway, PushMessage} from '../types';
import {parseNotification} from './notifeeMessages';

const REGISTRATION_KEY = 'registeredPushToken';

/**
 * The gateway without a push vendor: messages arrive over the socket and notifee displays them.
 * Call this while the bundle loads, because Android runs the background handler without a UI.
 */
export function createPushGateway(storage: KeyValueStorage): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let pendingMessage: PushMessage | null = null;
  let hasReceivedPress = false;

  function handlePress(notification?: Notification): void {
    const message = parseNotification(notification);
    if (message) {
      hasReceivedPress = true;
      pendingMessage = handlers.size === 0 ? message : null;
      handlers.forEach(handler => handler(message));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  /** iOS reports the launching notification as an event; Android may report it only here. */
  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (!hasReceivedPress) {
      handlePress(initial?.notification);
    }
  }

  async function unregister(): Promise<void> {
    pendingMessage = null;
    await notifee.cancelAllNotifications();
    await storage.removeItem(REGISTRATION_KEY);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register(token) {
      const previousToken = await storage.getItem(REGISTRATION_KEY);
      if (previousToken !== null && previousToken !== token) {
        await unregister();
      }
      await storage.setItem(REGISTRATION_KEY, token);
    },
    unregister,
    onOpen(handler) {
      handlers.add(handler);
      if (pendingMessage) {
        handler(pendingMessage);
        pendingMessage = null;
      } else if (Platform.OS === 'android') {
        void handleInitialNotification();
      }
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
