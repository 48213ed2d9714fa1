import {useMatch} from '@/data/matches/useMatch';
import {useResultResponse} from '@/data/matches/useResultResponse';
import {useAccount} from '@/data/session/hooks';
import type {SceneProps} from '@/navigation/types';
import {isAwaitingAnswer} from '@/utils/matchSides';

export function useConfirmResultViewModel({
  navigation,
  route,
}: SceneProps<'ConfirmResult'>) {
  const {matchId} = route.params;
  const accountId = useAccount().id;
  const query = useMatch(matchId);
  const openMatch = () => navigation.replace('MatchDetail', {matchId});
  return {
    query,
    accountId,
    response: useResultResponse(openMatch),
    canAnswer:
      query.currentData !== undefined &&
      isAwaitingAnswer(query.currentData, accountId),
    openMatch,
    openPlayer: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
  };
}
