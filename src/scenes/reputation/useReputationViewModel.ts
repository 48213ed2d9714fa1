import {useGetReputationQuery} from '@/data/api';
import type {SceneProps} from '@/navigation/types';

export function useReputationViewModel({navigation}: SceneProps<'Reputation'>) {
  return {
    query: useGetReputationQuery(),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
  };
}
