import {Button} from '@/components/Button';
import {DecisionRow} from '@/components/DecisionRow';
import {ListGroup} from '@/components/ListGroup';
import {PenaltyRow} from '@/components/PenaltyRow';
import {PlayerRecordCard} from '@/components/PlayerRecordCard';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';

import type {RecordSectionProps} from './useModerationRecordViewModel';

export function RecordHeader({record, viewModel}: RecordSectionProps) {
  const {selection, openMatch} = viewModel;
  const selectAction = {
    label: translateMessage('moderation.record.select'),
    requiresWriteAccess: true,
    onPress: selection.start,
  };
  return (
    <>
      <PlayerRecordCard
        isGlowing
        record={record}
        onPress={record.player.isDeleted ? undefined : viewModel.openProfile}
      />
      {record.history.length > 0 && (
        <>
          <SectionHeader
            title={translateMessage('moderation.record.history')}
          />
          <ListGroup>
            {record.history.map(({player: _player, ...decision}) => {
              const {id, matchId} = decision;
              return (
                <DecisionRow
                  key={id}
                  decision={decision}
                  onPress={
                    matchId === null ? undefined : () => openMatch(matchId)
                  }
                />
              );
            })}
          </ListGroup>
        </>
      )}
      {record.penalties.length > 0 && (
        <>
          <SectionHeader
            title={translateMessage('moderation.record.penalties')}
          />
          <ListGroup>
            {record.penalties.map(penalty => (
              <PenaltyRow
                key={penalty.id}
                penalty={penalty}
                onPressMatch={openMatch}
                action={
                  !viewModel.isOwn && (
                    <Button
                      requiresWriteAccess
                      variant="outline"
                      size="small"
                      label={translateMessage('moderation.record.reverse')}
                      onPress={() =>
                        viewModel.setSheet({type: 'penalty', penalty})
                      }
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader
        title={translateMessage('moderation.record.matches')}
        action={
          selection.isAvailable && !selection.isActive
            ? selectAction
            : undefined
        }
      />
    </>
  );
}
