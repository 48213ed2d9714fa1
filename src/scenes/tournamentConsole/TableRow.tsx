import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {TournamentMatchRow} from '@/components/TournamentMatchRow';
import {useAssignTableMutation, type TournamentTable} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {formatPairing} from './descriptions';
import {useStyles} from './styles';
import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface TableRowProps extends ConsoleProps {
  table: TournamentTable;
}

function FreeTable({viewModel, table}: TableRowProps) {
  const {number: tableNumber, proposedMatch} = table;
  const call = useSubmit(
    useAssignTableMutation(),
    useCommandOptions('tournamentConsole.tables.called'),
  );
  const title = translateMessage('tournamentConsole.tables.free');
  if (!proposedMatch) {
    return (
      <ListRow
        title={title}
        tone="mutedText"
        subtitle={translateMessage('tournamentConsole.tables.noProposal')}
      />
    );
  }
  return (
    <ListRow
      title={title}
      tone="positive"
      subtitle={formatPairing(proposedMatch)}
      onPress={() => viewModel.openMatch(proposedMatch)}
      action={
        <Button
          requiresWriteAccess
          variant="danger"
          size="small"
          label={translateMessage('tournamentConsole.steps.call.action')}
          accessibilityLabel={translateMessage(
            'tournamentConsole.tables.callTo',
            {tableNumber},
          )}
          isLoading={call.isSubmitting}
          onPress={() =>
            call.submit({
              tournamentMatchId: proposedMatch.id,
              tableRequest: {tableNumber},
            })
          }
        />
      }
    />
  );
}

/** A table with its match, or else with the match proposed for it. */
export function TableRow({viewModel, table}: TableRowProps) {
  const styles = useStyles();
  const {number: tableNumber, match} = table;
  return (
    <View
      role="group"
      aria-label={translateMessage('tournamentConsole.tables.name', {
        tableNumber,
      })}
      style={styles.table}>
      <View style={[styles.tableNumber, match && styles.occupiedTableNumber]}>
        <Text variant="title" tone={match ? 'text' : 'mutedText'}>
          {tableNumber}
        </Text>
      </View>
      <Column isFlexible>
        {match ? (
          <TournamentMatchRow match={match} onPress={viewModel.openMatch} />
        ) : (
          <FreeTable viewModel={viewModel} table={table} />
        )}
      </Column>
    </View>
  );
}
