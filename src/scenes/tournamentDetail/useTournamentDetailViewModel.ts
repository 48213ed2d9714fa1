import {useCallback, useState} from 'react';

import {
  useGetTournamentQuery,
  type Entrant,
  type Tournament,
  type TournamentMatch,
} from '@/data/api';
import {useOfflineQueue} from '@/data/offlineQueue/useOfflineQueue';
import {useAccount} from '@/data/session/hooks';
import {useTournamentUpdates} from '@/data/tournaments/liveQueries';
import {useShareEvent} from '@/data/useShareEvent';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {listTabs, type TournamentTab} from './tabs';
import {useEntryActions} from './useEntryActions';

export function useTournamentDetailViewModel({
  route,
  navigation,
}: SceneProps<'TournamentDetail'>) {
  const {tournamentId} = route.params;
  const accountId = useAccount().id;
  const shareTournament = useShareEvent('tournaments');
  const {queuedMatches} = useOfflineQueue();
  const query = useGetTournamentQuery({tournamentId});
  const tournament = query.currentData;
  const [chosenTab, setTab] = useState<TournamentTab>();
  const [selectedMatchId, setSelectedMatchId] = useState<string>();
  useTournamentUpdates(tournamentId);

  const title = tournament?.name ?? translateMessage('tournamentDetail.title');
  const tabs = tournament ? listTabs(tournament) : [];
  const selectMatch = useCallback(
    (match: TournamentMatch) => setSelectedMatchId(match.id),
    [],
  );

  /** Wraps a navigation, because the match sheet would stay above the next screen. */
  function closeSheetBefore<Arg>(navigate: (arg: Arg) => void) {
    return (arg: Arg) => {
      setSelectedMatchId(undefined);
      navigate(arg);
    };
  }

  const openPlayer = closeSheetBefore((playerId: string) =>
    navigation.navigate('PlayerProfile', {playerId}),
  );

  function buildMatchParams({id, playerAId, playerBId}: TournamentMatch) {
    return {
      tournamentMatchId: id,
      gameType: tournament?.gameType,
      opponentId:
        (playerAId === accountId ? playerBId : playerAId) ?? undefined,
    };
  }

  return {
    query,
    tournament,
    title,
    isOrganizer: tournament?.organizerId === accountId,
    ownEntryId: tournament?.myEntry?.id,
    tabs,
    tab: tabs.find(tab => tab === chosenTab) ?? tabs[0] ?? 'info',
    setTab,
    entry: useEntryActions(tournamentId, tournament, query.refetch),
    selectedMatchId,
    selectMatch,
    closeMatchSheet: () => setSelectedMatchId(undefined),
    isResultQueued: (match: TournamentMatch) =>
      queuedMatches.some(({report}) => report.tournamentMatchId === match.id),
    shareTournament: () => shareTournament({id: tournamentId, name: title}),
    /** Returns undefined for a guest or a deleted player, who have no profile. */
    getProfileOpener: ({player}: Pick<Entrant, 'player'>) =>
      player && !player.isDeleted ? () => openPlayer(player.id) : undefined,
    openClub: (clubId: string) => navigation.navigate('ClubDetail', {clubId}),
    openConsole: () => navigation.navigate('TournamentConsole', {tournamentId}),
    openMatch: closeSheetBefore((matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    ),
    openHistory: closeSheetBefore<void>(() =>
      navigation.navigate('MatchHistory'),
    ),
    openLiveScore: closeSheetBefore((match: TournamentMatch) =>
      navigation.navigate('LiveScore', {
        ...buildMatchParams(match),
        raceTo: tournament?.raceTo,
      }),
    ),
    openRecordMatch: closeSheetBefore((match: TournamentMatch) =>
      navigation.navigate('RecordMatch', buildMatchParams(match)),
    ),
  };
}

export interface TournamentSectionProps {
  tournament: Tournament;
  viewModel: ReturnType<typeof useTournamentDetailViewModel>;
}
