import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import type {ApiError} from '@/data/api/errors';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {scoreboardFinished} from '@/data/liveScore/liveScoreSlice';
import {useOpponentPicker} from '@/data/matches/useOpponentPicker';
import {
  getDuplicateMatchId,
  type QueuedMatch,
} from '@/data/offlineQueue/queuedMatch';
import type {SendOutcome} from '@/data/offlineQueue/queueSending';
import {useOfflineQueue} from '@/data/offlineQueue/useOfflineQueue';
import {useAppDispatch} from '@/data/store/hooks';
import {useAsyncSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps, StackNavigation} from '@/navigation/types';
import {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from '@/services/toasts';
import {getFirstName} from '@/utils/names';

import {buildQueuedMatch, getDraftError} from './matchDraft';
import {useMatchDraft} from './useMatchDraft';

type Destination =
  {name: 'MatchDetail'; params: {matchId: string}} | {name: 'MatchHistory'};

/** Replaces the screens that the match was entered on, and an earlier copy of `destination`. */
function openSavedMatch(
  navigation: StackNavigation,
  destination: Destination,
): void {
  // The player may have left the form during a slow request.
  if (!navigation.isFocused()) {
    return;
  }
  navigation.dispatch(state => {
    const replacedNames = ['RecordMatch', 'LiveScore', destination.name];
    const routes = state.routes.filter(
      ({name}) => !replacedNames.includes(name),
    );
    return CommonActions.reset({
      ...state,
      index: routes.length,
      routes: [...routes, destination],
    });
  });
}

export function useRecordMatchViewModel({
  navigation,
  route,
}: SceneProps<'RecordMatch'>) {
  const params = route.params ?? {};
  const dispatch = useAppDispatch();
  const {submitMatch, discardMatch} = useOfflineQueue();
  const form = useMatchDraft(params);
  const {draft, refusedMatch} = form;
  const [matchId] = useState(() => refusedMatch?.report.id ?? createUuid());
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [duplicateRefusal, setDuplicateRefusal] = useState<ApiError>();

  async function handleRefusal(refusal: ApiError): Promise<void> {
    const isFormOpen = navigation.isFocused();
    const isDuplicate = getDuplicateMatchId(refusal) !== undefined;
    // While the form holds a new match, it need not also be listed as needing attention.
    if (isFormOpen && !refusedMatch) {
      await discardMatch(matchId);
    }
    if (isDuplicate && isFormOpen) {
      setDuplicateRefusal(refusal);
    } else {
      showErrorToast(refusal.message);
    }
  }

  async function handleOutcome(
    outcome: SendOutcome,
    {opponent}: QueuedMatch,
  ): Promise<void> {
    setDuplicateRefusal(undefined);
    if (outcome.status === 'refused') {
      return handleRefusal(outcome.refusal);
    }
    if (params.isFromLiveScore) {
      dispatch(scoreboardFinished());
    }
    if (outcome.status === 'sent') {
      const name = getFirstName(opponent.displayName);
      showSuccessToast(translateMessage('recordMatch.sentToast', {name}));
      openSavedMatch(navigation, {
        name: 'MatchDetail',
        params: {matchId: outcome.matchId},
      });
    } else {
      showInfoToast(translateMessage('recordMatch.queuedToast'));
      openSavedMatch(navigation, {name: 'MatchHistory'});
    }
  }

  const {submit, isSubmitting} = useAsyncSubmit(submitMatch, {
    onSuccess: handleOutcome,
  });

  function saveMatch(isSeparateMatch: boolean): void {
    const {opponent} = draft;
    setHasSubmitted(true);
    if (opponent && !getDraftError(draft)) {
      void submit(
        buildQueuedMatch(matchId, {...draft, opponent}, isSeparateMatch),
      );
    }
  }

  function openDuplicate(): void {
    const duplicateMatchId = getDuplicateMatchId(duplicateRefusal);
    setDuplicateRefusal(undefined);
    if (duplicateMatchId) {
      navigation.navigate('MatchDetail', {matchId: duplicateMatchId});
    }
  }

  return {
    ...form,
    opponentPicker: useOpponentPicker(),
    isOffline: useIsOffline(),
    draftError: hasSubmitted ? getDraftError(draft) : undefined,
    isSubmitting,
    saveMatch: () => saveMatch(false),
    saveSeparateMatch: () => saveMatch(true),
    duplicateRefusal,
    openDuplicate,
    dismissDuplicate: () => setDuplicateRefusal(undefined),
  };
}

export type RecordMatchViewModel = ReturnType<typeof useRecordMatchViewModel>;
