import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {PlaceBadge} from '@/components/PlaceBadge';
import {PublicLinkSection} from '@/components/PublicLinkSection';
import {useIsStale} from '@/components/QueryBoundary/queryStatus';
import {ScrollingTab} from '@/components/ScrollingTab';
import {SectionHeader} from '@/components/SectionHeader';
import {SyncLabel} from '@/components/SyncLabel';
import type {Prize, Tournament} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {formatDateTime, formatOrdinal, translateMessage} from '@/i18n';
import {formatTournamentRules} from '@/i18n/tournaments';

import type {ConsoleProps} from './useTournamentConsoleViewModel';

function formatTables({tableCount, autoAssignTables}: Tournament): string {
  if (tableCount === 0) {
    return translateMessage('tournamentConsole.tables.none');
  }
  const mode = autoAssignTables ? 'automatic' : 'manual';
  return [
    translateMessage('tournamentConsole.tables.count', {count: tableCount}),
    translateMessage(`tournamentConsole.tables.${mode}`),
  ].join(' · ');
}

function formatPrizeDetail({place, winners}: Prize): string {
  return [
    translateMessage('tournamentConsole.prizes.placeName', {
      place: formatOrdinal(place),
    }),
    winners.map(winner => winner.displayName).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

function PrizesSection({viewModel}: ConsoleProps) {
  const {prizes} = viewModel.tournament;
  return (
    <>
      <SectionHeader
        title={translateMessage('tournamentConsole.prizes.title')}
        action={{
          label: translateMessage('tournamentConsole.prizes.add'),
          icon: 'plus',
          requiresWriteAccess: true,
          isDisabled:
            prizes.length >= schemaLimits.PrizesRequest.prizes.maxItems,
          onPress: () => viewModel.setSheet({name: 'prize'}),
        }}
      />
      {prizes.length === 0 ? (
        <EmptyState
          isCompact
          illustration="trophy"
          title={translateMessage('tournamentConsole.prizes.emptyTitle')}
          message={translateMessage('tournamentConsole.prizes.emptyMessage')}
        />
      ) : (
        <ListGroup>
          {prizes.map(prize => (
            <ListRow
              requiresWriteAccess
              key={prize.id}
              leading={<PlaceBadge finalPlace={prize.place} />}
              title={prize.description}
              subtitle={formatPrizeDetail(prize)}
              onPress={() => viewModel.setSheet({name: 'prize', prize})}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function SetupTab({viewModel}: ConsoleProps) {
  const {tournament, query, setSheet} = viewModel;
  const isActive = tournament.status !== 'finished';
  return (
    <ScrollingTab onRefresh={query.refetch}>
      {useIsStale(query) && <SyncLabel syncedAt={query.fulfilledTimeStamp} />}
      {isActive && (
        <ListGroup>
          <ListRow
            requiresWriteAccess
            icon="pencil-outline"
            title={translateMessage('tournamentForm.editTitle')}
            subtitle={`${formatDateTime(tournament.startsAt)}\n${formatTournamentRules(tournament)}`}
            onPress={viewModel.openForm}
          />
          <ListRow
            requiresWriteAccess
            icon="table-furniture"
            title={translateMessage('tournamentConsole.tables.title')}
            subtitle={formatTables(tournament)}
            onPress={() => setSheet({name: 'tables'})}
          />
        </ListGroup>
      )}
      <PublicLinkSection publicLink={viewModel.publicLink} />
      <PrizesSection viewModel={viewModel} />
      {isActive && (
        <Button
          requiresWriteAccess
          variant="danger"
          label={translateMessage('tournamentConsole.cancel.action')}
          onPress={() => setSheet({name: 'cancel'})}
        />
      )}
    </ScrollingTab>
  );
}
