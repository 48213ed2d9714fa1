import {ConfirmSheet} from '@/components/ConfirmSheet';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';

import {EntrantSheet} from './EntrantSheet';
import {GuestSheet} from './GuestSheet';
import {MatchSheet} from './MatchSheet';
import {PrizeSheet} from './PrizeSheet';
import {StartSheet} from './StartSheet';
import {TablesSheet} from './TablesSheet';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface CommandSheetProps extends ConsoleProps {
  name: 'finish' | 'cancel';
}

function CommandSheet({viewModel, name}: CommandSheetProps) {
  const command = viewModel.commands[name];
  return (
    <ConfirmSheet
      isVisible
      isDestructive={name === 'cancel'}
      title={translateMessage(`tournamentConsole.${name}.title`)}
      message={translateMessage(`tournamentConsole.${name}.message`)}
      confirmLabel={translateMessage(`tournamentConsole.${name}.action`)}
      cancelLabel={translateMessage(`tournamentConsole.${name}.dismiss`)}
      isLoading={command.isSubmitting}
      onConfirm={() => command.submit({tournamentId: viewModel.tournament.id})}
      onClose={viewModel.closeSheet}
    />
  );
}

function AbsentSheet({viewModel}: ConsoleProps) {
  const {tournament, entriesQuery, commands} = viewModel;
  const names = entriesQuery.currentData?.items
    .filter(entry => !entry.isCheckedIn)
    .map(entry => entry.displayName);
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={translateMessage('tournamentConsole.absent.title', {
        count: tournament.entrantCount - tournament.checkedInCount,
      })}
      message={translateMessage('tournamentConsole.absent.message')}
      confirmLabel={translateMessage('tournamentConsole.absent.action')}
      isLoading={commands.removeAbsent.isSubmitting}
      onConfirm={() =>
        commands.removeAbsent.submit({tournamentId: tournament.id})
      }
      onClose={viewModel.closeSheet}>
      <Text variant="bodyStrong">{names?.join(', ')}</Text>
    </ConfirmSheet>
  );
}

/** Renders the sheet that is open, if any. */
export function ConsoleSheets({viewModel}: ConsoleProps) {
  const {sheet} = viewModel;
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'guest':
      return <GuestSheet viewModel={viewModel} />;
    case 'absent':
      return <AbsentSheet viewModel={viewModel} />;
    case 'entrant':
      return <EntrantSheet viewModel={viewModel} entry={sheet.entry} />;
    case 'start':
      return <StartSheet viewModel={viewModel} />;
    case 'tables':
      return <TablesSheet viewModel={viewModel} />;
    case 'match':
      return (
        <MatchSheet
          key={sheet.match.id}
          viewModel={viewModel}
          match={sheet.match}
        />
      );
    case 'prize':
      return <PrizeSheet viewModel={viewModel} prize={sheet.prize} />;
    case 'finish':
    case 'cancel':
      return <CommandSheet viewModel={viewModel} name={sheet.name} />;
  }
}
