import {Avatar} from '@/components/Avatar';
import {Banner} from '@/components/Banner';
import {Column} from '@/components/Column';
import {FittedText} from '@/components/FittedText';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {
  formatDateTime,
  formatInteger,
  formatMonthAndYear,
  translateMessage,
} from '@/i18n';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {useStyles} from './styles';
import type {ProfileSectionProps} from './usePlayerProfileViewModel';

export function IdentitySection({player, viewModel}: ProfileSectionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {openInvites} = viewModel;
  return (
    <>
      <Row isWrapping gap="lg" style={styles.identity}>
        <Avatar player={player} size={80} />
        <Column isFlexible gap="xs" style={isLargeText && styles.fullWidth}>
          <Column>
            <FittedText role="heading" aria-level={2} variant="title">
              {player.displayName}
            </FittedText>
            <Text variant="small" tone="mutedText">
              {translateMessage('players.profile.joined', {
                city: player.cityName,
                date: formatMonthAndYear(player.createdAt),
              })}
            </Text>
          </Column>
          <Row isWrapping gap="xs">
            <Tag
              icon="shield-star-outline"
              tone={player.reputation < 0 ? 'negative' : 'gold'}
              label={translateMessage('players.profile.reputation', {
                value: formatInteger(player.reputation),
              })}
            />
            <Tag
              icon="account-multiple-outline"
              label={translateMessage('players.profile.followerCount', {
                count: player.followerCount,
              })}
            />
          </Row>
        </Column>
      </Row>
      {!player.isActive && !viewModel.isOwn && (
        <Banner
          tone="warning"
          message={translateMessage('players.profile.inactive')}
        />
      )}
      {openInvites.length > 0 && (
        <ListGroup>
          {openInvites.map(invite => (
            <ListRow
              key={invite.id}
              icon="email-outline"
              title={translateMessage('players.profile.openInvite', {
                game: translateMessage(`gameTypes.${invite.gameType}`),
              })}
              subtitle={formatDateTime(invite.proposedAt)}
              onPress={() => viewModel.openInvite(invite.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
