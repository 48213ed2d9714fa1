import {AxiosError, type InternalAxiosRequestConfig} from 'axios';

import {createHttpClient} from '@/data/api/httpClient';

interface FakeRequest {
  /** Method and path, such as `POST /matches`. */
  route: string;
  accountId?: string;
  accessToken?: string;
  language: string;
  params: Record<string, unknown>;
  body;
}

type FakeResponse = [status: number, body?: unknown];
type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

const ANONYMOUS_ROUTES = ['GET /health', 'POST /auth/refresh'];

export function createRefusal(
  status: number,
  error: string,
  details?: object,
): FakeResponse {
  return [status, {error, message: `Refused: ${error}`, details}];
}

export function createAccount(id: string) {
  return {
    id,
    displayName: id,
    status: 'active',
    language: 'en',
    photoUrl: null,
  };
}

/** A confirmed 5–3 win of `mira` against `tom`. */
export function createMatch(id: string, fields = {}) {
  return {
    id,
    clientRequestId: id,
    gameType: 'pool',
    status: 'confirmed',
    playedAt: '2027-01-10T19:30:00Z',
    playerAId: 'mira',
    playerBId: 'tom',
    playerA: {id: 'mira', displayName: 'Mira'},
    playerB: {id: 'tom', displayName: 'Tom'},
    framesA: 5,
    framesB: 3,
    ratingDeltaA: 20,
    ...fields,
  };
}

/** Answers an axios client in memory: sessions, idempotent match reports and empty lists. */
export class FakeApiServer {
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  readonly matches = new Map<string, object>();
  readonly httpClient = createHttpClient('http://api.cueline.test');
  private readonly accountIdsByToken = new Map<string, string>();
  private tokenCount = 0;

  /** Replace an entry to change a route. A handler that throws loses the response. */
  readonly handlers: Record<string, Handler> = {
    'GET /me': ({accountId}) => [200, createAccount(accountId)],
    'POST /auth/refresh': ({body}) => {
      const accountId = this.accountIdsByToken.get(body.refreshToken);
      return accountId
        ? [200, this.issueTokens(accountId)]
        : createRefusal(401, 'unauthorized');
    },
    'POST /matches': ({body, accountId}) => {
      this.matches.set(body.id, {...body, reporterId: accountId});
      return [201, this.matches.get(body.id)];
    },
  };

  constructor() {
    this.httpClient.defaults.adapter = async config => {
      try {
        const [status, data] = await this.answerRequest(config);
        return {status, data, config, statusText: '', headers: {}};
      } catch {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }
    };
  }

  issueTokens(accountId: string) {
    this.tokenCount += 1;
    const tokens = {
      accessToken: `access-${this.tokenCount}`,
      refreshToken: `refresh-${this.tokenCount}`,
    };
    Object.values(tokens).forEach(token =>
      this.accountIdsByToken.set(token, accountId),
    );
    return tokens;
  }

  expireTokens(kind: 'access' | 'all') {
    [...this.accountIdsByToken.keys()]
      .filter(token => kind === 'all' || token.startsWith(kind))
      .forEach(token => this.accountIdsByToken.delete(token));
  }

  /** Uses `handler` for the next request to `route` only. It receives the usual handler too. */
  interceptOnce(
    route: string,
    handler: (
      request: FakeRequest,
      answerNormally: Handler,
    ) => ReturnType<Handler>,
  ) {
    const normalHandler = this.handlers[route];
    this.handlers[route] = request => {
      this.handlers[route] = normalHandler;
      return handler(request, normalHandler);
    };
  }

  listRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  private async answerRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<FakeResponse> {
    if (!this.isReachable) {
      throw new Error('The server is unreachable.');
    }
    const accessToken = config.headers.Authorization?.toString().replace(
      'Bearer ',
      '',
    );
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      accessToken,
      accountId: this.accountIdsByToken.get(accessToken),
      language: config.headers['Accept-Language'],
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    if (!request.accountId && !ANONYMOUS_ROUTES.includes(request.route)) {
      return createRefusal(401, 'token_expired');
    }
    return (
      this.handlers[request.route]?.(request) ?? [
        200,
        {items: [], nextCursor: null},
      ]
    );
  }
}
