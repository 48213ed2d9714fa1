import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {GameBall} from '@/components/GameBall';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {PlayerRow} from '@/components/PlayerRow';
import {PublicLinkSection} from '@/components/PublicLinkSection';
import {useIsStale} from '@/components/QueryBoundary/queryStatus';
import {ScrollingTab} from '@/components/ScrollingTab';
import {SectionHeader} from '@/components/SectionHeader';
import {SyncLabel} from '@/components/SyncLabel';
import {Text} from '@/components/Text';
import {usePublicLink} from '@/data/publicLinks/usePublicLink';
import {translateMessage} from '@/i18n';
import {
  formatRaceLength,
  formatStartTime,
  formatTournamentFormat,
} from '@/i18n/tournaments';

import {PrizeSection} from './PrizeSection';
import {TournamentHeader} from './TournamentHeader';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

function Facts({tournament, viewModel}: TournamentSectionProps) {
  const {gameType, format, scope, city, region, club, organizer} = tournament;
  const playDetails = [
    formatRaceLength(tournament.raceTo),
    tournament.tableCount > 0 &&
      translateMessage('tournamentDetail.info.tableCount', {
        count: tournament.tableCount,
      }),
  ];
  return (
    <ListGroup>
      <ListRow
        leading={<GameBall gameType={gameType} size={22} />}
        title={translateMessage(`gameTypes.${gameType}`)}
        subtitle={playDetails.filter(Boolean).join(' · ')}
      />
      <ListRow
        icon={format === 'round_robin' ? 'sync' : 'tournament'}
        title={formatTournamentFormat(format)}
        subtitle={translateMessage(`tournamentDetail.info.formats.${format}`)}
      />
      {tournament.status !== 'registration' && (
        <ListRow
          icon="calendar"
          title={formatStartTime(tournament)}
          subtitle={translateMessage('tournamentDetail.info.starts')}
        />
      )}
      <ListRow
        icon="map-marker-outline"
        title={club?.name ?? city}
        subtitle={translateMessage(`tournamentDetail.info.${scope}`, {
          area: scope === 'regional' ? (region ?? city) : city,
        })}
        onPress={club ? () => viewModel.openClub(club.id) : undefined}
      />
      <PlayerRow
        player={organizer}
        subtitle={translateMessage('tournamentDetail.info.organizer')}
        onPress={viewModel.getProfileOpener({player: organizer})}
      />
    </ListGroup>
  );
}

export function InfoTab(props: TournamentSectionProps) {
  const {tournament, viewModel} = props;
  const {id, name, status, description} = tournament;
  const {query} = viewModel;
  const isStale = useIsStale(query);
  const publicLink = usePublicLink(
    {eventType: 'tournament', eventId: id},
    name,
  );
  return (
    <ScrollingTab onRefresh={query.refetch}>
      {isStale && <SyncLabel syncedAt={query.fulfilledTimeStamp} />}
      <TournamentHeader {...props} />
      <PublicLinkSection publicLink={publicLink} />
      {status !== 'cancelled' && <PrizeSection prizes={tournament.prizes} />}
      <SectionHeader title={translateMessage('tournamentDetail.info.about')} />
      {description !== '' && (
        <Card>
          <Text>{description}</Text>
        </Card>
      )}
      <Facts {...props} />
      {viewModel.entry.canWithdraw && (
        <Button
          requiresWriteAccess
          variant="danger"
          icon="exit-to-app"
          label={translateMessage('tournamentDetail.withdraw.action')}
          onPress={() => viewModel.entry.setIsWithdrawalVisible(true)}
        />
      )}
    </ScrollingTab>
  );
}
