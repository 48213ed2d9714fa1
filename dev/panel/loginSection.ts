import type {SessionTokens} from '@/services';

import {createElement} from '../createElement';
import {getDeviceState, updateDeviceState} from '../fakes/deviceState';

interface TestLogin {
  email: string;
  description: string;
}

async function fetchJson<Result>(
  url: string,
  options?: RequestInit,
): Promise<Result> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}`);
  }
  return response.json();
}

/** Restarts the app with a session for `email` and no data of the previous account. */
async function signIn(apiBaseUrl: string, email: string): Promise<void> {
  const {accessToken, refreshToken} = await fetchJson<SessionTokens>(
    `${apiBaseUrl}/dev/sessions`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email}),
    },
  );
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
  const list = createElement('div');
  const errorText = createElement('p');
  const showError = (error: unknown) =>
    errorText.replaceChildren(String(error));

  function createLoginButton({email, description}: TestLogin): HTMLElement {
    return createElement(
      'button',
      {onclick: () => signIn(apiBaseUrl, email).catch(showError)},
      createElement('strong', {}, email),
      createElement('span', {}, description),
    );
  }

  fetchJson<{items: TestLogin[]}>(`${apiBaseUrl}/dev/logins`)
    .then(({items}) => list.append(...items.map(createLoginButton)))
    .catch(showError);

  return createElement(
    'section',
    {},
    createElement('h2', {}, 'Test logins'),
    list,
    errorText,
  );
}
