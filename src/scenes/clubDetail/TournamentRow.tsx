import {GameBall} from '@/components/GameBall';
import {ListRow} from '@/components/ListRow';
import {Tag} from '@/components/Tag';
import type {TournamentListItem} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';

interface TournamentRowProps {
  tournament: TournamentListItem;
  onPress: () => void;
}

export function TournamentRow({tournament, onPress}: TournamentRowProps) {
  const details = [
    translateMessage(`gameTypes.${tournament.gameType}`),
    formatDateTime(tournament.startsAt),
    translateMessage('clubs.detail.players', {count: tournament.entrantCount}),
  ];
  return (
    <ListRow
      leading={<GameBall gameType={tournament.gameType} size={32} />}
      title={tournament.name}
      subtitle={details.join(' · ')}
      trailing={
        tournament.status === 'live' ? (
          <Tag
            tone="link"
            icon="circle-medium"
            label={translateMessage('clubs.detail.live')}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
