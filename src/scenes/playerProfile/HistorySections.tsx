import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {GameBall} from '@/components/GameBall';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {MatchRow} from '@/components/MatchRow';
import {SectionHeader} from '@/components/SectionHeader';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {formatDate, formatOrdinal, translateMessage} from '@/i18n';

import type {
  PlayerProfileViewModel,
  ProfileSectionProps,
} from './usePlayerProfileViewModel';

export function MatchSection({player, viewModel}: ProfileSectionProps) {
  return (
    <>
      <SectionHeader
        title={translateMessage('players.profile.recentMatches')}
      />
      {player.recentMatches.length === 0 ? (
        <EmptyState
          isCompact
          illustration="rack"
          title={translateMessage('players.profile.noMatchesTitle')}
          message={translateMessage('players.profile.noMatchesMessage')}
        />
      ) : (
        <ListGroup>
          {player.recentMatches.map(match => (
            <MatchRow
              key={match.id}
              match={match}
              playerId={player.id}
              onPress={() => viewModel.openMatch(match.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function FinalPlace({finalPlace}: {finalPlace: number}) {
  return finalPlace === 1 ? (
    <Tag
      icon="trophy"
      tone="gold"
      label={translateMessage('players.profile.champion')}
    />
  ) : (
    <Text variant="heading">{formatOrdinal(finalPlace)}</Text>
  );
}

export function TournamentSection({
  viewModel,
}: {
  viewModel: PlayerProfileViewModel;
}) {
  const {tournamentQuery} = viewModel;
  if (viewModel.tournaments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('players.profile.tournaments')} />
      <ListGroup>
        {viewModel.tournaments.map(({tournament, finalPlace, prizes}) => (
          <ListRow
            key={tournament.id}
            leading={<GameBall gameType={tournament.gameType} size={32} />}
            title={tournament.name}
            subtitle={[
              formatDate(tournament.startsAt),
              ...prizes.map(prize => prize.description),
            ].join(' · ')}
            trailing={
              finalPlace !== null && <FinalPlace finalPlace={finalPlace} />
            }
            onPress={() => viewModel.openTournament(tournament.id)}
          />
        ))}
      </ListGroup>
      {tournamentQuery.hasNextPage && (
        <Button
          variant="link"
          label={translateMessage('players.profile.earlierTournaments')}
          // A request for the next page is ignored during a refetch too.
          isLoading={tournamentQuery.isFetching}
          onPress={tournamentQuery.fetchNextPage}
        />
      )}
    </>
  );
}
