import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {DiscardGuard} from '@/components/DiscardGuard';
import {Screen} from '@/components/Screen';
import {Sheet} from '@/components/Sheet';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';
import {getFirstName} from '@/utils/names';

import {DetailsSection} from './DetailsSection';
import {ScoreSection} from './ScoreSection';
import {
  type RecordMatchViewModel,
  useRecordMatchViewModel,
} from './useRecordMatchViewModel';

function getSaveLabel({isOffline, draft}: RecordMatchViewModel): string {
  if (isOffline) {
    return translateMessage('recordMatch.saveOffline');
  }
  return draft.opponent
    ? translateMessage('recordMatch.sendTo', {
        name: getFirstName(draft.opponent.displayName),
      })
    : translateMessage('recordMatch.send');
}

export function RecordMatchScene(props: SceneProps<'RecordMatch'>) {
  const viewModel = useRecordMatchViewModel(props);
  const {isSubmitting, duplicateRefusal} = viewModel;
  const refusal = viewModel.refusedMatch?.refusal;
  return (
    <Screen
      title={translateMessage(
        refusal ? 'recordMatch.editTitle' : 'recordMatch.title',
      )}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={getSaveLabel(viewModel)}
          isLoading={isSubmitting}
          onPress={viewModel.saveMatch}
        />
      }>
      {refusal && (
        <Banner
          tone="negative"
          title={translateMessage('offlineQueue.needsAttention')}
          message={refusal.message}
        />
      )}
      {viewModel.isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={translateMessage('recordMatch.offlineNotice')}
        />
      )}
      <ScoreSection viewModel={viewModel} />
      <DetailsSection viewModel={viewModel} />
      <Sheet
        isVisible={duplicateRefusal !== undefined}
        title={translateMessage('recordMatch.duplicate.title')}
        message={duplicateRefusal?.message}
        onClose={viewModel.dismissDuplicate}>
        <Button
          size="large"
          label={translateMessage('recordMatch.duplicate.open')}
          onPress={viewModel.openDuplicate}
        />
        <Button
          size="large"
          variant="outline"
          label={translateMessage('recordMatch.duplicate.separate')}
          isLoading={isSubmitting}
          onPress={viewModel.saveSeparateMatch}
        />
      </Sheet>
      <DiscardGuard isActive={viewModel.isDirty && !isSubmitting} />
    </Screen>
  );
}
