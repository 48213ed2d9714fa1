import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {GameBall} from '@/components/GameBall';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {formatDateTime, translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';

import type {InviteSubject} from './useInviteSubject';

function describeSubject({
  league,
  counteredInvite: invite,
}: InviteSubject): string {
  if (invite) {
    const offer = [formatDateTime(invite.proposedAt), invite.club?.name]
      .filter(Boolean)
      .join(' · ');
    return translateMessage('invites.form.theirOffer', {offer});
  }
  return league?.name ?? translateMessage('invites.friendly');
}

interface OpponentCardProps {
  subject: InviteSubject;
  gameType: GameType;
}

export function OpponentCard({subject, gameType}: OpponentCardProps) {
  return (
    <Card isGlowing>
      <Row>
        <Avatar player={subject.opponent} size={52} />
        <Column isFlexible>
          <Text variant="heading">{subject.opponent.displayName}</Text>
          <Text variant="small" tone="mutedText">
            {describeSubject(subject)}
          </Text>
        </Column>
        <Column align="center" gap="xs">
          <GameBall gameType={gameType} size={30} />
          <Text variant="caption" tone="mutedText">
            {translateMessage(`gameTypes.${gameType}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
