import {useState} from 'react';

import {
  useApproveLeagueResultMutation,
  useAssignLeagueEntrantMutation,
  useCancelLeagueMutation,
  useCloseSeasonMutation,
  useGetLeagueConsoleQuery,
  useRemoveLeagueEntrantMutation,
  useStartSeasonMutation,
  type ConsoleSeason,
  type LeagueConsole,
  type Match,
  type PlayerSummary,
  type Season,
} from '@/data/api';
import {usePublicLink} from '@/data/publicLinks/usePublicLink';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage, type MessageKey} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

export type ConsoleSheet =
  | {name: 'menu' | 'start' | 'close' | 'addPlayers' | 'cancel'}
  | {name: 'entrant' | 'remove'; player: PlayerSummary}
  | {name: 'move'; player: PlayerSummary; division: number}
  | {name: 'approve'; match: Match};

/** Falls back to the division's next season once the selected one has closed. */
function findSelectedSeason(
  seasons: ConsoleSeason[],
  selection: Partial<Season>,
) {
  return (
    seasons.find(({season}) => season.id === selection.id) ??
    seasons.find(({season}) => season.leagueId === selection.leagueId) ??
    seasons[0]
  );
}

function getSeasonParams({leagueId, number}: Season) {
  return {leagueId, seasonNumber: number};
}

export function useLeagueConsoleViewModel({
  route,
  navigation,
}: SceneProps<'LeagueConsole'>) {
  const {leagueId} = route.params;
  const query = useGetLeagueConsoleQuery({leagueId});
  const [selection, selectSeason] = useState<Season>();
  const [sheet, setSheet] = useState<ConsoleSheet | null>(null);
  const league = query.currentData;

  function closeSheetOnSuccess(messageKey: MessageKey) {
    return {
      successMessage: translateMessage(messageKey),
      onSuccess: () => setSheet(null),
    };
  }

  return {
    query,
    leagueId,
    league,
    selected:
      league && findSelectedSeason(league.seasons, selection ?? {leagueId}),
    selectSeason,
    publicLink: usePublicLink(
      {eventType: 'league', eventId: leagueId},
      league?.group.name ?? '',
    ),
    sheet,
    setSheet,
    start: useSubmit(
      useStartSeasonMutation(),
      closeSheetOnSuccess('leagueConsole.start.success'),
    ),
    close: useSubmit(
      useCloseSeasonMutation(),
      closeSheetOnSuccess('leagueConsole.close.success'),
    ),
    approve: useSubmit(
      useApproveLeagueResultMutation(),
      closeSheetOnSuccess('leagueConsole.results.approved'),
    ),
    move: useSubmit(
      useAssignLeagueEntrantMutation(),
      closeSheetOnSuccess('leagueConsole.players.moved'),
    ),
    remove: useSubmit(
      useRemoveLeagueEntrantMutation(),
      closeSheetOnSuccess('leagueConsole.players.removed'),
    ),
    cancel: useSubmit(
      useCancelLeagueMutation(),
      closeSheetOnSuccess('leagueConsole.cancel.success'),
    ),
    openLeagueForm: () => navigation.navigate('LeagueForm', {leagueId}),
    openSeasonForm: (season: Season) =>
      navigation.navigate('SeasonForm', getSeasonParams(season)),
    openResultForm: (season: Season) =>
      navigation.navigate('LeagueResultForm', getSeasonParams(season)),
    openTable: (season?: Season) =>
      navigation.navigate(
        'LeagueDetail',
        season ? getSeasonParams(season) : {leagueId},
      ),
    openConfirmation: (matchId: string) =>
      navigation.navigate('ConfirmResult', {matchId}),
    openPlayer: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
  };
}

export interface ConsoleSectionProps {
  league: LeagueConsole;
  selected: ConsoleSeason;
  viewModel: ReturnType<typeof useLeagueConsoleViewModel>;
}
