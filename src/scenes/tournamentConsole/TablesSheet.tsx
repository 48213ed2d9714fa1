import {useState} from 'react';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {ListGroup} from '@/components/ListGroup';
import {Sheet} from '@/components/Sheet';
import {Stepper} from '@/components/Stepper';
import {SwitchRow} from '@/components/SwitchRow';
import {useConfigureTablesMutation} from '@/data/api';
import {schemaLimits} from '@/data/api/generated/limits';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {useCommandOptions} from './useConsoleCommands';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

export function TablesSheet({viewModel}: ConsoleProps) {
  const {tournament, closeSheet} = viewModel;
  const [tableCount, setTableCount] = useState(tournament.tableCount);
  const [isAutomatic, setIsAutomatic] = useState(tournament.autoAssignTables);
  const autoAssignTables = isAutomatic && tableCount > 0;
  const save = useSubmit(
    useConfigureTablesMutation(),
    useCommandOptions(undefined, closeSheet),
  );
  return (
    <Sheet
      isVisible
      title={translateMessage('tournamentConsole.tables.title')}
      message={translateMessage('tournamentConsole.tables.message')}
      onClose={closeSheet}>
      <Card>
        <Stepper
          {...schemaLimits.TablesRequest.tableCount}
          label={translateMessage('tournamentConsole.tables.countLabel')}
          value={tableCount}
          onChange={setTableCount}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          title={translateMessage('tournamentConsole.tables.autoAssign')}
          subtitle={translateMessage('tournamentConsole.tables.autoAssignHint')}
          isDisabled={tableCount === 0}
          value={autoAssignTables}
          onChange={setIsAutomatic}
        />
      </ListGroup>
      <Button
        size="large"
        label={translateMessage('common.save')}
        isLoading={save.isSubmitting}
        onPress={() =>
          save.submit({
            tournamentId: tournament.id,
            tablesRequest: {tableCount, autoAssignTables},
          })
        }
      />
    </Sheet>
  );
}
