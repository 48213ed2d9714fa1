import type {HomeRating} from '@/data/api';

/** Returns the rating of the most played game type; the first one of a tie. */
export function selectMainRating(ratings: HomeRating[]): HomeRating {
  return ratings.reduce((mainRating, rating) =>
    rating.ratedMatches > mainRating.ratedMatches ? rating : mainRating,
  );
}
