import {NotOrganizerScreen} from '@/components/NotOrganizerScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {isRefused} from '@/components/QueryBoundary/queryStatus';
import {useGetTournamentQuery} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {useTournamentUpdates} from '@/data/tournaments/liveQueries';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {ConsoleScreen} from './ConsoleScreen';

export function TournamentConsoleScene({
  route,
}: SceneProps<'TournamentConsole'>) {
  const {tournamentId} = route.params;
  const account = useAccount();
  const query = useGetTournamentQuery({tournamentId});
  const tournament = query.currentData;
  useTournamentUpdates(tournamentId);

  if (tournament === undefined || isRefused(query)) {
    return (
      <PendingScreen
        title={translateMessage('tournamentConsole.title')}
        query={query}
        cardHeights={[84, 44]}
        rowCount={7}
      />
    );
  }
  return tournament.organizerId === account.id ? (
    <ConsoleScreen tournament={tournament} query={query} />
  ) : (
    <NotOrganizerScreen tournament={tournament} />
  );
}
