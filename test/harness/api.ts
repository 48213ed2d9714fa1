import {expect} from '@playwright/test';

import {API_URL} from './urls';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A JSON client. `send` returns any response; the other methods throw on a refusal. */
export function createApiClient(accessToken?: string) {
  async function send(method: string, path: string, body?: object) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(body && {'Content-Type': 'application/json'}),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  function bindMethod(method: string) {
    return async <Result>(path: string, body?: object): Promise<Result> => {
      const response = await send(method, path, body);
      if (response.status >= 400) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };
  }

  return {
    send,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export const anonymousApi = createApiClient();

async function listMail(email: string) {
  const {items} = await anonymousApi.get<{
    items: {
      recipient: string;
      subject: string;
      body: string;
      code: string | null;
    }[];
  }>(`/dev/mail?email=${encodeURIComponent(email)}`);
  return items;
}

/** Waits until the worker has sent a sign-in code to `email`, and returns the newest one. */
export async function waitForSignInCode(email: string) {
  const findCode = async () =>
    (await listMail(email)).find(mail => mail.code)?.code;
  await expect.poll(findCode).toBeTruthy();
  return (await findCode()) as string;
}
