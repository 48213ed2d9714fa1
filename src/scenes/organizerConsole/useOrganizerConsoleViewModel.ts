import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {TournamentListItem} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useOrganizedLeaguePagesInfiniteQuery} from '@/data/leagues/pagedQueries';
import {useOrganizedTournamentPagesInfiniteQuery} from '@/data/tournaments/tournamentPages';

export type EventKind = 'leagues' | 'tournaments';

export function useOrganizerConsoleViewModel() {
  const navigation = useNavigation();
  const [chosenKind, setKind] = useState<EventKind>();
  const leagueQuery = useOrganizedLeaguePagesInfiniteQuery({});
  const tournamentQuery = useOrganizedTournamentPagesInfiniteQuery({});
  const leagues = usePageItems(leagueQuery);
  const tournaments = usePageItems(tournamentQuery);
  const hasOnlyTournaments =
    leagues?.length === 0 && Boolean(tournaments?.length);
  const kind = chosenKind ?? (hasOnlyTournaments ? 'tournaments' : 'leagues');

  return {
    kind,
    setKind,
    leagueQuery,
    leagues,
    tournamentQuery,
    tournaments,
    openForm: () =>
      navigation.navigate(kind === 'leagues' ? 'LeagueForm' : 'TournamentForm'),
    openLeague: (leagueId: string) =>
      navigation.navigate('LeagueConsole', {leagueId}),
    openTournament: ({id}: TournamentListItem) =>
      navigation.navigate('TournamentConsole', {tournamentId: id}),
  };
}
