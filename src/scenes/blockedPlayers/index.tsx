import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {PlayerRow} from '@/components/PlayerRow';
import {Screen} from '@/components/Screen';
import {ListSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {useBlockedPlayersViewModel} from './useBlockedPlayersViewModel';

export function BlockedPlayersScene(props: SceneProps<'BlockedPlayers'>) {
  const {query, players, unblockingId, unblockPlayer, openPlayers} =
    useBlockedPlayersViewModel(props);
  return (
    <Screen
      isScrollable={false}
      title={translateMessage('players.block.listTitle')}>
      <PagedList
        query={query}
        items={players}
        getKey={player => player.id}
        skeleton={<ListSkeleton rowCount={3} />}
        footer={
          Boolean(players?.length) && (
            <Text variant="small" tone="mutedText">
              {translateMessage('players.block.listNote')}
            </Text>
          )
        }
        empty={
          <EmptyState
            illustration="shield"
            title={translateMessage('players.block.emptyTitle')}
            message={translateMessage('players.block.emptyMessage')}
            action={{
              label: translateMessage('players.block.findPlayers'),
              variant: 'outline',
              onPress: openPlayers,
            }}
          />
        }
        renderItem={player => (
          <PlayerRow
            player={player}
            action={
              <Button
                requiresWriteAccess
                variant="outline"
                size="small"
                label={translateMessage('players.block.unblock')}
                accessibilityLabel={translateMessage(
                  'players.block.unblockName',
                  {name: player.displayName},
                )}
                isLoading={unblockingId === player.id}
                onPress={() => unblockPlayer(player.id)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
