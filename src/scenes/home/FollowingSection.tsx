import {ListGroup} from '@/components/ListGroup';
import {PlayerRow} from '@/components/PlayerRow';
import {RatingDelta} from '@/components/RatingDelta';
import {ScoreSummary} from '@/components/ScoreSummary';
import {SectionHeader} from '@/components/SectionHeader';
import type {FollowedResult} from '@/data/api';
import {formatDay, formatScore, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import {joinDetails} from './descriptions';
import {PromptCard} from './PromptCard';
import type {HomeSectionProps} from './useHomeViewModel';

function FollowedResultRow({
  player,
  match,
  onPress,
}: FollowedResult & {onPress: () => void}) {
  const [followed, opponent] = getMatchSides(match, player.id);
  const outcome = translateMessage(
    followed.isWinner ? 'home.following.won' : 'home.following.lost',
    {name: opponent.player.displayName},
  );
  return (
    <PlayerRow
      player={player}
      subtitle={`${outcome}\n${joinDetails(translateMessage(`gameTypes.${match.gameType}`), formatDay(match.playedAt))}`}
      trailing={
        <ScoreSummary
          score={formatScore(followed.frames ?? 0, opponent.frames ?? 0)}>
          {followed.ratingDelta !== null && (
            <RatingDelta value={followed.ratingDelta} />
          )}
        </ScoreSummary>
      }
      onPress={onPress}
    />
  );
}

export function FollowingSection({
  home,
  account,
  openMatch,
  openRankings,
}: HomeSectionProps) {
  return (
    <>
      <SectionHeader title={translateMessage('home.following.title')} />
      {home.followedResults.length > 0 ? (
        <ListGroup>
          {home.followedResults.map(({player, match}) => (
            <FollowedResultRow
              key={`${player.id}:${match.id}`}
              player={player}
              match={match}
              onPress={() => openMatch(match.id)}
            />
          ))}
        </ListGroup>
      ) : (
        <PromptCard
          illustration="chart"
          title={translateMessage('home.following.emptyTitle', {
            city: account.city.name,
          })}
          message={translateMessage('home.following.emptyMessage')}
          onPress={openRankings}
        />
      )}
    </>
  );
}
