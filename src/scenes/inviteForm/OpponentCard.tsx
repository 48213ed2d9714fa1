import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {FittedText} from '@/components/FittedText';
import {GameBall} from '@/components/GameBall';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {Invite} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import type {GameType} from '@/utils/gameTypes';
import {useIsLargeText} from '@/utils/useIsLargeText';

import type {InviteSubject} from './useInviteSubject';

function describeOffer({proposedAt, club}: Invite): string {
  const offer = [formatDateTime(proposedAt), club?.name]
    .filter(Boolean)
    .join(' · ');
  return translateMessage('invites.form.theirOffer', {offer});
}

interface OpponentCardProps {
  subject: InviteSubject;
  gameType: GameType;
}

export function OpponentCard({subject, gameType}: OpponentCardProps) {
  const {league, counteredInvite} = subject;
  const isChallenge = Boolean(league ?? counteredInvite?.leagueSeasonId);
  const isLargeText = useIsLargeText();
  const gameName = translateMessage(`gameTypes.${gameType}`);
  const kind = isChallenge
    ? (league?.name ?? translateMessage('invites.leagueChallenge'))
    : translateMessage('invites.friendly');
  return (
    <Card isGlowing>
      <Row>
        <Avatar player={subject.opponent} size={52} />
        <Column isFlexible>
          <FittedText variant="heading">
            {subject.opponent.displayName}
          </FittedText>
          <Text variant="small" tone="mutedText">
            {isLargeText ? `${gameName} · ${kind}` : kind}
          </Text>
        </Column>
        {!isLargeText && (
          <Column align="center" gap="xs">
            <GameBall gameType={gameType} size={30} />
            <Text variant="caption" tone="mutedText">
              {gameName}
            </Text>
          </Column>
        )}
      </Row>
      {counteredInvite && (
        <Text variant="small" tone="mutedText">
          {describeOffer(counteredInvite)}
        </Text>
      )}
    </Card>
  );
}
