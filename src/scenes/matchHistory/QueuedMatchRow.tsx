import {ResultRow} from '@/components/ResultRow';
import type {QueuedMatch} from '@/data/offlineQueue/queuedMatch';
import {formatDay, translateMessage} from '@/i18n';

interface QueuedMatchRowProps {
  queuedMatch: QueuedMatch;
  onPress?: () => void;
}

export function QueuedMatchRow({
  queuedMatch: {report, opponent, refusal},
  onPress,
}: QueuedMatchRowProps) {
  return (
    <ResultRow
      opponent={opponent}
      gameType={report.gameType}
      framesWon={report.framesWon}
      framesLost={report.framesLost}
      dateText={formatDay(report.playedAt)}
      note={
        refusal
          ? {
              text: translateMessage('offlineQueue.needsAttention'),
              tone: 'negative',
            }
          : {text: translateMessage('offlineQueue.waiting'), tone: 'gold'}
      }
      onPress={onPress}
    />
  );
}
