import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {QueryStatus} from '@/components/QueryBoundary/queryStatus';
import {
  useListTournamentEntriesQuery,
  type Prize,
  type Tournament,
  type TournamentEntry,
  type TournamentMatch,
  type TournamentStatus,
} from '@/data/api';
import {usePublicLink} from '@/data/publicLinks/usePublicLink';
import {useLiveSchedule} from '@/data/tournaments/liveQueries';
import {formatRoundName} from '@/i18n/brackets';
import {getBracketShape} from '@/utils/brackets';

import {useConsoleCommands} from './useConsoleCommands';

type ConsoleTab =
  'matches' | 'entrants' | 'places' | 'seeds' | 'bracket' | 'setup';

type ConsoleSheet =
  | {name: 'guest' | 'absent' | 'start' | 'tables' | 'finish' | 'cancel'}
  | {name: 'entrant'; entry: TournamentEntry}
  | {name: 'prize'; prize?: Prize}
  | {name: 'match'; match: TournamentMatch};

const TABS_BY_STATUS: Record<TournamentStatus, ConsoleTab[]> = {
  registration: ['entrants', 'seeds', 'bracket', 'setup'],
  live: ['matches', 'bracket', 'entrants', 'setup'],
  finished: ['places', 'bracket', 'setup'],
  cancelled: [],
};

export function useTournamentConsoleViewModel(
  tournament: Tournament,
  query: QueryStatus,
) {
  const navigation = useNavigation();
  const {id: tournamentId, status} = tournament;
  const [selection, setSelection] = useState<{
    tab: ConsoleTab;
    status: TournamentStatus;
  }>();
  const [sheet, setSheet] = useState<ConsoleSheet | null>(null);
  const tabs = TABS_BY_STATUS[status];
  const selectTab = (tab: ConsoleTab) => setSelection({tab, status});
  const closeSheet = () => setSheet(null);

  return {
    tournament,
    query,
    entriesQuery: useListTournamentEntriesQuery({tournamentId}),
    scheduleQuery: useLiveSchedule(tournamentId),
    publicLink: usePublicLink(
      {eventType: 'tournament', eventId: tournamentId},
      tournament.name,
    ),
    commands: useConsoleCommands({
      closeSheet,
      showBracket: () => selectTab('bracket'),
    }),
    tabs,
    // A change of status returns to the first tab.
    tab: selection?.status === status ? selection.tab : tabs[0],
    selectTab,
    sheet,
    setSheet,
    closeSheet,
    openMatch: useCallback(
      (match: TournamentMatch) => setSheet({name: 'match', match}),
      [],
    ),
    formatMatchRound: (match: TournamentMatch) =>
      formatRoundName(match, getBracketShape(tournament)),
    openDetail: () =>
      navigation.navigate('TournamentDetail', {tournamentId}, {pop: true}),
    openForm: () => navigation.navigate('TournamentForm', {tournamentId}),
    openPlayer(playerId: string) {
      closeSheet();
      navigation.navigate('PlayerProfile', {playerId});
    },
  };
}

export type ConsoleViewModel = ReturnType<typeof useTournamentConsoleViewModel>;

export interface ConsoleProps {
  viewModel: ConsoleViewModel;
}
