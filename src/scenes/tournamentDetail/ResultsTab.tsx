import {EntrantAvatar} from '@/components/EntrantAvatar';
import {ListRow} from '@/components/ListRow';
import {PagedList} from '@/components/PagedList';
import {PlaceBadge} from '@/components/PlaceBadge';
import {SectionHeader} from '@/components/SectionHeader';
import {useListTournamentEntriesQuery, type TournamentEntry} from '@/data/api';
import {translateMessage} from '@/i18n';

import {combineRefresh} from './combineRefresh';
import {describeEntrant} from './describeEntrant';
import {Podium} from './Podium';
import {PrizeSection} from './PrizeSection';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

/** Entries without a place, such as a champion whose final was voided, come last. */
function sortByFinalPlace(entries: TournamentEntry[]): TournamentEntry[] {
  const getRank = (entry: TournamentEntry) =>
    entry.finalPlace ?? entries.length + 1;
  return [...entries].sort((first, second) => getRank(first) - getRank(second));
}

export function ResultsTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const query = useListTournamentEntriesQuery({tournamentId: tournament.id});
  const entries = query.currentData?.items;

  function renderEntry(entry: TournamentEntry) {
    return (
      <ListRow
        leading={
          <>
            {entry.finalPlace !== null && (
              <PlaceBadge finalPlace={entry.finalPlace} />
            )}
            <EntrantAvatar entrant={entry} />
          </>
        }
        title={entry.displayName}
        subtitle={describeEntrant(entry)}
        isHighlighted={entry.id === viewModel.ownEntryId}
        onPress={viewModel.getProfileOpener(entry)}
      />
    );
  }

  return (
    <PagedList
      query={combineRefresh(query, viewModel.query)}
      items={entries && sortByFinalPlace(entries)}
      getKey={entry => entry.id}
      renderItem={renderEntry}
      header={
        <>
          <TournamentHeader {...props} />
          <Podium {...props} />
          <PrizeSection prizes={tournament.prizes} />
          <SectionHeader
            title={translateMessage('tournamentDetail.results.places')}
          />
        </>
      }
      empty={null}
    />
  );
}
