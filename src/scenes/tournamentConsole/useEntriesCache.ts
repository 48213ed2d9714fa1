import {api, type TournamentEntry} from '@/data/api';
import {useAppDispatch} from '@/data/store/hooks';

/** Returns a function that stores changed entries, so that a write shows before the refetch. */
export function useEntriesCache(tournamentId: string) {
  const dispatch = useAppDispatch();
  return (changedEntries: TournamentEntry[]) =>
    dispatch(
      api.util.updateQueryData(
        'listTournamentEntries',
        {tournamentId},
        page => {
          page.items = page.items
            .map(
              entry => changedEntries.find(({id}) => id === entry.id) ?? entry,
            )
            .sort((first, second) => first.seed - second.seed);
        },
      ),
    );
}
