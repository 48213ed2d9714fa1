import {Button} from '@/components/Button';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {ListGroup} from '@/components/ListGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';

import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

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
              isApprovable && (
                <Button
                  requiresWriteAccess
                  variant="outline"
                  size="small"
                  icon="check"
                  label={translateMessage('leagueConsole.results.approve')}
                  onPress={() => viewModel.setSheet({name: 'approve', match})}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
