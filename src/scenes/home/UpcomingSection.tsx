import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {SectionHeader} from '@/components/SectionHeader';
import {Tag} from '@/components/Tag';
import type {Match, PlayableMatch} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {joinDetails} from './descriptions';
import {PromptCard} from './PromptCard';
import type {HomeSectionProps} from './useHomeViewModel';

const VISIBLE_MATCH_COUNT = 3;

function TournamentMatchRow({
  tournament,
  match,
  opponent,
  onPress,
}: PlayableMatch & {onPress: () => void}) {
  const {tableNumber, scheduledAt} = match;
  const isCalled = tableNumber !== null;
  return (
    <PlayerRow
      player={opponent.player ?? opponent}
      isHighlighted={isCalled}
      subtitle={joinDetails(
        !isCalled && scheduledAt && formatDateTime(scheduledAt),
        tournament.name,
      )}
      trailing={
        <Tag
          tone={isCalled ? 'link' : 'gold'}
          label={
            isCalled
              ? translateMessage('home.upcoming.table', {table: tableNumber})
              : translateMessage('home.upcoming.tournament')
          }
        />
      }
      onPress={onPress}
    />
  );
}

interface ScheduledMatchRowProps {
  match: Match;
  accountId: string;
  onPress: () => void;
}

function ScheduledMatchRow({
  match,
  accountId,
  onPress,
}: ScheduledMatchRowProps) {
  const [, opponent] = getMatchSides(match, accountId);
  return (
    <PlayerRow
      player={opponent.player}
      subtitle={joinDetails(
        formatDateTime(match.playedAt),
        translateMessage(`gameTypes.${match.gameType}`),
        match.club?.name,
      )}
      trailing={
        match.leagueSeasonId === null ? undefined : (
          <Tag tone="gold" label={translateMessage('home.upcoming.league')} />
        )
      }
      onPress={onPress}
    />
  );
}

export function UpcomingSection({
  home,
  account,
  isInLeague,
  openMatch,
  openTournament,
  openSchedule,
  openTab,
}: HomeSectionProps) {
  const {upcomingMatches, tournamentMatches} = home;
  const seeAll = {
    label: translateMessage('common.seeAll'),
    onPress: openSchedule,
  };
  const hasLeaguePrompt = !(isInLeague ?? home.hasPlayed);
  return (
    <>
      <SectionHeader
        title={translateMessage('home.upcoming.title')}
        action={upcomingMatches.length > 0 ? seeAll : undefined}
      />
      {upcomingMatches.length + tournamentMatches.length > 0 ? (
        <ListGroup>
          {tournamentMatches.slice(0, VISIBLE_MATCH_COUNT).map(playable => (
            <TournamentMatchRow
              key={playable.match.id}
              {...playable}
              onPress={() => openTournament(playable.tournament.id)}
            />
          ))}
          {upcomingMatches.slice(0, VISIBLE_MATCH_COUNT).map(match => (
            <ScheduledMatchRow
              key={match.id}
              match={match}
              accountId={account.id}
              onPress={() => openMatch(match.id)}
            />
          ))}
        </ListGroup>
      ) : (
        <PromptCard
          illustration="players"
          title={translateMessage('home.upcoming.emptyTitle')}
          message={translateMessage('home.upcoming.emptyMessage')}
          onPress={() => openTab('Players')}
        />
      )}
      {hasLeaguePrompt && (
        <PromptCard
          illustration="trophy"
          title={translateMessage('home.league.title')}
          message={translateMessage('home.league.message', {
            city: account.city.name,
          })}
          onPress={() => openTab('Leagues')}
        />
      )}
    </>
  );
}
