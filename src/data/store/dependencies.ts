import type {AxiosInstance} from 'axios';

import type {Services} from '@/services';

import type {QueueStorage} from '../offlineQueue/queueStorage';
import type {TokenManager} from '../session/tokenManager';

/** The extra argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: Services;
  httpClient: AxiosInstance;
  tokenManager: TokenManager;
  queueStorage: QueueStorage;
  flushPersistedState(): Promise<void>;
}
