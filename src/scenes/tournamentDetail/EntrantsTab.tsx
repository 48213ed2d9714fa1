import {EmptyState} from '@/components/EmptyState';
import {EntrantAvatar} from '@/components/EntrantAvatar';
import {ListRow} from '@/components/ListRow';
import {PagedList} from '@/components/PagedList';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {useListTournamentEntriesQuery, type TournamentEntry} from '@/data/api';
import {translateMessage} from '@/i18n';

import {combineRefresh} from './combineRefresh';
import {describeEntrant} from './describeEntrant';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

export function EntrantsTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const query = useListTournamentEntriesQuery({tournamentId: tournament.id});
  const isCheckInShown =
    tournament.status === 'registration' && tournament.isCheckInOpen;

  function renderEntry(entry: TournamentEntry) {
    return (
      <ListRow
        leading={<EntrantAvatar entrant={entry} />}
        title={entry.displayName}
        subtitle={describeEntrant(entry)}
        tone={entry.isWithdrawn ? 'mutedText' : undefined}
        isHighlighted={entry.id === viewModel.ownEntryId}
        trailing={
          <Row gap="sm">
            {isCheckInShown && entry.isCheckedIn && (
              <Tag
                icon="check"
                tone="positive"
                label={translateMessage('tournamentDetail.checkIn.done')}
              />
            )}
            {entry.rating !== null && (
              <Text variant="bodyStrong">{entry.rating}</Text>
            )}
          </Row>
        }
        onPress={viewModel.getProfileOpener(entry)}
      />
    );
  }

  return (
    <PagedList
      query={combineRefresh(query, viewModel.query)}
      items={query.currentData?.items}
      getKey={entry => entry.id}
      renderItem={renderEntry}
      header={
        <>
          <TournamentHeader {...props} />
          {isCheckInShown && (
            <Text variant="small" tone="mutedText">
              {translateMessage('tournamentDetail.entrants.checkedInCount', {
                count: tournament.checkedInCount,
                total: tournament.entrantCount,
              })}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          isCompact
          illustration="players"
          title={translateMessage('tournamentDetail.entrants.emptyTitle')}
          {...(tournament.status === 'registration' && {
            message: translateMessage('tournamentDetail.entrants.emptyMessage'),
            action: {
              label: translateMessage('tournamentDetail.share'),
              onPress: viewModel.shareTournament,
            },
          })}
        />
      }
    />
  );
}
