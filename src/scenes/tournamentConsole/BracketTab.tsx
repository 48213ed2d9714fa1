import {useState} from 'react';

import {Banner} from '@/components/Banner';
import {BracketView} from '@/components/BracketView';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {QueryBoundary} from '@/components/QueryBoundary';
import {RoundPicker} from '@/components/RoundPicker';
import {ScrollingTab} from '@/components/ScrollingTab';
import {ListSkeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {TournamentMatchRow} from '@/components/TournamentMatchRow';
import type {Bracket} from '@/data/api';
import {useLiveBracket, useLiveStandings} from '@/data/tournaments/liveQueries';
import {translateMessage} from '@/i18n';
import {getBracketShape} from '@/utils/brackets';

import {MINIMUM_ENTRANT_COUNT} from './nextStep';
import {getPreviewFilter} from './previewFilter';
import type {ConsoleProps} from './useTournamentConsoleViewModel';

function DraftNotice({
  bracket,
  entrantCount,
}: {
  bracket: Bracket;
  entrantCount: number;
}) {
  const {format, slotCount, roundCount} = bracket;
  const size =
    format === 'round_robin'
      ? [
          translateMessage('tournamentConsole.draft.roundCount', {
            count: roundCount,
          }),
        ]
      : [
          translateMessage('tournamentConsole.draft.slotCount', {
            count: slotCount,
          }),
          translateMessage('tournamentConsole.draft.byeCount', {
            count: slotCount - entrantCount,
          }),
        ];
  return (
    <Banner
      icon="eye-off-outline"
      title={[translateMessage('tournamentConsole.draft.title'), ...size].join(
        ' · ',
      )}
      message={translateMessage('tournamentConsole.draft.message')}
    />
  );
}

function EliminationBracket({viewModel}: ConsoleProps) {
  const {tournament, openMatch} = viewModel;
  const query = useLiveBracket(getPreviewFilter(tournament));
  const skeleton = <ListSkeleton rowCount={6} />;
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {bracket =>
        // The cached bracket is empty until the refetch that follows a draw.
        bracket.matches.length === 0 ? (
          skeleton
        ) : (
          <BracketView
            bracket={bracket}
            header={
              bracket.isDraft && (
                <DraftNotice
                  bracket={bracket}
                  entrantCount={tournament.entrantCount}
                />
              )
            }
            onPressMatch={openMatch}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryBoundary>
  );
}

function RoundRobinRounds({viewModel}: ConsoleProps) {
  const {tournament, openMatch} = viewModel;
  const [chosenRound, setRound] = useState<number>();
  const standings = useLiveStandings(tournament.id).currentData;
  const round = chosenRound ?? (standings?.currentRound || 1);
  const query = useLiveBracket(getPreviewFilter(tournament, round));
  const bracket = query.currentData;
  return (
    <PagedList
      query={query}
      items={bracket?.matches}
      getKey={match => match.id}
      renderItem={match => (
        <TournamentMatchRow match={match} onPress={openMatch} />
      )}
      empty={<ListSkeleton />}
      header={
        <>
          {query.data?.isDraft && (
            <DraftNotice
              bracket={query.data}
              entrantCount={tournament.entrantCount}
            />
          )}
          <RoundPicker
            round={round}
            roundCount={getBracketShape(tournament).roundCount}
            onChange={setRound}
          />
        </>
      }
      footer={
        bracket?.idleEntrant && (
          <Text variant="small" tone="mutedText" align="center">
            {translateMessage('tournamentDetail.roundRobin.idle', {
              name: bracket.idleEntrant.displayName,
            })}
          </Text>
        )
      }
    />
  );
}

export function BracketTab({viewModel}: ConsoleProps) {
  const {tournament, query, commands} = viewModel;
  if (!tournament.hasBracket) {
    const canDraw = tournament.entrantCount >= MINIMUM_ENTRANT_COUNT;
    return (
      <ScrollingTab onRefresh={query.refetch}>
        <EmptyState
          illustration="rack"
          title={translateMessage('tournamentConsole.draft.emptyTitle')}
          message={translateMessage(
            canDraw
              ? 'tournamentConsole.draft.emptyMessage'
              : 'tournamentConsole.steps.addEntrants.detail',
          )}
          action={{
            label: translateMessage('tournamentConsole.draft.generate'),
            requiresWriteAccess: true,
            isDisabled: !canDraw,
            isLoading: commands.generate.isSubmitting,
            onPress: () =>
              commands.generate.submit(getPreviewFilter(tournament)),
          }}
        />
      </ScrollingTab>
    );
  }
  return tournament.format === 'round_robin' ? (
    <RoundRobinRounds viewModel={viewModel} />
  ) : (
    <EliminationBracket viewModel={viewModel} />
  );
}
