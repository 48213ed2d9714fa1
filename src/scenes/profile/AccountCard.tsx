import {Avatar} from '@/components/Avatar';
import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Account} from '@/data/api';
import {formatMonthAndYear, translateMessage} from '@/i18n';

interface AccountCardProps {
  account: Account;
  onPress: () => void;
}

export function AccountCard({account, onPress}: AccountCardProps) {
  return (
    <Card
      isGlowing
      accessibilityLabel={`${account.displayName}. ${translateMessage('profile.viewPublic')}`}
      onPress={onPress}>
      <Row gap="lg">
        <Avatar player={account} size={68} />
        <Column isFlexible gap="xs">
          <Text variant="title">{account.displayName}</Text>
          <Text variant="small" tone="mutedText">
            {translateMessage('profile.memberSince', {
              city: account.city.name,
              date: formatMonthAndYear(account.createdAt),
            })}
          </Text>
          {account.role === 'moderator' && (
            <Tag
              tone="gold"
              icon="shield-check"
              label={translateMessage('profile.moderator')}
            />
          )}
        </Column>
        <Icon name="chevron-right" tone="mutedText" />
      </Row>
    </Card>
  );
}
