import {skipToken} from '@reduxjs/toolkit/query';

import type {QueryStatus} from '@/components/QueryBoundary/queryStatus';
import {
  type Invite,
  type PlayerSummary,
  useGetInviteQuery,
  useGetPlayerQuery,
  useListOwnLeagueSeasonsQuery,
} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import type {SceneParamList} from '@/navigation/types';
import type {GameType} from '@/utils/gameTypes';

/** What the form is about: a friendly, a league challenge or a counter-offer. */
export interface InviteSubject {
  opponent: PlayerSummary;
  /** Set when the league or the countered invite determines the game. */
  fixedGameType?: GameType;
  league?: {seasonId: string; name: string};
  counteredInvite?: Invite;
}

export type InviteParams = Partial<SceneParamList['InviteForm']>;

interface SubjectResult {
  /** The query that provides `subject`; absent if the parameters name no opponent. */
  query?: QueryStatus & {currentData?: unknown};
  subject?: InviteSubject;
}

/** A challenge names its opponent through the season, because a block hides only the profile. */
export function useInviteSubject({
  opponentId,
  leagueSeasonId,
  counteredInviteId,
}: InviteParams): SubjectResult {
  const accountId = useAccount().id;
  const inviteQuery = useGetInviteQuery(
    counteredInviteId ? {inviteId: counteredInviteId} : skipToken,
  );
  const seasonQuery = useListOwnLeagueSeasonsQuery(undefined, {
    skip: !leagueSeasonId,
  });
  const playerQuery = useGetPlayerQuery(
    opponentId && !counteredInviteId && !leagueSeasonId
      ? {playerId: opponentId}
      : skipToken,
  );

  if (counteredInviteId) {
    const invite = inviteQuery.currentData;
    return {
      query: inviteQuery,
      subject: invite && {
        opponent: invite.sender,
        fixedGameType: invite.gameType,
        counteredInvite: invite,
      },
    };
  }
  if (leagueSeasonId) {
    const season = seasonQuery.currentData?.items.find(
      ({seasonId}) => seasonId === leagueSeasonId,
    );
    const opponent = season?.opponents.find(
      ({player}) => player.id === opponentId,
    )?.player;
    return {
      query: seasonQuery,
      subject: opponent && {
        opponent,
        fixedGameType: season.gameType,
        league: season,
      },
    };
  }
  const opponent = playerQuery.currentData;
  return opponentId && opponentId !== accountId
    ? {query: playerQuery, subject: opponent && {opponent}}
    : {};
}
