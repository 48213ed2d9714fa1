import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {QueryBoundary} from '@/components/QueryBoundary';
import {ListSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {useListDependentMatchesQuery, type TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';

import {describeDecision, findWinner, type Decision} from './decision';
import {MatchList} from './MatchList';
import type {DecisionState} from './useDecision';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

interface CorrectionPreviewProps extends ConsoleProps {
  match: TournamentMatch;
  decision: Decision;
  state: DecisionState;
}

/** Lists the matches that `decision` resets, and saves it with exactly those. */
export function CorrectionPreview({
  viewModel,
  match,
  decision,
  state,
}: CorrectionPreviewProps) {
  const query = useListDependentMatchesQuery({
    tournamentMatchId: match.id,
    winnerEntryId: findWinner(match, decision)?.id,
  });

  async function confirmCorrection(dependents: TournamentMatch[]) {
    const resetMatchIds = dependents.map(({id}) => id);
    if (!(await state.confirmCorrection({decision, resetMatchIds}))) {
      // The refusal may be for a dependent match that started after the preview.
      query.refetch();
    }
  }

  return (
    <>
      <Text variant="heading">{describeDecision(match, decision)}</Text>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({items}) => (
          <>
            {items.length === 0 ? (
              <Banner
                tone="positive"
                message={translateMessage(
                  'tournamentConsole.correction.noResets',
                )}
              />
            ) : (
              <>
                <Banner
                  tone="warning"
                  title={translateMessage(
                    'tournamentConsole.correction.resets',
                    {count: items.length},
                  )}
                  message={translateMessage(
                    'tournamentConsole.correction.resetsHint',
                  )}
                />
                <MatchList viewModel={viewModel} matches={items} />
              </>
            )}
            <Button
              size="large"
              label={translateMessage('tournamentConsole.correction.confirm')}
              isLoading={state.isSaving}
              onPress={() => confirmCorrection(items)}
            />
          </>
        )}
      </QueryBoundary>
      <Button
        size="large"
        variant="outline"
        label={translateMessage('common.back')}
        onPress={state.cancelCorrection}
      />
    </>
  );
}
