import type {SessionTokens} from '@/services';

import {createElement} from '../createElement';
import {getDeviceState, updateDeviceState} from '../fakes/deviceState';

const TEST_LOGINS = [
  {email: 'mira@cueline.test', description: 'player'},
  {email: 'tom@cueline.test', description: 'player'},
  {email: 'olga@cueline.test', description: 'organizer'},
  {email: 'max@cueline.test', description: 'moderator'},
  {email: 'sam@cueline.test', description: 'suspended'},
  {email: 'nina@cueline.test', description: 'new account'},
];

/** Restarts the app with a session for `email` and no data of the previous account. */
async function signIn(apiBaseUrl: string, email: string): Promise<void> {
  const response = await fetch(`${apiBaseUrl}/dev/sessions`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email}),
  });
  if (!response.ok) {
    throw new Error(
      `POST /dev/sessions returned ${response.status} for ${email}`,
    );
  }
  const {accessToken, refreshToken}: SessionTokens = await response.json();
  const {notificationPermission, location} = getDeviceState();
  sessionStorage.clear();
  updateDeviceState({
    notificationPermission,
    location,
    tokens: {accessToken, refreshToken},
  });
  window.location.assign('/');
}

export function createLoginSection(apiBaseUrl: string): HTMLElement {
  const errorText = createElement('p');
  const buttons = TEST_LOGINS.map(({email, description}) =>
    createElement(
      'button',
      {
        onclick: () =>
          signIn(apiBaseUrl, email).catch(error =>
            errorText.replaceChildren(String(error)),
          ),
      },
      createElement('strong', {}, email),
      createElement('span', {}, description),
    ),
  );
  return createElement(
    'section',
    {},
    createElement('h2', {}, 'Test logins'),
    ...buttons,
    errorText,
  );
}
