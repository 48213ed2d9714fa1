import {EmptyState} from '@/components/EmptyState';
import {translateMessage} from '@/i18n';

import type {PlayersViewModel} from './usePlayersViewModel';

function getEmptyCause({isSearching, isSimilarOnly}: PlayersViewModel) {
  if (isSearching) {
    return 'search';
  }
  return isSimilarOnly ? 'similar' : 'following';
}

export function EmptyPlayers({viewModel}: {viewModel: PlayersViewModel}) {
  if (!viewModel.isFiltered) {
    return (
      <EmptyState
        illustration="players"
        title={translateMessage('players.empty.cityTitle', {
          city: viewModel.cityName,
        })}
        message={translateMessage('players.empty.cityMessage')}
        action={{
          label: translateMessage('players.profile.share'),
          icon: 'share-variant',
          onPress: viewModel.shareOwnProfile,
        }}
      />
    );
  }
  const cause = getEmptyCause(viewModel);
  return (
    <EmptyState
      illustration={cause === 'following' ? 'players' : 'search'}
      title={translateMessage(`players.empty.${cause}Title`)}
      message={translateMessage(`players.empty.${cause}Message`)}
      action={{
        label: translateMessage('players.empty.showAll'),
        variant: 'outline',
        onPress: viewModel.clearFilters,
      }}
    />
  );
}
