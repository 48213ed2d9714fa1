import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Divider} from '@/components/Divider';
import {FittedName} from '@/components/FittedName';
import {GameBall} from '@/components/GameBall';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {PlayerSummary} from '@/data/api';
import {formatRelativeTime, translateMessage} from '@/i18n';
import {getFirstName} from '@/utils/names';

import {useStyles} from './styles';
import type {InviteSectionProps} from './useInviteDetailViewModel';

function PlayerSide({player, name}: {player: PlayerSummary; name: string}) {
  return (
    <Column align="center" gap="sm">
      <Avatar player={player} size={64} />
      <FittedName align="center" name={name} variant="smallStrong" />
    </Column>
  );
}

export function InviteCard({viewModel}: InviteSectionProps) {
  const styles = useStyles();
  const {invite, state, ownPlayer, opponent} = viewModel;
  const isOpen = invite.status === 'open';
  const name = opponent.isDeleted
    ? opponent.displayName
    : getFirstName(opponent.displayName);
  return (
    <Card isGlowing={isOpen || state === 'accepted'}>
      <Row align="flex-start" gap="xs">
        <Column isFlexible>
          <PlayerSide
            player={ownPlayer}
            name={translateMessage('common.you')}
          />
        </Column>
        <Column align="center" gap="xs" style={styles.game}>
          <GameBall gameType={invite.gameType} size={36} />
          <Text variant="caption" tone="mutedText">
            {translateMessage(`gameTypes.${invite.gameType}`)}
          </Text>
        </Column>
        <Touchable
          disabled={opponent.isDeleted}
          onPress={viewModel.openProfile}
          style={styles.opponent}>
          <PlayerSide player={opponent} name={opponent.displayName} />
        </Touchable>
      </Row>
      <Divider />
      <Column align="center" gap="sm">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          align="center"
          tone={state === 'accepted' ? 'positive' : 'text'}>
          {translateMessage(`invites.headline.${state}`, {name})}
        </Text>
        <Row isWrapping gap="xs" justify="center">
          {invite.leagueSeasonId === null ? (
            <Tag label={translateMessage('invites.friendly')} />
          ) : (
            <Tag
              tone="gold"
              label={translateMessage('invites.leagueChallenge')}
            />
          )}
          {isOpen && (
            <Tag
              icon="timer-sand"
              label={translateMessage('invites.expires', {
                time: formatRelativeTime(invite.expiresAt),
              })}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
