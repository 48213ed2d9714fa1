import {Button} from '@/components/Button';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {ListGroup} from '@/components/ListGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {Match} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

/** Says who decides a `match` that the organizer cannot approve. */
function formatDecider(match: Match): string {
  if (match.autoConfirmsAt === null) {
    return translateMessage('leagueConsole.results.needsModerator');
  }
  const {playerA, playerB, confirmerId} = match;
  return translateMessage('leagueConsole.results.needsConfirmer', {
    name: (playerA.id === confirmerId ? playerA : playerB).displayName,
    time: formatRelativeTime(match.autoConfirmsAt),
  });
}

export function ResultsSection({selected, viewModel}: ConsoleSectionProps) {
  if (selected.unresolvedResults.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('leagueConsole.results.title')} />
      <ListGroup>
        {selected.unresolvedResults.map(({match, isApprovable}) => (
          <LeagueMatchRow
            key={match.id}
            match={match}
            action={
              isApprovable ? (
                <Button
                  requiresWriteAccess
                  variant="outline"
                  size="small"
                  icon="check"
                  label={translateMessage('leagueConsole.results.approve')}
                  onPress={() => viewModel.setSheet({name: 'approve', match})}
                />
              ) : (
                <Text variant="small" tone="mutedText">
                  {formatDecider(match)}
                </Text>
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
