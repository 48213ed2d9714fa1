import {useAccount} from '../session/hooks';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectQueuedMatches} from './offlineQueueSlice';
import type {QueuedMatch} from './queuedMatch';
import {retryQueuedMatch, submitMatch} from './queueSending';
import {removeQueuedMatch} from './queueUpdates';

export function useOfflineQueue() {
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  return {
    queuedMatches: useAppSelector(selectQueuedMatches),
    submitMatch: (match: QueuedMatch) =>
      dispatch(submitMatch(accountId, match)),
    retryMatch: (matchId: string) =>
      dispatch(retryQueuedMatch(accountId, matchId)),
    discardMatch: (matchId: string) =>
      dispatch(removeQueuedMatch(accountId, matchId)),
  };
}
