import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {
  useAssignTableMutation,
  useReleaseTableMutation,
  type TournamentMatch,
} from '@/data/api';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {NumberPicker} from './NumberPicker';
import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

export function TableForm({
  viewModel,
  match,
}: ConsoleProps & {match: TournamentMatch}) {
  const {tournament, scheduleQuery, closeSheet} = viewModel;
  const tournamentMatchId = match.id;
  const assignment = useSubmit(
    useAssignTableMutation(),
    useCommandOptions('tournamentConsole.tables.called', closeSheet),
  );
  const release = useSubmit(
    useReleaseTableMutation(),
    useCommandOptions('tournamentConsole.tables.released', closeSheet),
  );
  const occupiedNumbers = scheduleQuery.currentData?.tables
    .filter(table => table.match !== null && table.match.id !== match.id)
    .map(table => table.number);
  const prompt = translateMessage('tournamentConsole.tables.choose');
  return (
    <>
      <Text variant="bodyStrong">{prompt}</Text>
      <NumberPicker
        label={prompt}
        maximum={tournament.tableCount}
        value={
          assignment.pendingArg?.tableRequest.tableNumber ?? match.tableNumber
        }
        disabledValues={occupiedNumbers}
        onChange={tableNumber =>
          assignment.submit({tournamentMatchId, tableRequest: {tableNumber}})
        }
      />
      {match.tableNumber !== null && (
        <Button
          variant="danger"
          label={translateMessage('tournamentConsole.tables.release')}
          isLoading={release.isSubmitting}
          onPress={() => release.submit({tournamentMatchId})}
        />
      )}
    </>
  );
}
