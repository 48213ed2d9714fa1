import {useState, type ReactNode} from 'react';

import {ChipRow} from '@/components/ChipRow';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {RoundPicker} from '@/components/RoundPicker';
import {StandingsRow} from '@/components/StandingsRow';
import {Text} from '@/components/Text';
import {TournamentMatchRow} from '@/components/TournamentMatchRow';
import type {GetBracketApiArg} from '@/data/api';
import {useLiveBracket, useLiveStandings} from '@/data/tournaments/liveQueries';
import {translateMessage} from '@/i18n';
import {formatRoundName} from '@/i18n/brackets';
import {getBracketShape} from '@/utils/brackets';

import {combineRefresh} from './combineRefresh';
import {MatchSheet} from './MatchSheet';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

const VIEWS = ['standings', 'rounds', 'own'] as const;

interface MatchListProps extends TournamentSectionProps {
  filter: Pick<GetBracketApiArg, 'round' | 'entryId'>;
  header: ReactNode;
}

function NoMatches() {
  return (
    <EmptyState
      isCompact
      illustration="rack"
      title={translateMessage('tournamentDetail.roundRobin.empty')}
    />
  );
}

function MatchList({filter, header, ...section}: MatchListProps) {
  const {tournament, viewModel} = section;
  const query = useLiveBracket({tournamentId: tournament.id, ...filter});
  const {matches, idleEntrant} = query.currentData ?? {};
  const shape = getBracketShape(tournament);
  return (
    <>
      <PagedList
        query={combineRefresh(query, viewModel.query)}
        items={matches}
        getKey={match => match.id}
        renderItem={match => (
          <TournamentMatchRow
            match={match}
            roundName={filter.entryId && formatRoundName(match, shape)}
            ownEntryId={filter.entryId ? undefined : viewModel.ownEntryId}
            onPress={viewModel.selectMatch}
          />
        )}
        header={header}
        empty={<NoMatches />}
        footer={
          idleEntrant && (
            <Text variant="small" tone="mutedText" align="center">
              {translateMessage('tournamentDetail.roundRobin.idle', {
                name: idleEntrant.displayName,
              })}
            </Text>
          )
        }
      />
      <MatchSheet {...section} matches={matches} />
    </>
  );
}

/** Loads the table and one round or one entrant's matches, never the whole draw. */
export function RoundRobinTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const {ownEntryId} = viewModel;
  const query = useLiveStandings(tournament.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('standings');
  const [chosenRound, setRound] = useState<number>();
  const round = chosenRound ?? (query.currentData?.currentRound || 1);

  const header = (
    <>
      <TournamentHeader {...props} />
      <ChipRow
        label={translateMessage('tournamentDetail.roundRobin.label')}
        options={VIEWS.filter(value => value !== 'own' || ownEntryId).map(
          value => ({
            value,
            label: translateMessage(`tournamentDetail.roundRobin.${value}`),
          }),
        )}
        value={view}
        onChange={setView}
      />
      {view === 'rounds' && (
        <RoundPicker
          round={round}
          roundCount={getBracketShape(tournament).roundCount}
          onChange={setRound}
        />
      )}
    </>
  );

  if (view !== 'standings') {
    const filter = view === 'own' ? {entryId: ownEntryId} : {round};
    return <MatchList {...props} filter={filter} header={header} />;
  }
  return (
    <PagedList
      query={combineRefresh(query, viewModel.query)}
      items={query.currentData?.items}
      getKey={row => row.entrant.id}
      renderItem={row => (
        <StandingsRow
          row={row}
          isOwn={row.entrant.id === ownEntryId}
          onPress={viewModel.getProfileOpener(row.entrant)}
        />
      )}
      header={header}
      empty={<NoMatches />}
      footer={
        <Text variant="small" tone="mutedText">
          {translateMessage('tournamentDetail.roundRobin.order')}
        </Text>
      }
    />
  );
}
