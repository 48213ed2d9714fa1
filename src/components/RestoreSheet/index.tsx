import type {MatchRestoration} from '@/data/moderation/useMatchRestoration';
import {formatMatchResult} from '@/i18n/moderation';

import {ModerationSheet} from '../ModerationSheet';
import {Text} from '../Text';

export function RestoreSheet({restoration}: {restoration: MatchRestoration}) {
  const {match} = restoration;
  return (
    match && (
      <ModerationSheet
        action="restore_match"
        isLoading={restoration.isSubmitting}
        onSubmit={reason => restoration.submit(match.id, reason)}
        onClose={restoration.close}>
        <Text variant="bodyStrong">{formatMatchResult(match)}</Text>
      </ModerationSheet>
    )
  );
}
