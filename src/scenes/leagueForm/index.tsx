import {skipToken} from '@reduxjs/toolkit/query';

import {PendingScreen} from '@/components/PendingScreen';
import {useGetLeagueConsoleQuery} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {LeagueEditor} from './LeagueEditor';

export function LeagueFormScene({route}: SceneProps<'LeagueForm'>) {
  const leagueId = route.params?.leagueId;
  const query = useGetLeagueConsoleQuery(leagueId ? {leagueId} : skipToken);
  if (!leagueId) {
    return <LeagueEditor />;
  }
  return query.currentData ? (
    <LeagueEditor league={{id: leagueId, group: query.currentData.group}} />
  ) : (
    <PendingScreen
      title={translateMessage('leagueConsole.form.editTitle')}
      query={query}
      cardHeights={[70, 120, 88]}
    />
  );
}
