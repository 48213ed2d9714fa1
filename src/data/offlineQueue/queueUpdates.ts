import {translateMessage} from '@/i18n';

import type {ApiError} from '../api/errors';
import {selectAccount} from '../session/sessionSlice';
import type {AppThunk} from '../store/types';
import {queueStored} from './offlineQueueSlice';
import type {QueuedMatch} from './queuedMatch';
import type {QueueUpdate} from './queueStorage';

/** Keeps the stored value far below Android's limit of about 2 MB. */
export const MAX_QUEUE_LENGTH = 500;

/** Writes to the queue of `accountId`, then to the store if that is still the current account. */
export function updateQueue(
  accountId: string,
  update: QueueUpdate,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {queueStorage}) => {
    const matches = await queueStorage.updateQueue(accountId, update);
    if (selectAccount(getState())?.id === accountId) {
      dispatch(queueStored(matches));
    }
  };
}

export function loadOfflineQueue(accountId: string) {
  return updateQueue(accountId, matches => matches);
}

/** Appends `match`, or replaces the queued match that has the same id. */
export function enqueueMatch(accountId: string, match: QueuedMatch) {
  return updateQueue(accountId, matches => {
    const otherMatches = matches.filter(
      ({report}) => report.id !== match.report.id,
    );
    if (otherMatches.length >= MAX_QUEUE_LENGTH) {
      throw {
        status: null,
        code: 'queue_full',
        message: translateMessage('offlineQueue.full'),
      } satisfies ApiError;
    }
    return [...otherMatches, match];
  });
}

export function removeQueuedMatch(accountId: string, matchId: string) {
  return updateQueue(accountId, matches =>
    matches.filter(({report}) => report.id !== matchId),
  );
}

/** Sets or clears the refusal of a match. A match that was discarded meanwhile stays discarded. */
export function setQueuedRefusal(
  accountId: string,
  matchId: string,
  refusal: ApiError | undefined,
) {
  return updateQueue(accountId, matches =>
    matches.map(match =>
      match.report.id === matchId ? {...match, refusal} : match,
    ),
  );
}
