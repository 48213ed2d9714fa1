import {useState} from 'react';

import {Button} from '@/components/Button';
import {Row} from '@/components/Row';
import {Sheet} from '@/components/Sheet';
import type {TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';
import {formatMatchStatus} from '@/i18n/brackets';
import {isMatchInProgress, isMatchOpen} from '@/utils/brackets';

import {CorrectionPreview} from './CorrectionPreview';
import {isMatchDecided, listEntrants} from './decision';
import {MatchList} from './MatchList';
import {ResultForm} from './ResultForm';
import {RunningScoreForm} from './RunningScoreForm';
import {TableForm} from './TableForm';
import {TimeForm} from './TimeForm';
import {useDecision} from './useDecision';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface MatchSheetProps extends ConsoleProps {
  match: TournamentMatch;
}

type Page = 'result' | 'runningScore' | 'table' | 'time' | 'summary';

interface SecondaryActionsProps extends MatchSheetProps {
  onSelectPage: (page: Page) => void;
  onReopen: () => void;
}

const SECONDARY_BUTTON = {
  isFlexible: true,
  requiresWriteAccess: true,
  variant: 'outline',
} as const;

function getInitialPage({viewModel, match}: MatchSheetProps): Page {
  if (
    viewModel.tournament.status === 'live' &&
    listEntrants(match).length === 2
  ) {
    return 'result';
  }
  return isMatchOpen(match) ? 'time' : 'summary';
}

function SecondaryActions({
  viewModel,
  match,
  onSelectPage,
  onReopen,
}: SecondaryActionsProps) {
  if (match.status !== 'ready' && !isMatchInProgress(match)) {
    return (
      <Button
        requiresWriteAccess
        variant="outline"
        icon="restore"
        label={translateMessage(
          isMatchDecided(match)
            ? 'tournamentConsole.correction.reopen'
            : 'tournamentConsole.correction.discardReport',
        )}
        onPress={onReopen}
      />
    );
  }
  return (
    <>
      <Row gap="sm" align="stretch">
        {viewModel.tournament.tableCount > 0 && (
          <Button
            {...SECONDARY_BUTTON}
            icon="table-furniture"
            label={translateMessage('tournamentConsole.tables.action')}
            onPress={() => onSelectPage('table')}
          />
        )}
        <Button
          {...SECONDARY_BUTTON}
          icon="clock-outline"
          label={translateMessage('tournamentConsole.time.action')}
          onPress={() => onSelectPage('time')}
        />
      </Row>
      <Button
        requiresWriteAccess
        variant="link"
        icon="scoreboard-outline"
        label={translateMessage('tournamentConsole.runningScore.action')}
        onPress={() => onSelectPage('runningScore')}
      />
    </>
  );
}

/** Everything that the organizer can do with one match, as pages of one sheet. */
export function MatchSheet(props: MatchSheetProps) {
  const {viewModel, match} = props;
  const initialPage = getInitialPage(props);
  const [page, setPage] = useState(initialPage);
  const decisionState = useDecision(match, viewModel.closeSheet);
  const {correction, submitDecision} = decisionState;
  const {number} = match;

  function renderPage() {
    if (correction) {
      return (
        <CorrectionPreview
          {...props}
          decision={correction}
          state={decisionState}
        />
      );
    }
    if (page === 'result') {
      return (
        <>
          <ResultForm
            match={match}
            raceTo={viewModel.tournament.raceTo}
            isSaving={decisionState.isSaving}
            onSubmit={submitDecision}
          />
          <SecondaryActions
            {...props}
            onSelectPage={setPage}
            onReopen={() => submitDecision({type: 'reopen'})}
          />
        </>
      );
    }
    return (
      <>
        <MatchList viewModel={viewModel} matches={[match]} />
        {page === 'runningScore' && <RunningScoreForm {...props} />}
        {page === 'table' && <TableForm {...props} />}
        {page === 'time' && <TimeForm {...props} />}
        {page !== initialPage && (
          <Button
            variant="outline"
            label={translateMessage('common.back')}
            onPress={() => setPage(initialPage)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      isVisible
      title={translateMessage(
        correction ? 'tournamentConsole.correction.title' : 'brackets.match',
        {number},
      )}
      message={
        page === 'result' && !correction
          ? `${viewModel.formatMatchRound(match)} · ${formatMatchStatus(match)}`
          : undefined
      }
      onClose={viewModel.closeSheet}>
      {renderPage()}
    </Sheet>
  );
}
