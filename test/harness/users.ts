import {randomInt} from 'node:crypto';

import type {SessionTokens} from '@/services';

import {anonymousApi, createApiClient, type ApiClient} from './api';

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  tokens: SessionTokens;
  /** Sends requests as this user. */
  api: ApiClient;
}

export interface UserOptions {
  displayName?: string;
  accountAgeHours?: number;
  role?: 'player' | 'moderator';
  city?: string;
}

type Session = SessionTokens & {userId: string; email: string};

/** `prefix` and a random word, for names that must not match another test's data. */
export function createUniqueName(prefix: string) {
  const letters = Array.from({length: 7}, () =>
    String.fromCharCode(randomInt(97, 123)),
  );
  return `${prefix} ${letters[0].toUpperCase()}${letters.slice(1).join('')}`;
}

function buildTestUser(
  {userId, email, accessToken, refreshToken}: Session,
  displayName: string,
): TestUser {
  return {
    id: userId,
    email,
    displayName,
    tokens: {accessToken, refreshToken},
    api: createApiClient(accessToken),
  };
}

export async function createTestUser({
  displayName = createUniqueName('Player'),
  accountAgeHours = 48,
  role = 'player',
  city,
}: UserOptions = {}) {
  const session = await anonymousApi.post<Session>('/dev/users', {
    displayName,
    accountAgeHours,
    role,
    city,
  });
  return buildTestUser(session, displayName);
}

/** Starts a new session for an existing account, such as a seeded test login. */
export async function signInTestUser(email: string) {
  const session = await anonymousApi.post<Session>('/dev/sessions', {email});
  const account = await createApiClient(session.accessToken).get<{
    displayName: string;
  }>('/me');
  return buildTestUser({...session, email}, account.displayName);
}
