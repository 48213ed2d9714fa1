import {skipToken} from '@reduxjs/toolkit/query';

import {NotOrganizerScreen} from '@/components/NotOrganizerScreen';
import {PendingScreen} from '@/components/PendingScreen';
import {useGetClubQuery, useGetTournamentQuery} from '@/data/api';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {TournamentEditor} from './TournamentEditor';

export function TournamentFormScene({route}: SceneProps<'TournamentForm'>) {
  const {tournamentId, clubId} = route.params ?? {};
  const account = useAccount();
  const query = useGetTournamentQuery(
    tournamentId ? {tournamentId} : skipToken,
  );
  const tournament = query.currentData;
  // Club Detail, which passes `clubId`, has loaded the club into the cache.
  const club = useGetClubQuery(clubId ? {clubId} : skipToken).currentData;
  if (!tournamentId) {
    return <TournamentEditor initialClub={club} />;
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
