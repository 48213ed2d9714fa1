import {Button} from '@/components/Button';
import {Row} from '@/components/Row';
import {translateMessage} from '@/i18n';

import type {InviteSectionProps} from './useInviteDetailViewModel';

function RecipientActions({viewModel}: InviteSectionProps) {
  const {isTimePassed} = viewModel.invite;
  return (
    <>
      <Row isWrapping gap="sm">
        <Button
          requiresWriteAccess
          isFlexible
          variant="outline"
          label={translateMessage('invites.decline')}
          onPress={() => viewModel.setConfirmation('decline')}
        />
        <Button
          requiresWriteAccess
          isFlexible
          variant={isTimePassed ? 'primary' : 'outline'}
          label={translateMessage('invites.counter')}
          onPress={viewModel.openCounterForm}
        />
      </Row>
      {!isTimePassed && (
        <Button
          requiresWriteAccess
          variant="gradient"
          icon="check"
          label={translateMessage('invites.accept')}
          isLoading={viewModel.isAccepting}
          onPress={viewModel.acceptInvite}
        />
      )}
    </>
  );
}

export function InviteActions({viewModel}: InviteSectionProps) {
  const {invite, state, opponent} = viewModel;
  const {matchId, counterOffer} = invite;
  if (state === 'sent') {
    return (
      <Button
        requiresWriteAccess
        variant="danger"
        size="large"
        label={translateMessage('invites.cancel')}
        onPress={() => viewModel.setConfirmation('cancel')}
      />
    );
  }
  if (invite.status === 'open') {
    return <RecipientActions viewModel={viewModel} />;
  }
  if (counterOffer) {
    return (
      <Button
        size="large"
        label={translateMessage('invites.viewCounterOffer')}
        onPress={() => viewModel.openInvite(counterOffer.id)}
      />
    );
  }
  if (matchId !== null && state !== 'matchCancelled') {
    return (
      <>
        <Button
          variant="outline"
          label={translateMessage('invites.viewMatch')}
          onPress={() => viewModel.openMatch(matchId)}
        />
        {state === 'accepted' && (
          <Button
            requiresWriteAccess
            variant="gradient"
            icon="plus"
            label={translateMessage('invites.recordResult')}
            onPress={() => viewModel.openRecordMatch(matchId)}
          />
        )}
      </>
    );
  }
  return opponent.isDeleted ? null : (
    <Button
      requiresWriteAccess
      size="large"
      label={translateMessage('invites.inviteAgain')}
      onPress={viewModel.openInviteForm}
    />
  );
}
