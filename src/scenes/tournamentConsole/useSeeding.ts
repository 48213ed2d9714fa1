import {
  useReorderSeedsMutation,
  useResetSeedsMutation,
  useShuffleSeedsMutation,
  type TournamentEntry,
  type TournamentEntryPage,
} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';

import {useCommandOptions} from './useConsoleCommands';
import {useEntriesCache} from './useEntriesCache';

function applyOrder(entries: TournamentEntry[], entryIds: string[]) {
  return [...entries].sort(
    (first, second) => entryIds.indexOf(first.id) - entryIds.indexOf(second.id),
  );
}

/** The returned `entries` are in the requested order while that order is being saved. */
export function useSeeding(
  tournamentId: string,
  savedEntries: TournamentEntry[] | undefined,
) {
  const storeEntries = useEntriesCache(tournamentId);
  const commandOptions = useCommandOptions();
  const options = {
    onSuccess({items}: TournamentEntryPage) {
      storeEntries(items);
      commandOptions.onSuccess();
    },
  };
  const reorder = useSubmit(useReorderSeedsMutation(), options);
  const pendingIds = reorder.pendingArg?.seedsRequest.entryIds;

  function moveEntry({id: entryId}: TournamentEntry, seed: number) {
    const entryIds = (savedEntries ?? [])
      .map(({id}) => id)
      .filter(id => id !== entryId);
    entryIds.splice(seed - 1, 0, entryId);
    return reorder.submit({tournamentId, seedsRequest: {entryIds}});
  }

  return {
    entries:
      savedEntries && pendingIds
        ? applyOrder(savedEntries, pendingIds)
        : savedEntries,
    moveEntry,
    shuffle: useSubmit(useShuffleSeedsMutation(), options),
    reset: useSubmit(useResetSeedsMutation(), options),
  };
}
