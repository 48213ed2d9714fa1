import {useState} from 'react';

import {Button} from '@/components/Button';
import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {QueryBoundary} from '@/components/QueryBoundary';
import {SearchField} from '@/components/SearchField';
import {Sheet} from '@/components/Sheet';
import {ListSkeleton} from '@/components/Skeleton';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {
  useAssignLeagueEntrantMutation,
  useSearchPlayersQuery,
  type PlayerCard,
  type PlayerSummary,
} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {formatDivision} from '@/i18n/seasons';
import {findRating} from '@/utils/ratings';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

interface CandidateRowProps extends Omit<ConsoleSectionProps, 'viewModel'> {
  player: PlayerSummary;
  subtitle: string;
}

/** Each row has its own request, so several players can be added in quick succession. */
function CandidateRow({league, selected, player, subtitle}: CandidateRowProps) {
  const {leagueId, division} = selected.season;
  const {submit, isSubmitting} = useSubmit(useAssignLeagueEntrantMutation());
  const enteredSeason = league.seasons.find(({rows}) =>
    rows.some(row => row.player.id === player.id),
  )?.season;
  return (
    <PlayerRow
      player={player}
      subtitle={subtitle}
      action={
        enteredSeason ? (
          <Tag
            icon="check"
            tone="positive"
            label={formatDivision(enteredSeason.division)}
          />
        ) : (
          <Button
            variant="danger"
            size="small"
            label={translateMessage('leagueConsole.players.addShort')}
            accessibilityLabel={translateMessage(
              'leagueConsole.players.addPlayer',
              {
                name: player.displayName,
              },
            )}
            isLoading={isSubmitting}
            onPress={() =>
              submit({
                leagueId,
                playerId: player.id,
                entrantAssignment: {division},
              })
            }
          />
        )
      }
    />
  );
}

export function AddPlayersSheet({viewModel, ...section}: ConsoleSectionProps) {
  const account = useAccount();
  const [searchText, setSearchText] = useState('');
  const query = useSearchPlayersQuery({
    query: useDebouncedValue(searchText.trim()),
  });

  function describePlayer({ratings, cityName}: PlayerCard) {
    const {gameType} = section.league.group;
    const rating = findRating(ratings, gameType);
    return [rating?.value, cityName].filter(Boolean).join(' · ');
  }

  return (
    <Sheet
      isVisible
      title={translateMessage('leagueConsole.players.addTitle', {
        division: section.selected.season.division,
      })}
      onClose={() => viewModel.setSheet(null)}>
      <SearchField
        label={translateMessage('leagueConsole.players.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {({items}) =>
          items.length === 0 && searchText !== '' ? (
            <Text tone="mutedText">
              {translateMessage('leagueConsole.players.noMatches')}
            </Text>
          ) : (
            <ListGroup>
              {searchText === '' && (
                <CandidateRow
                  {...section}
                  player={{...account, isDeleted: false}}
                  subtitle={translateMessage('common.you')}
                />
              )}
              {items.map(player => (
                <CandidateRow
                  {...section}
                  key={player.id}
                  player={player}
                  subtitle={describePlayer(player)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {Boolean(query.currentData?.nextCursor) && (
        <Text variant="small" tone="mutedText" align="center">
          {translateMessage('leagueConsole.players.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
