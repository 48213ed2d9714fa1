import {useState} from 'react';

import {
  scoreboardDiscarded,
  scoreboardFinished,
  selectScoreboard,
} from '@/data/liveScore/liveScoreSlice';
import type {Scoreboard} from '@/data/liveScore/scoreboard';
import {getLinkId} from '@/data/matches/fixtures';
import type {PairingParams} from '@/data/matches/usePairing';
import {useAppDispatch, useAppSelector} from '@/data/store/hooks';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import {showInfoToast} from '@/services/toasts';

type DiscardCause = 'request' | 'otherMatch';

function isOtherMatch(
  {link, opponent}: Scoreboard,
  params: PairingParams,
): boolean {
  const linkId = getLinkId(params);
  return linkId === null
    ? (params.opponentId ?? opponent.id) !== opponent.id
    : linkId !== getLinkId(link);
}

export function useLiveScoreViewModel({
  navigation,
  route,
}: SceneProps<'LiveScore'>) {
  const dispatch = useAppDispatch();
  const scoreboard = useAppSelector(selectScoreboard);
  const [discardCause, setDiscardCause] = useState<DiscardCause | undefined>(
    scoreboard && isOtherMatch(scoreboard, route.params ?? {})
      ? 'otherMatch'
      : undefined,
  );

  function finishMatch(): void {
    if (scoreboard?.tournament?.isOpponentGuest) {
      showInfoToast(translateMessage('liveScore.guestToast'));
      navigation.goBack();
      dispatch(scoreboardFinished());
    } else {
      navigation.navigate('RecordMatch', {isFromLiveScore: true});
    }
  }

  return {
    scoreboard,
    discardCause,
    finishMatch,
    askToDiscard: () => setDiscardCause('request'),
    keepMatch: () => setDiscardCause(undefined),
    discardMatch(): void {
      setDiscardCause(undefined);
      dispatch(scoreboardDiscarded());
    },
  };
}
