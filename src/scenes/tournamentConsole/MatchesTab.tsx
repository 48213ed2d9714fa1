import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {QueryBoundary} from '@/components/QueryBoundary';
import {ScrollingTab} from '@/components/ScrollingTab';
import {SectionHeader} from '@/components/SectionHeader';
import {ListSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import type {TournamentMatch, TournamentSchedule} from '@/data/api';
import {translateMessage} from '@/i18n';

import {formatReport} from './descriptions';
import {MatchList} from './MatchList';
import {TableRow} from './TableRow';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface ScheduleProps extends ConsoleProps {
  schedule: TournamentSchedule;
}

interface MatchSectionProps extends ConsoleProps {
  name: 'reported' | 'playing' | 'next' | 'waiting';
  matches: TournamentMatch[];
}

function MatchSection({viewModel, name, matches}: MatchSectionProps) {
  const {approve} = viewModel.commands;

  function renderApproval(match: TournamentMatch) {
    const label = translateMessage('tournamentConsole.steps.approve.action');
    return (
      match.status === 'reported' && (
        <Button
          requiresWriteAccess
          size="small"
          variant="danger"
          label={label}
          accessibilityLabel={`${label}: ${formatReport(match)}`}
          isLoading={approve.pendingArg?.tournamentMatchId === match.id}
          onPress={() => approve.submit({tournamentMatchId: match.id})}
        />
      )
    );
  }

  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={translateMessage(`tournamentConsole.matches.${name}`)}
      />
      <MatchList
        viewModel={viewModel}
        matches={matches}
        renderAction={name === 'reported' ? renderApproval : undefined}
        onPress={viewModel.openMatch}
      />
    </>
  );
}

function TablesSection({viewModel, schedule}: ScheduleProps) {
  const action = {
    requiresWriteAccess: true,
    onPress: () => viewModel.setSheet({name: 'tables'}),
  };
  if (schedule.tables.length === 0) {
    return (
      <Banner
        icon="table-furniture"
        message={translateMessage('tournamentConsole.tables.message')}
        action={{
          ...action,
          label: translateMessage('tournamentConsole.tables.setUp'),
        }}
      />
    );
  }
  const mode = viewModel.tournament.autoAssignTables ? 'automatic' : 'manual';
  return (
    <>
      <SectionHeader
        title={translateMessage('tournamentConsole.tables.title')}
        action={{
          ...action,
          icon: 'tune-variant',
          label: translateMessage(`tournamentConsole.tables.${mode}`),
        }}
      />
      <ListGroup>
        {schedule.tables.map(table => (
          <TableRow key={table.number} viewModel={viewModel} table={table} />
        ))}
      </ListGroup>
    </>
  );
}

function ScheduleSections({viewModel, schedule}: ScheduleProps) {
  const {reported, playing, next, waiting, tables} = schedule;
  const proposedIds = tables.map(table => table.proposedMatch?.id);
  const hiddenCount = schedule.waitingCount - waiting.length;
  return (
    <>
      <MatchSection viewModel={viewModel} name="reported" matches={reported} />
      <TablesSection viewModel={viewModel} schedule={schedule} />
      <MatchSection
        viewModel={viewModel}
        name="playing"
        matches={playing.filter(match => match.tableNumber === null)}
      />
      <MatchSection
        viewModel={viewModel}
        name="next"
        matches={next.filter(match => !proposedIds.includes(match.id))}
      />
      <MatchSection viewModel={viewModel} name="waiting" matches={waiting} />
      {hiddenCount > 0 && (
        <Text variant="small" tone="mutedText" align="center">
          {translateMessage('tournamentConsole.matches.more', {
            count: hiddenCount,
          })}
        </Text>
      )}
      <Text variant="small" tone="mutedText" align="center">
        {translateMessage('tournamentConsole.matches.correctionHint')}
      </Text>
    </>
  );
}

export function MatchesTab({viewModel}: ConsoleProps) {
  const {tournament, scheduleQuery} = viewModel;
  return (
    <ScrollingTab onRefresh={scheduleQuery.refetch}>
      <QueryBoundary
        query={scheduleQuery}
        skeleton={<ListSkeleton rowCount={6} />}>
        {schedule =>
          tournament.openMatchCount === 0 ? (
            <EmptyState
              illustration="trophy"
              title={translateMessage('tournamentConsole.matches.doneTitle')}
              message={translateMessage(
                'tournamentConsole.matches.correctionHint',
              )}
            />
          ) : (
            <ScheduleSections viewModel={viewModel} schedule={schedule} />
          )
        }
      </QueryBoundary>
    </ScrollingTab>
  );
}
