import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Divider} from '@/components/Divider';
import {EventSummary} from '@/components/EventSummary';
import {ProgressBar} from '@/components/ProgressBar';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Tournament, TournamentEntry} from '@/data/api';
import {formatDate, translateMessage} from '@/i18n';
import {formatStartTime, formatTournamentRules} from '@/i18n/tournaments';

import type {TournamentSectionProps} from './useTournamentDetailViewModel';

function formatTitle(tournament: Tournament): string {
  const {status, myEntry, finishedAt, startsAt} = tournament;
  switch (status) {
    case 'registration':
      return formatStartTime(tournament);
    case 'live':
      if (myEntry === null) {
        return translateMessage('tournamentDetail.summary.live');
      }
      return translateMessage(
        myEntry.isWithdrawn
          ? 'tournamentDetail.summary.withdrawn'
          : 'tournamentDetail.summary.out',
      );
    case 'finished':
      return translateMessage('tournamentDetail.summary.finished', {
        date: formatDate(finishedAt ?? startsAt),
      });
    case 'cancelled':
      return translateMessage('tournamentDetail.summary.cancelled');
  }
}

function Capacity({tournament}: {tournament: Tournament}) {
  const {entrantCount, maxEntrants, myEntry} = tournament;
  const label = translateMessage('tournaments.capacity', {
    count: entrantCount,
    maximum: maxEntrants,
  });
  return (
    <Column gap="sm">
      <ProgressBar value={entrantCount} maximum={maxEntrants} label={label} />
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="small" tone="mutedText">
          {label}
        </Text>
        {myEntry ? (
          <Tag
            icon="check"
            tone="positive"
            label={translateMessage(
              myEntry.isCheckedIn
                ? 'tournamentDetail.checkIn.done'
                : 'tournaments.entered',
            )}
          />
        ) : (
          <Text variant="smallStrong" tone="gold">
            {entrantCount < maxEntrants
              ? translateMessage('tournamentDetail.summary.placesLeft', {
                  count: maxEntrants - entrantCount,
                })
              : translateMessage('tournaments.full')}
          </Text>
        )}
      </Row>
    </Column>
  );
}

function CheckIn({
  entry: {id, isCheckedIn},
  viewModel,
}: Pick<TournamentSectionProps, 'viewModel'> & {entry: TournamentEntry}) {
  return (
    <>
      <Divider />
      {!isCheckedIn && (
        <Column>
          <Text variant="bodyStrong">
            {translateMessage('tournamentDetail.checkIn.title')}
          </Text>
          <Text variant="small" tone="mutedText">
            {translateMessage('tournamentDetail.checkIn.message')}
          </Text>
        </Column>
      )}
      <Button
        requiresWriteAccess
        variant={isCheckedIn ? 'outline' : 'primary'}
        icon={isCheckedIn ? undefined : 'map-marker-check-outline'}
        label={translateMessage(
          isCheckedIn
            ? 'tournamentDetail.checkIn.undo'
            : 'tournamentDetail.checkIn.action',
        )}
        isLoading={viewModel.entry.isCheckingIn}
        onPress={() => viewModel.entry.setCheckedIn(id, !isCheckedIn)}
      />
    </>
  );
}

/** The stage of the tournament and the viewer's part in it. */
export function SummaryCard({tournament, viewModel}: TournamentSectionProps) {
  const {status, myEntry, isCheckInOpen} = tournament;
  const isUpcoming = status === 'registration';
  return (
    <Card isGlowing={status !== 'cancelled'}>
      <EventSummary
        gameType={tournament.gameType}
        title={formatTitle(tournament)}
        subtitle={formatTournamentRules(tournament)}
        ownPosition={myEntry?.finalPlace ?? undefined}
      />
      {isUpcoming && <Capacity tournament={tournament} />}
      {isUpcoming && isCheckInOpen && myEntry && (
        <CheckIn entry={myEntry} viewModel={viewModel} />
      )}
      {status === 'cancelled' && (
        <Banner
          tone="negative"
          icon="cancel"
          message={translateMessage(
            'tournamentDetail.summary.cancelledMessage',
          )}
        />
      )}
    </Card>
  );
}
