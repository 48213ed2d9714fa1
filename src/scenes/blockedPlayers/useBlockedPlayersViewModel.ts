import {useUnblockPlayerMutation} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useBlockedPlayerPagesInfiniteQuery} from '@/data/players/playersApi';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

export function useBlockedPlayersViewModel({
  navigation,
}: SceneProps<'BlockedPlayers'>) {
  const query = useBlockedPlayerPagesInfiniteQuery({});
  const unblock = useSubmit(useUnblockPlayerMutation(), {
    successMessage: translateMessage('players.block.unblocked'),
  });
  return {
    query,
    players: usePageItems(query),
    unblockingId: unblock.pendingArg?.playerId,
    unblockPlayer: (playerId: string) => unblock.submit({playerId}),
    openPlayers: () => navigation.popTo('Tabs', {screen: 'Players'}),
  };
}
