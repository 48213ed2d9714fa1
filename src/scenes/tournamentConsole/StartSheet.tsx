import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {QueryBoundary} from '@/components/QueryBoundary';
import {Sheet} from '@/components/Sheet';
import {Skeleton} from '@/components/Skeleton';
import {useLiveBracket} from '@/data/tournaments/liveQueries';
import {translateMessage} from '@/i18n';
import {sizes} from '@/theme';

import {getPreviewFilter} from './previewFilter';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

/** Starts the draft by its version, so that a late change of entries cannot start an unseen draw. */
export function StartSheet({viewModel}: ConsoleProps) {
  const {tournament, commands} = viewModel;
  const query = useLiveBracket(getPreviewFilter(tournament));
  const absentCount = tournament.entrantCount - tournament.checkedInCount;
  return (
    <Sheet
      isVisible
      title={translateMessage('tournamentConsole.start.title')}
      message={translateMessage('tournamentConsole.start.message')}
      onClose={viewModel.closeSheet}>
      {tournament.isCheckInOpen && absentCount > 0 && (
        <Banner
          tone="warning"
          message={translateMessage('tournamentConsole.start.absent', {
            count: absentCount,
          })}
        />
      )}
      {!tournament.hasBracket && (
        <Banner
          tone="negative"
          message={translateMessage('tournamentConsole.start.discarded')}
        />
      )}
      <QueryBoundary
        query={query}
        skeleton={<Skeleton height={sizes.header} />}>
        {({version, matches}) => (
          <Button
            variant="gradient"
            icon="play"
            label={translateMessage('tournamentConsole.start.action')}
            isDisabled={matches.length === 0}
            isLoading={commands.start.isSubmitting}
            onPress={() =>
              commands.start.submit({
                tournamentId: tournament.id,
                startRequest: {bracketVersion: version},
              })
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
