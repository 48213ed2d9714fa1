import type {CachedMatch} from '@/data/matches/useMatch';
import {translateMessage} from '@/i18n';
import type {Tone} from '@/theme';

interface TimelineEvent {
  time: string;
  title: string;
  tone: Tone;
  /** The reason that a player or moderator wrote. */
  reason?: string | null;
}

type OptionalEvent = Omit<TimelineEvent, 'time'> & {time: string | null};

function getActorName(match: CachedMatch, userId: string | null): string {
  const player = [match.playerA, match.playerB].find(({id}) => id === userId);
  return (
    player?.displayName ?? translateMessage('matchDetail.timeline.organizer')
  );
}

/** Lists what has happened to `match`, oldest first. */
export function listTimelineEvents(match: CachedMatch): TimelineEvent[] {
  const confirmer = {name: getActorName(match, match.confirmerId)};
  const events: OptionalEvent[] = [
    {
      time: match.reportedAt,
      title: translateMessage('matchDetail.timeline.reported', {
        name: getActorName(match, match.reporterId),
      }),
      tone: 'mutedText',
    },
    {
      time: match.disputedAt,
      title: translateMessage('matchDetail.timeline.disputed', confirmer),
      tone: 'negative',
      reason: match.disputeReason,
    },
    {
      time: match.confirmedAt,
      title: translateMessage(
        `matchDetail.timeline.confirmed.${match.confirmationMethod ?? 'opponent'}`,
        confirmer,
      ),
      tone: 'positive',
    },
    {
      time: match.voidedAt,
      title: translateMessage('matches.status.voided'),
      tone: 'negative',
      reason: match.voidReason,
    },
    {
      time: match.restoredAt,
      title: translateMessage('matchDetail.timeline.restored'),
      tone: 'positive',
    },
    {
      time: match.cancelledAt,
      title: translateMessage('matches.status.cancelled'),
      tone: 'mutedText',
    },
  ];
  return events
    .filter((event): event is TimelineEvent => event.time !== null)
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}
