import {skipToken} from '@reduxjs/toolkit/query';

import {NotOrganizerScreen} from '@/components/NotOrganizerScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {useGetTournamentQuery} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {TournamentEditor} from './TournamentEditor';

export function TournamentFormScene({route}: SceneProps<'TournamentForm'>) {
  const tournamentId = route.params?.tournamentId;
  const account = useAccount();
  const query = useGetTournamentQuery(
    tournamentId ? {tournamentId} : skipToken,
  );
  const tournament = query.currentData;
  if (!tournamentId) {
    return <TournamentEditor />;
  }
  if (!tournament) {
    return (
      <PendingScreen
        title={translateMessage('tournamentForm.editTitle')}
        query={query}
        cardHeights={[44, 70, 190, 112]}
      />
    );
  }
  return tournament.organizerId === account.id ? (
    <TournamentEditor tournament={tournament} />
  ) : (
    <NotOrganizerScreen tournament={tournament} />
  );
}
