import type {ClubSummary, MatchReportRequest, PlayerSummary} from '../api';
import type {ApiError} from '../api/errors';

/** A recorded match that the server has not yet accepted. */
export interface QueuedMatch {
  /** The request body. Its `id` makes every resend idempotent. */
  report: MatchReportRequest & {playedAt: string};
  opponent: PlayerSummary;
  club: ClubSummary | null;
  /** Set once the server has refused the report. Such a match is not resent automatically. */
  refusal?: ApiError;
}

/** Returns the id of the stored match that a `possible_duplicate` refusal names. */
export function getDuplicateMatchId(
  refusal: ApiError | undefined,
): string | undefined {
  const matchId = refusal?.details?.matchId;
  return refusal?.code === 'possible_duplicate' && typeof matchId === 'string'
    ? matchId
    : undefined;
}
