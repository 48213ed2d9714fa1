import {AnimatedNumber} from '@/components/AnimatedNumber';
import {Card} from '@/components/Card';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Reputation} from '@/data/api';
import {translateMessage} from '@/i18n';

const STANDING_TAGS = {
  good: {icon: 'shield-check-outline', tone: 'positive'},
  warned: {icon: 'alert-outline', tone: 'gold'},
  suspended: {icon: 'lock-outline', tone: 'negative'},
} as const;

function getStanding({suspensionReason, notices}: Reputation) {
  if (suspensionReason !== null) {
    return 'suspended';
  }
  return notices.some(({action}) => action === 'warn') ? 'warned' : 'good';
}

export function SummaryCard({reputation}: {reputation: Reputation}) {
  const standing = getStanding(reputation);
  return (
    <Card isGlowing>
      <Row justify="space-between" isWrapping>
        <AnimatedNumber variant="hero" value={reputation.value} />
        <Tag
          {...STANDING_TAGS[standing]}
          label={translateMessage(`reputation.standing.${standing}`)}
        />
      </Row>
      <Text variant="small" tone="mutedText">
        {translateMessage(
          standing === 'suspended'
            ? 'reputation.suspension'
            : 'reputation.summary',
        )}
      </Text>
    </Card>
  );
}
