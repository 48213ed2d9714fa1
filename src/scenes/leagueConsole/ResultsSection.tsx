import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {LeagueMatchRow} from '@/components/LeagueMatchRow';
import {ListGroup} from '@/components/ListGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {UnresolvedLeagueResult} from '@/data/api';
import {translateMessage} from '@/i18n';

import {buildApprovalNotice} from './approvalNotice';
import type {ConsoleSectionProps} from './useLeagueConsoleViewModel';

interface ResultActionProps extends ConsoleSectionProps {
  result: UnresolvedLeagueResult;
}

function ResultAction({result, league, viewModel}: ResultActionProps) {
  const {match, isApprovable} = result;
  const {organizerId} = league.group;
  if (isApprovable) {
    return (
      <Button
        requiresWriteAccess
        variant="outline"
        size="small"
        icon="check"
        label={translateMessage('leagueConsole.results.approve')}
        onPress={() => viewModel.setSheet({name: 'approve', match})}
      />
    );
  }
  const {reason, nextStep} = buildApprovalNotice(match, organizerId);
  return (
    <>
      <Column gap="xs">
        <Text variant="small">{reason}</Text>
        <Text variant="small" tone="mutedText">
          {nextStep}
        </Text>
      </Column>
      {match.confirmerId === organizerId && match.autoConfirmsAt !== null && (
        <Button
          variant="outline"
          size="small"
          label={translateMessage('leagueConsole.results.answer')}
          onPress={() => viewModel.openConfirmation(match.id)}
        />
      )}
    </>
  );
}

export function ResultsSection(props: ConsoleSectionProps) {
  const {unresolvedResults} = props.selected;
  if (unresolvedResults.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('leagueConsole.results.title')} />
      <ListGroup>
        {unresolvedResults.map(result => (
          <LeagueMatchRow
            key={result.match.id}
            match={result.match}
            action={<ResultAction {...props} result={result} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
