import type {PlayerRecord} from '@/data/api';
import {formatDate, formatInteger, translateMessage} from '@/i18n';
import type {Tone} from '@/theme';

import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {Column} from '../Column';
import {Divider} from '../Divider';
import {FittedText} from '../FittedText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Tag} from '../Tag';
import {Text} from '../Text';

interface PlayerRecordCardProps {
  record: PlayerRecord;
  isGlowing?: boolean;
  onPress?: () => void;
}

interface CountProps {
  label: 'reputation' | 'warnings' | 'upheldDisputes' | 'dismissedDisputes';
  value: number;
  /** Applies unless `value` is 0. */
  tone: Tone;
}

function Count({label, value, tone}: CountProps) {
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="small" tone="mutedText">
          {translateMessage(`moderation.record.${label}`)}
        </Text>
      </Column>
      <Text variant="heading" tone={value === 0 ? 'mutedText' : tone}>
        {formatInteger(value)}
      </Text>
    </Row>
  );
}

export function PlayerRecordCard({record, ...card}: PlayerRecordCardProps) {
  const {player, suspensionReason} = record;
  return (
    <Card {...card}>
      <Row>
        <Avatar player={player} size={48} />
        <Column isFlexible>
          <FittedText variant="heading">{player.displayName}</FittedText>
          <Row gap="sm" isWrapping>
            <Text variant="small" tone="mutedText">
              {translateMessage('moderation.record.joined', {
                date: formatDate(record.joinedAt),
              })}
            </Text>
            {suspensionReason !== null && (
              <Tag
                tone="negative"
                icon="lock-outline"
                label={translateMessage('moderation.record.suspended')}
              />
            )}
          </Row>
        </Column>
        {card.onPress && <Icon name="chevron-right" tone="mutedText" />}
      </Row>
      <Divider />
      <Column gap="xs">
        <Count label="reputation" value={record.reputation} tone="text" />
        <Count label="warnings" value={record.warningCount} tone="gold" />
        <Count
          label="upheldDisputes"
          value={record.upheldDisputeCount}
          tone="negative"
        />
        <Count
          label="dismissedDisputes"
          value={record.dismissedDisputeCount}
          tone="gold"
        />
      </Column>
    </Card>
  );
}
