import type {Penalty} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';

import {ListRow, type ListRowProps} from '../ListRow';
import {RatingDelta} from '../RatingDelta';

interface PenaltyRowProps extends Pick<ListRowProps, 'action'> {
  penalty: Penalty;
  onPressMatch: (matchId: string) => void;
}

export function PenaltyRow({penalty, action, onPressMatch}: PenaltyRowProps) {
  const matchId = penalty.disputedMatchId;
  return (
    <ListRow
      leading={<RatingDelta variant="heading" value={penalty.points} />}
      title={translateMessage(`reputation.entries.${penalty.reason}`)}
      subtitle={formatDateTime(penalty.createdAt)}
      action={action}
      onPress={matchId === null ? undefined : () => onPressMatch(matchId)}
    />
  );
}
