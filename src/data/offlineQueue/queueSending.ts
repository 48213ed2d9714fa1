import {translateMessage} from '@/i18n';
import {showErrorToast, showSuccessToast} from '@/services/toasts';

import {api} from '../api';
import {type ApiError, isApiError, isTransientError} from '../api/errors';
import {
  probeRequested,
  selectIsOffline,
} from '../connectivity/connectivitySlice';
import {selectSignedInAccountId} from '../session/sessionSlice';
import type {AppThunk, RootState} from '../store/types';
import {
  flushRequested,
  selectIsSending,
  selectQueuedMatch,
  selectQueuedMatches,
  sendFinished,
  sendStarted,
} from './offlineQueueSlice';
import type {QueuedMatch} from './queuedMatch';
import {
  enqueueMatch,
  removeQueuedMatch,
  setQueuedRefusal,
} from './queueUpdates';

export type SendOutcome =
  /** `matchId` differs from the report's id if the report filled a scheduled match. */
  | {status: 'sent'; matchId: string}
  | {status: 'refused'; refusal: ApiError}
  | {status: 'waiting'; error?: unknown};

function selectSendableMatch(
  state: RootState,
  accountId: string,
  matchId: string,
): QueuedMatch | undefined {
  const match = selectQueuedMatch(state, matchId);
  const canSend =
    selectSignedInAccountId(state) === accountId &&
    !selectIsOffline(state) &&
    !selectIsSending(state, matchId);
  return canSend && !match?.refusal ? match : undefined;
}

function sendQueuedMatch(
  accountId: string,
  matchId: string,
): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    const match = selectSendableMatch(getState(), accountId, matchId);
    if (!match) {
      return {status: 'waiting'};
    }
    dispatch(sendStarted(matchId));
    try {
      const {data, error} = await dispatch(
        api.endpoints.reportMatch.initiate(
          {matchReportRequest: match.report},
          {track: false},
        ),
      );
      if (data) {
        await dispatch(removeQueuedMatch(accountId, matchId));
        return {status: 'sent', matchId: data.id};
      }
      if (isApiError(error) && !isTransientError(error)) {
        await dispatch(setQueuedRefusal(accountId, matchId, error));
        return {status: 'refused', refusal: error};
      }
      return {status: 'waiting', error};
    } finally {
      dispatch(sendFinished(matchId));
    }
  };
}

/** Stores `match`, then tries to send it. Rejects if the match could not be stored. */
export function submitMatch(
  accountId: string,
  match: QueuedMatch,
): AppThunk<Promise<SendOutcome>> {
  return async dispatch => {
    await dispatch(enqueueMatch(accountId, match));
    const outcome = await dispatch(sendQueuedMatch(accountId, match.report.id));
    if (outcome.status === 'waiting') {
      dispatch(flushRequested());
    }
    return outcome;
  };
}

/** Resends a match now, also if it was refused. */
export function retryQueuedMatch(
  accountId: string,
  matchId: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(setQueuedRefusal(accountId, matchId, undefined));
    dispatch(probeRequested());
    dispatch(flushRequested());
  };
}

/** A 5xx may be specific to one report; any other transient failure would repeat for the next. */
function isBlockingFailure(outcome: SendOutcome): boolean {
  return (
    outcome.status === 'waiting' &&
    isApiError(outcome.error) &&
    (outcome.error.status ?? 0) < 500
  );
}

function showFlushToast(outcomes: SendOutcome[]): void {
  const sentCount = outcomes.filter(({status}) => status === 'sent').length;
  const refusedCount = outcomes.filter(
    ({status}) => status === 'refused',
  ).length;
  if (refusedCount > 0) {
    showErrorToast(
      translateMessage('offlineQueue.refusedToast', {count: refusedCount}),
    );
  } else if (sentCount > 0) {
    showSuccessToast(
      translateMessage('offlineQueue.sentToast', {count: sentCount}),
    );
  }
}

/** Makes one attempt for each waiting match, oldest first. */
export function flushOfflineQueue(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const outcomes: SendOutcome[] = [];
    for (const {report} of selectQueuedMatches(getState())) {
      const outcome = await dispatch(sendQueuedMatch(accountId, report.id));
      outcomes.push(outcome);
      if (isBlockingFailure(outcome)) {
        break;
      }
    }
    showFlushToast(outcomes);
  };
}
