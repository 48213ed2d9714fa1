import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {DateTimeField} from '@/components/DateTimeField';
import {DiscardGuard} from '@/components/DiscardGuard';
import {FieldError} from '@/components/Field/FieldError';
import {LeagueOrganizerGuard} from '@/components/LeagueOrganizerGuard';
import {ListGroup} from '@/components/ListGroup';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PendingScreen} from '@/components/PendingScreen';
import {PlayerPanel} from '@/components/PlayerPanel';
import {Row} from '@/components/Row';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {useGetLeagueQuery, type League} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import {formatSeasonName} from '@/i18n/seasons';
import type {SceneProps} from '@/navigation/types';
import {parseIsoDate} from '@/utils/isoDates';

import {EntrantSheet} from './EntrantSheet';
import {
  useLeagueResultFormViewModel,
  type SideName,
} from './useLeagueResultFormViewModel';

function ResultEditor({league}: {league: League}) {
  const viewModel = useLeagueResultFormViewModel(league);
  const {sides, pickedSide, isSubmitting, duplicateRefusal} = viewModel;

  function renderPanel(name: SideName, otherName: SideName) {
    const {row, frames} = sides[name];
    return (
      <PlayerPanel
        player={row?.player ?? null}
        name={
          row?.player.displayName ??
          translateMessage('leagueConsole.entry.choosePlayer')
        }
        detail={row?.rating}
        score={frames}
        isLeading={frames > sides[otherName].frames}
        maximumScore={schemaLimits.LeagueResult.framesA.maximum}
        onScoreChange={score => viewModel.updateSide(name, {frames: score})}
        onPressPlayer={() => viewModel.setPickedSide(name)}
      />
    );
  }

  return (
    <Screen
      title={translateMessage('leagueConsole.entry.action')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage('leagueConsole.entry.submit')}
          isLoading={isSubmitting}
          onPress={viewModel.submitResult}
        />
      }>
      <OfflineBanner />
      <SectionHeader
        title={formatSeasonName(league.season, league.group.divisionCount)}
      />
      <Row align="stretch">
        {renderPanel('a', 'b')}
        {renderPanel('b', 'a')}
      </Row>
      <FieldError message={viewModel.error} />
      <ListGroup>
        <DateTimeField
          mode="datetime"
          appearance="row"
          label={translateMessage('leagueConsole.entry.playedAt')}
          minimumDate={parseIsoDate(league.season.startDate)}
          maximumDate={new Date()}
          value={viewModel.playedAt}
          onChange={viewModel.setPlayedAt}
        />
      </ListGroup>
      <Banner message={translateMessage('leagueConsole.entry.hint')} />
      {pickedSide && (
        <EntrantSheet
          rows={viewModel.pickableRows}
          onPick={row => viewModel.updateSide(pickedSide, {row})}
          onClose={() => viewModel.setPickedSide(null)}
        />
      )}
      <ConfirmSheet
        isVisible={duplicateRefusal !== undefined}
        title={translateMessage('recordMatch.duplicate.title')}
        message={duplicateRefusal?.message}
        confirmLabel={translateMessage('recordMatch.duplicate.separate')}
        isLoading={isSubmitting}
        onConfirm={viewModel.saveSeparateMatch}
        onClose={viewModel.dismissDuplicate}
      />
      <DiscardGuard isActive={viewModel.isDirty && !isSubmitting} />
    </Screen>
  );
}

export function LeagueResultFormScene({route}: SceneProps<'LeagueResultForm'>) {
  const account = useAccount();
  const query = useGetLeagueQuery(route.params);
  return query.currentData ? (
    <LeagueOrganizerGuard league={query.currentData} accountId={account.id}>
      <ResultEditor league={query.currentData} />
    </LeagueOrganizerGuard>
  ) : (
    <PendingScreen
      title={translateMessage('leagueConsole.entry.action')}
      query={query}
      cardHeights={[280, 60]}
    />
  );
}
