import type {
  LocationResult,
  PermissionStatus,
  PushMessage,
  SharedContent,
} from '@/services';

import {createElement} from '../createElement';
import {
  LEEDS_LOCATION,
  updateDeviceState,
  type DeviceState,
} from '../fakes/deviceState';
import {openPush} from '../fakes/notifications';

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};

const LOCATION_OPTIONS: Record<string, LocationResult> = {
  Leeds: LEEDS_LOCATION,
  Denied: {status: 'denied'},
  Unavailable: {status: 'unavailable'},
};

function createSelect<Key extends keyof DeviceState>(
  label: string,
  state: DeviceState,
  key: Key,
  options: Record<string, DeviceState[Key]>,
): HTMLElement {
  const select = createElement(
    'select',
    {onchange: () => updateDeviceState({[key]: options[select.value]})},
    ...Object.entries(options).map(([text, value]) =>
      createElement('option', {
        text,
        selected: JSON.stringify(value) === JSON.stringify(state[key]),
      }),
    ),
  );
  return createElement('label', {}, label, select);
}

function createPushBanner(message: PushMessage): HTMLElement {
  return createElement(
    'button',
    {onclick: () => openPush(message)},
    createElement('strong', {}, message.title),
    createElement('span', {}, message.body),
  );
}

function createShareRow({message, url = ''}: SharedContent): HTMLElement {
  return createElement('p', {}, `${message} ${url}`);
}

function createListSection(title: string, rows: HTMLElement[]): HTMLElement[] {
  return rows.length > 0 ? [createElement('h2', {}, title), ...rows] : [];
}

export function createDeviceSections(state: DeviceState): HTMLElement[] {
  return [
    createElement('h2', {id: 'device-settings'}, 'Phone'),
    createSelect(
      'Notifications',
      state,
      'notificationPermission',
      PERMISSION_OPTIONS,
    ),
    createSelect('Location', state, 'location', LOCATION_OPTIONS),
    ...createListSection('Pushes', state.pushes.map(createPushBanner)),
    ...createListSection(
      'Scheduled reminders',
      state.reminders.map(createPushBanner),
    ),
    ...createListSection(
      'Last shared',
      state.shares.slice(0, 1).map(createShareRow),
    ),
  ];
}
