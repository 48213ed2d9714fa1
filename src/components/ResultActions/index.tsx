import {useState} from 'react';

import type {ResultResponse} from '@/data/matches/useResultResponse';
import {translateMessage} from '@/i18n';

import {Button, type ButtonProps} from '../Button';
import {ReasonSheet} from '../ReasonSheet';
import {Row} from '../Row';

interface ResultActionsProps {
  matchId: string;
  response: ResultResponse;
  size?: ButtonProps['size'];
}

/** The Dispute and Confirm buttons of a pending result, with the dispute sheet. */
export function ResultActions({matchId, response, size}: ResultActionsProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isConfirming = response.confirmingMatchId === matchId;

  async function submitDispute(reason: string): Promise<void> {
    if (await response.disputeResult(matchId, reason)) {
      setIsSheetVisible(false);
    }
  }

  return (
    <Row isWrapping gap="sm">
      <Button
        isFlexible
        requiresWriteAccess
        variant="outline"
        size={size}
        label={translateMessage('matches.dispute')}
        isDisabled={isConfirming}
        onPress={() => setIsSheetVisible(true)}
      />
      <Button
        isFlexible
        requiresWriteAccess
        size={size}
        label={translateMessage('matches.confirm')}
        isLoading={isConfirming}
        onPress={() => response.confirmResult(matchId)}
      />
      <ReasonSheet
        isVisible={isSheetVisible}
        title={translateMessage('matches.disputeSheet.title')}
        message={translateMessage('matches.disputeSheet.message')}
        label={translateMessage('matches.disputeSheet.label')}
        placeholder={translateMessage('matches.disputeSheet.placeholder')}
        submitLabel={translateMessage('matches.disputeSheet.submit')}
        minimumLength={response.reasonLimits.minLength}
        maximumLength={response.reasonLimits.maxLength}
        isLoading={response.isDisputing}
        onSubmit={submitDispute}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}
