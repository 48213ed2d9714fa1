import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {GameTypeSelector} from '@/components/GameTypeSelector';
import {MatchupCard} from '@/components/MatchupCard';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Sparkline} from '@/components/Sparkline';
import {Text} from '@/components/Text';
import type {GameProfile} from '@/data/api';
import {translateMessage} from '@/i18n';
import {getFirstName} from '@/utils/names';
import {findRating} from '@/utils/ratings';

import {useStyles} from './styles';
import type {ProfileSectionProps} from './usePlayerProfileViewModel';

function RatingCard({game, cityName}: {game: GameProfile; cityName: string}) {
  const styles = useStyles();
  const isRated = game.ratedMatches > 0;
  return (
    <Card isGlowing>
      <Row isWrapping>
        <Column accessible style={styles.ratingSummary}>
          <Text variant="hero" tone={isRated ? 'text' : 'mutedText'}>
            {game.rating}
          </Text>
          {game.cityPosition !== null && (
            <Text variant="smallStrong" tone="gold">
              {translateMessage('players.profile.cityPosition', {
                position: game.cityPosition,
                city: cityName,
              })}
            </Text>
          )}
          <Text variant="small" tone="mutedText">
            {isRated
              ? translateMessage('players.profile.ratedMatchCount', {
                  count: game.ratedMatches,
                })
              : translateMessage('players.noMatches')}
          </Text>
        </Column>
        {isRated && (
          <View style={styles.trend}>
            <Sparkline values={game.trend} height={84} />
          </View>
        )}
      </Row>
    </Card>
  );
}

export function GameSection({player, viewModel}: ProfileSectionProps) {
  const game = findRating(player.games, viewModel.gameType);
  return (
    <>
      <GameTypeSelector
        value={viewModel.gameType}
        onChange={viewModel.setGameType}
      />
      {game && <RatingCard game={game} cityName={player.cityName} />}
      {game?.matchup && (
        <>
          <SectionHeader
            title={translateMessage('players.profile.versus', {
              name: getFirstName(player.displayName),
            })}
          />
          <MatchupCard
            {...game.matchup}
            player={{rating: game.matchup.viewerRating}}
            opponent={game}
          />
        </>
      )}
    </>
  );
}
