import type {ClubSummary, PlayerSummary} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {type Pairing, toPlayerSummary} from '@/data/matches/usePairing';
import type {QueuedMatch} from '@/data/offlineQueue/queuedMatch';

export const MAX_FRAMES = schemaLimits.MatchReportRequest.framesWon.maximum;

export interface MatchDraft extends Pairing {
  framesWon: number;
  framesLost: number;
  playedAt: Date;
  club: ClubSummary | null;
}

export function restoreDraft({
  report,
  opponent,
  club,
}: QueuedMatch): MatchDraft {
  return {
    opponent,
    club,
    gameType: report.gameType,
    framesWon: report.framesWon,
    framesLost: report.framesLost,
    playedAt: new Date(report.playedAt),
    link: {
      scheduledMatchId: report.scheduledMatchId ?? undefined,
      leagueSeasonId: report.leagueSeasonId ?? undefined,
      tournamentMatchId: report.tournamentMatchId ?? undefined,
    },
  };
}

export function getDraftError(
  draft: MatchDraft,
): 'opponent' | 'score' | undefined {
  if (!draft.opponent) {
    return 'opponent';
  }
  return draft.framesWon === draft.framesLost ? 'score' : undefined;
}

export function buildQueuedMatch(
  id: string,
  draft: MatchDraft & {opponent: PlayerSummary},
  isSeparateMatch: boolean,
): QueuedMatch {
  const {gameType, opponent, framesWon, framesLost, club} = draft;
  return {
    report: {
      id,
      gameType,
      opponentId: opponent.id,
      framesWon,
      framesLost,
      playedAt: draft.playedAt.toISOString(),
      clubId: club?.id,
      isSeparateMatch,
      ...draft.link,
    },
    opponent: toPlayerSummary(opponent),
    club: club && {id: club.id, name: club.name},
  };
}
