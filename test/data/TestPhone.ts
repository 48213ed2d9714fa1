import type {Account} from '@/data/api';
import {
  networkChanged,
  socketConnected,
} from '@/data/connectivity/connectivitySlice';
import {submitMatch} from '@/data/offlineQueue/queueSending';
import {startSession} from '@/data/session/sessionThunks';
import {type AppStore, createAppStore} from '@/data/store/createAppStore';

import {createFakeServices} from '../fakes/createFakeServices';
import {createAccount, FakeApiServer} from '../fakes/FakeApiServer';

export const REPORT_ROUTE = 'POST /matches';

/** Longer than the longest backoff. */
export const RETRY_DELAY_MS = 31_000;

/** Runs the pending promises and the timers of the next `delayMs`. Requires fake timers. */
export function advanceTime(delayMs = 0) {
  return jest.advanceTimersByTimeAsync(delayMs);
}

export function createQueuedMatch(id: string, reportFields = {}) {
  return {
    report: {
      id,
      gameType: 'pool' as const,
      opponentId: 'tom',
      framesWon: 5,
      framesLost: 3,
      playedAt: '2027-01-10T19:30:00.000Z',
      ...reportFields,
    },
    opponent: {id: 'tom', displayName: 'Tom', photoUrl: null, isDeleted: false},
    club: null,
  };
}

/** The app's store on a phone whose storage and keychain survive `restart`. */
export class TestPhone {
  readonly services = createFakeServices();
  readonly server = new FakeApiServer();
  private appStore: AppStore;

  /** Enables fake timers and starts the app, signed in as `mira`. */
  static async create() {
    jest.useFakeTimers().clearAllTimers();
    const phone = new TestPhone();
    await phone.restart();
    await phone.signIn('mira');
    return phone;
  }

  get store() {
    return this.appStore.store;
  }

  get dispatch() {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  get tokenManager() {
    return this.appStore.dependencies.tokenManager;
  }

  get storedText() {
    return JSON.stringify([...this.services.storage.values]);
  }

  /** Stops the app without a final write, then starts it from the stored state. */
  async restart({hasSocket = true} = {}) {
    this.appStore?.stopListeners();
    jest.clearAllTimers();
    this.appStore = createAppStore(this.services, this.server.httpClient);
    await this.appStore.restoreState();
    if (hasSocket) {
      this.dispatch(socketConnected());
    }
    await advanceTime();
  }

  async signIn(accountId: string) {
    const account = createAccount(accountId) as Account;
    await this.dispatch(
      startSession({account, ...this.server.issueTokens(accountId)}),
    );
    this.dispatch(socketConnected());
    await advanceTime();
  }

  async setOnline(isOnline: boolean, {hasSocket = true} = {}) {
    this.server.isReachable = isOnline;
    this.dispatch(networkChanged(isOnline));
    await advanceTime();
    if (isOnline && hasSocket) {
      this.dispatch(socketConnected());
      await advanceTime();
    }
  }

  recordMatch(matchId: string, reportFields = {}) {
    return this.dispatch(
      submitMatch(
        this.state.session.account.id,
        createQueuedMatch(matchId, reportFields),
      ),
    );
  }

  async recordOffline(...matchIds: string[]) {
    await this.setOnline(false);
    for (const matchId of matchIds) {
      await this.recordMatch(matchId);
    }
  }

  listSentIds() {
    return this.server.listRequests(REPORT_ROUTE).map(({body}) => body.id);
  }

  listQueuedIds() {
    return this.state.offlineQueue.matches.map(({report}) => report.id);
  }
}
