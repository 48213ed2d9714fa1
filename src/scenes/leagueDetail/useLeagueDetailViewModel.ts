import {useState} from 'react';

import {
  useGetLeagueQuery,
  useJoinLeagueMutation,
  useLeaveLeagueMutation,
  type League,
  type Season,
} from '@/data/api';
import {useRealtimeRoom} from '@/data/realtime/hooks';
import {useAccount} from '@/data/session/hooks';
import {useShareEvent} from '@/data/useShareEvent';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

export type LeagueTab = 'table' | 'matches' | 'pastSeasons';

type LeagueDetailViewModel = ReturnType<typeof useLeagueDetailViewModel>;

export function useLeagueDetailViewModel({
  route,
  navigation,
}: SceneProps<'LeagueDetail'>) {
  const {leagueId, seasonNumber} = route.params;
  const accountId = useAccount().id;
  const query = useGetLeagueQuery({leagueId, seasonNumber});
  const [tab, setTab] = useState<LeagueTab>('table');
  const [sheet, setSheet] = useState<'menu' | 'leave' | null>(null);
  const canLeave = Boolean(
    query.data?.ownSeason && !query.data.group.isCancelled,
  );
  if (sheet === 'leave' && !canLeave) {
    setSheet(null);
  }
  useRealtimeRoom(`league:${leagueId}`, query.refetch);

  function showSeason(season: Season) {
    navigation.setParams({
      leagueId: season.leagueId,
      seasonNumber: season.number,
    });
    setTab('table');
  }

  function openPastSeason({number}: Season) {
    // Unlike `navigate`, `push` would open the screen twice on a double tap.
    if (navigation.isFocused()) {
      navigation.push('LeagueDetail', {leagueId, seasonNumber: number});
    }
  }

  const join = useSubmit(useJoinLeagueMutation(), {
    successMessage: translateMessage('leagues.join.success'),
    onSuccess: showSeason,
  });
  const leave = useSubmit(useLeaveLeagueMutation(), {
    successMessage: translateMessage('leagues.leave.success'),
    onSuccess: () => setSheet(null),
  });

  return {
    query,
    leagueId,
    // The previous division stays on screen while the next one loads.
    league: query.isFetching ? query.data : query.currentData,
    title: query.data?.group.name ?? translateMessage('leagues.title'),
    accountId,
    tab,
    setTab,
    sheet,
    setSheet,
    showSeason,
    showCurrentSeason: () => navigation.setParams({seasonNumber: undefined}),
    showDivision: (divisionLeagueId: string) =>
      navigation.setParams({leagueId: divisionLeagueId}),
    joinLeague: () => join.submit({leagueId}),
    isJoining: join.isSubmitting,
    canLeave,
    leaveLeague: () => leave.submit({leagueId}),
    isLeaving: leave.isSubmitting,
    shareLeague: useShareEvent('leagues'),
    openPastSeason,
    openPlayer: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openConsole: () => navigation.navigate('LeagueConsole', {leagueId}),
    openChallenge: ({group, season}: League, opponentId: string) =>
      navigation.navigate('InviteForm', {
        opponentId,
        gameType: group.gameType,
        leagueSeasonId: season.id,
      }),
    openRecordMatch: ({group, ownSeason}: League) =>
      navigation.navigate('RecordMatch', {
        gameType: group.gameType,
        leagueSeasonId: ownSeason?.id,
      }),
  };
}

export interface LeagueSectionProps {
  league: League;
  viewModel: LeagueDetailViewModel;
}
