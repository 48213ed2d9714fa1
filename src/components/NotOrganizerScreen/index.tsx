import {StackActions, useNavigation} from '@react-navigation/native';

import type {Tournament} from '@/data/api';
import {translateMessage} from '@/i18n';

import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';

/** Replaces an organizer's scene that another player has opened by its link. */
export function NotOrganizerScreen({tournament}: {tournament: Tournament}) {
  const navigation = useNavigation();
  const params = {tournamentId: tournament.id};
  return (
    <Screen title={tournament.name}>
      <EmptyState
        illustration="shield"
        title={translateMessage('tournamentConsole.notOrganizer.title')}
        message={translateMessage('tournamentConsole.notOrganizer.message', {
          name: tournament.organizer.displayName,
        })}
        action={{
          label: translateMessage('tournamentConsole.view'),
          onPress: () =>
            navigation.dispatch(
              StackActions.replace('TournamentDetail', params),
            ),
        }}
      />
    </Screen>
  );
}
