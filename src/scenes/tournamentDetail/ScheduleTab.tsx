import {Column} from '@/components/Column';
import {EmptyState} from '@/components/EmptyState';
import {ListGroup} from '@/components/ListGroup';
import {PagedList} from '@/components/PagedList';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {TournamentMatchRow} from '@/components/TournamentMatchRow';
import type {TournamentMatch, TournamentSchedule} from '@/data/api';
import {useLiveSchedule} from '@/data/tournaments/liveQueries';
import {translateMessage} from '@/i18n';
import {formatRoundName} from '@/i18n/brackets';
import {getBracketShape} from '@/utils/brackets';

import {combineRefresh} from './combineRefresh';
import {MatchSheet} from './MatchSheet';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

const GROUPS = ['playing', 'reported', 'next', 'waiting'] as const;

interface ScheduleItem {
  match: TournamentMatch;
  /** Set on the first match of each group. */
  title?: string;
}

function listItems(schedule: TournamentSchedule): ScheduleItem[] {
  return GROUPS.flatMap(group =>
    schedule[group].map((match, index) => ({
      match,
      title:
        index === 0
          ? translateMessage(`tournamentDetail.schedule.${group}`)
          : undefined,
    })),
  );
}

export function ScheduleTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const query = useLiveSchedule(tournament.id);
  const schedule = query.currentData;
  const items = schedule && listItems(schedule);
  const unlistedCount = schedule
    ? schedule.waitingCount - schedule.waiting.length
    : 0;

  function renderItem({match, title}: ScheduleItem) {
    return (
      <Column gap="md">
        {title !== undefined && <SectionHeader title={title} />}
        <ListGroup>
          <TournamentMatchRow
            match={match}
            roundName={formatRoundName(match, getBracketShape(tournament))}
            ownEntryId={viewModel.ownEntryId}
            onPress={viewModel.selectMatch}
          />
        </ListGroup>
      </Column>
    );
  }

  return (
    <>
      <PagedList
        appearance="cards"
        query={combineRefresh(query, viewModel.query)}
        items={items}
        getKey={({match}) => match.id}
        renderItem={renderItem}
        header={<TournamentHeader {...props} />}
        empty={
          <EmptyState
            illustration="table"
            title={translateMessage('tournamentDetail.schedule.emptyTitle')}
            message={translateMessage('tournamentDetail.schedule.emptyMessage')}
          />
        }
        footer={
          unlistedCount > 0 && (
            <Text variant="small" tone="mutedText" align="center">
              {translateMessage('tournamentDetail.schedule.more', {
                count: unlistedCount,
              })}
            </Text>
          )
        }
      />
      <MatchSheet {...props} matches={items?.map(({match}) => match)} />
    </>
  );
}
