import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {DiscardGuard} from '@/components/DiscardGuard';
import {LeagueOrganizerGuard} from '@/components/LeagueOrganizerGuard';
import {ListGroup} from '@/components/ListGroup';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PendingScreen} from '@/components/PendingScreen';
import {Screen} from '@/components/Screen';
import {SeasonSettingsFields} from '@/components/SeasonSettingsFields';
import {SectionHeader} from '@/components/SectionHeader';
import {SwitchRow} from '@/components/SwitchRow';
import {useGetLeagueQuery, type League} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import {formatSeasonName} from '@/i18n/seasons';
import type {SceneProps} from '@/navigation/types';

import {useSeasonFormViewModel} from './useSeasonFormViewModel';

function SeasonEditor({league}: {league: League}) {
  const viewModel = useSeasonFormViewModel(league);
  const {settings, scope, isSubmitting} = viewModel;
  return (
    <Screen
      title={translateMessage('leagueConsole.settings.action')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage('common.save')}
          isLoading={isSubmitting}
          onPress={viewModel.saveSeason}
        />
      }>
      <OfflineBanner />
      <Column gap="lg">
        <SectionHeader
          title={formatSeasonName(league.season, league.group.divisionCount)}
        />
        <SeasonSettingsFields
          value={settings.field.value}
          endDateError={settings.fieldState.error?.message}
          isStarted={league.season.status !== 'open'}
          countNames={viewModel.countNames}
          countLimits={schemaLimits.SeasonUpdate.promoteCount}
          onChange={settings.field.onChange}
        />
        {viewModel.hasDivisions && (
          <ListGroup>
            <SwitchRow
              title={translateMessage('leagueConsole.settings.allDivisions')}
              subtitle={translateMessage(
                'leagueConsole.settings.allDivisionsHint',
              )}
              value={scope.value}
              onChange={scope.onChange}
            />
          </ListGroup>
        )}
      </Column>
      <DiscardGuard isActive={viewModel.isDirty && !isSubmitting} />
    </Screen>
  );
}

export function SeasonFormScene({route}: SceneProps<'SeasonForm'>) {
  const account = useAccount();
  const query = useGetLeagueQuery(route.params);
  const league = query.currentData;
  return league ? (
    <LeagueOrganizerGuard league={league} accountId={account.id}>
      <SeasonEditor league={league} />
    </LeagueOrganizerGuard>
  ) : (
    <PendingScreen
      title={translateMessage('leagueConsole.settings.action')}
      query={query}
      cardHeights={[70, 70, 136]}
    />
  );
}
