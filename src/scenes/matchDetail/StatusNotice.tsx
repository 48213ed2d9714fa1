import {Banner} from '@/components/Banner';
import {UnratedNotice} from '@/components/UnratedNotice';
import type {CachedMatch} from '@/data/matches/useMatch';
import {formatRelativeTime, translateMessage} from '@/i18n';

interface StatusNoticeProps {
  match: CachedMatch;
  accountId: string;
}

function PendingNotice({match, accountId}: StatusNoticeProps) {
  const confirmer =
    match.confirmerId === match.playerAId ? match.playerA : match.playerB;
  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      title={
        match.confirmerId === accountId
          ? translateMessage('matchDetail.waitingForYou')
          : translateMessage('matchDetail.waitingFor', {
              name: confirmer.displayName,
            })
      }
      message={
        match.autoConfirmsAt && !match.isUnderReview
          ? translateMessage('matchDetail.autoConfirms', {
              time: formatRelativeTime(match.autoConfirmsAt),
            })
          : translateMessage('matchDetail.underReview')
      }
    />
  );
}

/** Explains why the match has changed no rating. */
export function StatusNotice({match, accountId}: StatusNoticeProps) {
  switch (match.status) {
    case 'pending_confirmation':
      return <PendingNotice match={match} accountId={accountId} />;
    case 'disputed':
      return (
        <Banner
          tone="negative"
          title={translateMessage('matchDetail.disputedTitle')}
          message={translateMessage('matchDetail.underReview')}
        />
      );
    case 'voided':
      return (
        <Banner
          icon="cancel"
          message={translateMessage('matchDetail.voided')}
        />
      );
    case 'confirmed':
      return (
        match.unratedReason && (
          <UnratedNotice isFinal reason={match.unratedReason} />
        )
      );
    default:
      return null;
  }
}
