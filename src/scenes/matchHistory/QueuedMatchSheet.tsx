import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmSheet} from '@/components/ConfirmSheet';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {
  getDuplicateMatchId,
  type QueuedMatch,
} from '@/data/offlineQueue/queuedMatch';
import {useOfflineQueue} from '@/data/offlineQueue/useOfflineQueue';
import {useAsyncSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

import {QueuedMatchRow} from './QueuedMatchRow';

interface QueuedMatchSheetProps {
  queuedMatch: QueuedMatch;
  onClose: () => void;
}

/** A waiting match is not editable: the server may already have stored it under its id. */
export function QueuedMatchSheet({
  queuedMatch,
  onClose,
}: QueuedMatchSheetProps) {
  const navigation = useNavigation();
  const {retryMatch, discardMatch} = useOfflineQueue();
  const retry = useAsyncSubmit(retryMatch, {onSuccess: onClose});
  const discard = useAsyncSubmit(discardMatch, {onSuccess: onClose});
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);
  const {report, refusal} = queuedMatch;
  const duplicateMatchId = getDuplicateMatchId(refusal);

  function editMatch(): void {
    onClose();
    navigation.navigate('RecordMatch', {queuedMatchId: report.id});
  }

  function openMatch(matchId: string): void {
    onClose();
    navigation.navigate('MatchDetail', {matchId});
  }

  if (isDiscardAsked) {
    return (
      <ConfirmSheet
        isVisible
        isDestructive
        title={translateMessage('offlineQueue.discardTitle')}
        message={translateMessage('offlineQueue.discardMessage')}
        confirmLabel={translateMessage('offlineQueue.discard')}
        isLoading={discard.isSubmitting}
        onConfirm={() => discard.submit(report.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={translateMessage(
        refusal ? 'offlineQueue.needsAttention' : 'offlineQueue.waiting',
      )}
      message={
        refusal?.message ?? translateMessage('offlineQueue.waitingMessage')
      }
      onClose={onClose}>
      <ListGroup>
        <QueuedMatchRow queuedMatch={queuedMatch} />
      </ListGroup>
      <ListGroup>
        {duplicateMatchId !== undefined && (
          <ListRow
            icon="content-duplicate"
            title={translateMessage('recordMatch.duplicate.open')}
            onPress={() => openMatch(duplicateMatchId)}
          />
        )}
        {refusal && (
          <ListRow
            requiresWriteAccess
            icon="pencil-outline"
            title={translateMessage('offlineQueue.edit')}
            onPress={editMatch}
          />
        )}
        <ListRow
          requiresWriteAccess
          icon="refresh"
          title={translateMessage('offlineQueue.retry')}
          trailing={null}
          onPress={() => retry.submit(report.id)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="negative"
          title={translateMessage('offlineQueue.discard')}
          trailing={null}
          onPress={() => setIsDiscardAsked(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
