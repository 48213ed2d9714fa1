import type {LocalNotifications, PushGateway, PushMessage} from '@/services';

import {
  PUSH_OPEN_EVENT,
  getDeviceState,
  updateDeviceState,
} from './deviceState';

function excludeId<Message extends PushMessage>(
  messages: Message[],
  id: string,
): Message[] {
  return messages.filter(message => message.id !== id);
}

/** Simulates a tap on a displayed notification. */
export function openPush(message: PushMessage): void {
  updateDeviceState({pushes: excludeId(getDeviceState().pushes, message.id)});
  window.dispatchEvent(new CustomEvent(PUSH_OPEN_EVENT, {detail: message}));
}

export const fakePushGateway: PushGateway = {
  async register(token) {
    updateDeviceState({pushToken: token});
  },
  async unregister() {
    updateDeviceState({pushToken: null, pushes: [], reminders: []});
  },
  onOpen(handler) {
    const handleEvent = (event: Event) =>
      handler((event as CustomEvent<PushMessage>).detail);
    window.addEventListener(PUSH_OPEN_EVENT, handleEvent);
    return () => window.removeEventListener(PUSH_OPEN_EVENT, handleEvent);
  },
};

export const fakeNotifications: LocalNotifications = {
  async getPermissionStatus() {
    return getDeviceState().notificationPermission;
  },
  async requestPermission() {
    if (getDeviceState().notificationPermission === 'undetermined') {
      updateDeviceState({notificationPermission: 'granted'});
    }
    return getDeviceState().notificationPermission;
  },
  async display(message) {
    const {notificationPermission, pushes} = getDeviceState();
    if (notificationPermission === 'granted') {
      updateDeviceState({pushes: [message, ...excludeId(pushes, message.id)]});
    }
  },
  async scheduleReminder(reminder) {
    const reminders = excludeId(getDeviceState().reminders, reminder.id);
    const isUpcoming = reminder.scheduledAt > Date.now();
    updateDeviceState({
      reminders: isUpcoming ? [...reminders, reminder] : reminders,
    });
  },
  async cancelReminder(id) {
    updateDeviceState({reminders: excludeId(getDeviceState().reminders, id)});
  },
  async listReminderIds() {
    return getDeviceState().reminders.map(reminder => reminder.id);
  },
};
