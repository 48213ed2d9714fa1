import type {ButtonProps} from '@/components/Button';
import type {IconName} from '@/components/Icon';
import {formatDateTime, translateMessage} from '@/i18n';
import {formatTournamentRules} from '@/i18n/tournaments';

import {formatPairing, formatReport, formatSeeding} from './descriptions';
import {getPreviewFilter} from './previewFilter';
import type {NextStep} from './nextStep';
import type {ConsoleViewModel} from './useTournamentConsoleViewModel';

interface StepDescription {
  icon: IconName;
  detail: string;
  /** The placeholders of the step's title. */
  titleValues?: Record<string, string | number>;
  action: Omit<ButtonProps, 'label'>;
}

export function describeStep(
  step: NextStep,
  {tournament, commands, setSheet, selectTab, openMatch}: ConsoleViewModel,
  shareTournament: () => void,
): StepDescription {
  const {id: tournamentId, entrantCount, checkedInCount} = tournament;
  const startTime = translateMessage('tournamentConsole.steps.startsAt', {
    time: formatDateTime(tournament.startsAt),
  });
  switch (step.name) {
    case 'invite':
      return {
        icon: 'account-multiple-plus-outline',
        detail: startTime,
        action: {requiresWriteAccess: false, onPress: shareTournament},
      };
    case 'full':
      return {
        icon: 'account-multiple-check-outline',
        detail: startTime,
        action: {requiresWriteAccess: false, onPress: () => selectTab('seeds')},
      };
    case 'addEntrants':
      return {
        icon: 'account-multiple-plus-outline',
        detail: translateMessage('tournamentConsole.steps.addEntrants.detail'),
        action: {onPress: () => setSheet({name: 'guest'})},
      };
    case 'openCheckIn':
      return {
        icon: 'clipboard-check-outline',
        detail: startTime,
        action: {
          isLoading: commands.setCheckInOpen.isSubmitting,
          onPress: () =>
            commands.setCheckInOpen.submit({
              tournamentId,
              checkInWindowRequest: {isOpen: true},
            }),
        },
      };
    case 'removeAbsent':
      return {
        icon: 'clipboard-check-outline',
        titleValues: {checkedInCount, entrantCount},
        detail: translateMessage(
          'tournamentConsole.steps.removeAbsent.detail',
          {
            count: entrantCount - checkedInCount,
          },
        ),
        action: {
          isDisabled: checkedInCount === 0,
          onPress: () => setSheet({name: 'absent'}),
        },
      };
    case 'generate':
      return {
        icon: 'tournament',
        detail: formatSeeding(tournament),
        action: {
          isLoading: commands.generate.isSubmitting,
          onPress: () => commands.generate.submit(getPreviewFilter(tournament)),
        },
      };
    case 'start':
      return {
        icon: 'play-circle-outline',
        detail: formatTournamentRules(tournament),
        action: {onPress: () => setSheet({name: 'start'})},
      };
    case 'approve':
      return {
        icon: 'check-decagram-outline',
        detail: formatReport(step.match),
        action: {
          isLoading: commands.approve.isSubmitting,
          onPress: () =>
            commands.approve.submit({tournamentMatchId: step.match.id}),
        },
      };
    case 'resolve':
      return {
        icon: 'scale-balance',
        detail: formatReport(step.match),
        action: {onPress: () => openMatch(step.match)},
      };
    case 'call':
      return {
        icon: 'table-furniture',
        titleValues: {count: step.tableNumbers.length},
        detail:
          step.tableNumbers.length === 1
            ? formatPairing(step.match)
            : translateMessage('tournamentConsole.steps.call.detail', {
                tables: step.tableNumbers.join(', '),
              }),
        action: {
          isLoading: commands.callProposed.isSubmitting,
          onPress: () => commands.callProposed.submit({tournamentId}),
        },
      };
    case 'enterResult':
      return {
        icon: 'scoreboard-outline',
        titleValues: {number: step.match.number},
        detail: formatPairing(step.match),
        action: {onPress: () => openMatch(step.match)},
      };
    case 'wait':
      return {
        icon: 'clock-outline',
        titleValues: {count: tournament.openMatchCount},
        detail: formatTournamentRules(tournament),
        action: {
          requiresWriteAccess: false,
          onPress: () => selectTab('bracket'),
        },
      };
    case 'finish':
      return {
        icon: 'flag-checkered',
        detail: translateMessage('tournamentConsole.steps.finish.detail'),
        action: {onPress: () => setSheet({name: 'finish'})},
      };
    case 'prizes': {
      const champion = tournament.podium.find(
        ({finalPlace}) => finalPlace === 1,
      );
      return {
        icon: 'trophy',
        detail: champion
          ? translateMessage('tournamentConsole.steps.prizes.detail', {
              name: champion.displayName,
            })
          : translateMessage('tournamentConsole.steps.prizes.noChampion'),
        action: {requiresWriteAccess: false, onPress: () => selectTab('setup')},
      };
    }
  }
}
