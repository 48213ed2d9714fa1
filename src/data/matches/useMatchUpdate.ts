import {api, type MatchDetail} from '../api';
import {useAppDispatch} from '../store/hooks';

/** Returns a function that shows a mutation's result at once, before the refetch completes. */
export function useMatchUpdate(): (match: MatchDetail) => void {
  const dispatch = useAppDispatch();
  return match => {
    dispatch(
      api.util.updateQueryData('getMatch', {matchId: match.id}, () => match),
    );
  };
}
