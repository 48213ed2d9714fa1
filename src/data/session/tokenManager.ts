import type {AxiosInstance} from 'axios';

import type {SessionTokens, TokenStorage} from '@/services';

import {createNetworkError} from '../api/errors';
import {type ApiResult, sendRequest} from '../api/httpClient';

/** The tokens of one sign-in. A request keeps its instance, so it is never resent as another account. */
interface TokenSession {
  getAccessToken(): string;
  /** Resolves to the successor of `refusedToken`. Concurrent callers share one refresh request. */
  renewAccessToken(refusedToken: string): Promise<ApiResult<string>>;
}

export interface TokenManager {
  getSession(): TokenSession | null;
  /** Resolves to false if the keychain has no tokens. */
  restoreSession(): Promise<boolean>;
  openSession(tokens: SessionTokens): Promise<void>;
  closeSession(): Promise<void>;
}

interface TokenManagerOptions {
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  /** Called when the server refuses the refresh token. */
  onExpire(): void;
}

export function createTokenManager({
  httpClient,
  tokenStorage,
  onExpire,
}: TokenManagerOptions): TokenManager {
  let currentSession: TokenSession | null = null;

  async function closeSession(): Promise<void> {
    currentSession = null;
    await tokenStorage.clear();
  }

  function createSession(initialTokens: SessionTokens): TokenSession {
    let tokens = initialTokens;
    let runningRefresh: Promise<ApiResult<string>> | null = null;

    async function refreshTokens(): Promise<ApiResult<string>> {
      const {data, error} = await sendRequest<SessionTokens>(httpClient, {
        url: '/auth/refresh',
        method: 'POST',
        body: {refreshToken: tokens.refreshToken},
      });
      if (session !== currentSession) {
        return {error: createNetworkError()};
      }
      if (error) {
        if (error.status === 401) {
          onExpire();
          await closeSession();
        }
        return {error};
      }
      await tokenStorage.save(data);
      tokens = data;
      return {data: tokens.accessToken};
    }

    const session: TokenSession = {
      getAccessToken: () => tokens.accessToken,
      async renewAccessToken(refusedToken) {
        if (refusedToken !== tokens.accessToken) {
          return {data: tokens.accessToken};
        }
        runningRefresh ??= refreshTokens().finally(() => {
          runningRefresh = null;
        });
        return runningRefresh;
      },
    };
    return session;
  }

  return {
    getSession: () => currentSession,
    async restoreSession() {
      const tokens = await tokenStorage.load();
      currentSession = tokens && createSession(tokens);
      return currentSession !== null;
    },
    async openSession(tokens) {
      await tokenStorage.save(tokens);
      currentSession = createSession(tokens);
    },
    closeSession,
  };
}
