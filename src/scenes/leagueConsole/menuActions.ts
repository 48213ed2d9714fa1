import type {SheetAction} from '@/components/ActionSheet';
import type {PlayerSummary} from '@/data/api';
import {translateMessage} from '@/i18n';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

export function listLeagueActions({
  selected,
  viewModel,
}: ConsoleSectionProps): SheetAction[] {
  return [
    {
      label: translateMessage('leagueConsole.viewTable'),
      icon: 'format-list-numbered',
      onPress: () => viewModel.openTable(selected.season),
    },
    {
      label: translateMessage('leagueConsole.form.editTitle'),
      icon: 'pencil-outline',
      requiresWriteAccess: true,
      onPress: viewModel.openLeagueForm,
    },
    {
      label: translateMessage('leagueConsole.cancel.action'),
      icon: 'flag-checkered',
      isDestructive: true,
      requiresWriteAccess: true,
      onPress: () => viewModel.setSheet({name: 'cancel'}),
    },
  ];
}

export function listEntrantActions(
  {league, selected, viewModel}: ConsoleSectionProps,
  player: PlayerSummary,
): SheetAction[] {
  const currentDivision = selected.season.division;
  const otherDivisions = Array.from(
    {length: league.group.divisionCount},
    (_, index) => index + 1,
  ).filter(division => division !== currentDivision);
  return [
    ...otherDivisions.map((division): SheetAction => ({
      label: translateMessage('leagueConsole.players.move', {division}),
      icon: division < currentDivision ? 'arrow-up' : 'arrow-down',
      requiresWriteAccess: true,
      onPress: () => viewModel.setSheet({name: 'move', player, division}),
    })),
    {
      label: translateMessage('leagueConsole.players.remove'),
      icon: 'account-remove-outline',
      isDestructive: true,
      requiresWriteAccess: true,
      onPress: () => viewModel.setSheet({name: 'remove', player}),
    },
  ];
}
