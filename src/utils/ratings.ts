import type {GameType} from './gameTypes';

interface GameRating {
  gameType: GameType;
  ratedMatches: number;
}

/** Returns the rating with the most rated matches; the first of a tie. `ratings` is not empty. */
export function selectMainRating<Rating extends GameRating>(
  ratings: readonly Rating[],
): Rating {
  return ratings.reduce((mainRating, rating) =>
    rating.ratedMatches > mainRating.ratedMatches ? rating : mainRating,
  );
}

/** Returns Pool while `ratings` is empty. */
export function getMostPlayedGameType(
  ratings: readonly GameRating[],
): GameType {
  return ratings.length > 0 ? selectMainRating(ratings).gameType : 'pool';
}

export function findRating<Rating extends GameRating>(
  ratings: readonly Rating[],
  gameType: GameType,
): Rating | undefined {
  return ratings.find(rating => rating.gameType === gameType);
}
