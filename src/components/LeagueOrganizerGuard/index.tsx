import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {League} from '@/data/api';
import {translateMessage} from '@/i18n';

import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';

interface LeagueOrganizerGuardProps {
  league: League;
  accountId: string;
  children: ReactNode;
}

/** Replaces an organizer's form if the league has ended or has another organizer. */
export function LeagueOrganizerGuard({
  league: {id: leagueId, group},
  accountId,
  children,
}: LeagueOrganizerGuardProps) {
  const navigation = useNavigation();
  if (group.organizerId === accountId && !group.isCancelled) {
    return children;
  }
  return (
    <Screen title={group.name}>
      <EmptyState
        illustration={group.isCancelled ? 'trophy' : 'shield'}
        title={translateMessage(
          group.isCancelled
            ? 'leagues.status.cancelled'
            : 'tournamentConsole.notOrganizer.title',
        )}
        action={{
          label: translateMessage('leagueConsole.viewTable'),
          onPress: () =>
            navigation.dispatch(
              StackActions.replace('LeagueDetail', {leagueId}),
            ),
        }}
      />
    </Screen>
  );
}
