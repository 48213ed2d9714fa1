import type {GameType} from './gameTypes';

interface GameRating {
  gameType: GameType;
  ratedMatches: number;
}

/** Returns the game type with the most rated matches; the first of `ratings` on a tie. */
export function getMostPlayedGameType(
  ratings: readonly GameRating[],
): GameType {
  const highestCount = Math.max(...ratings.map(rating => rating.ratedMatches));
  return (
    ratings.find(rating => rating.ratedMatches === highestCount)?.gameType ??
    'pool'
  );
}

export function findRating<Rating extends GameRating>(
  ratings: readonly Rating[],
  gameType: GameType,
): Rating | undefined {
  return ratings.find(rating => rating.gameType === gameType);
}
