import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Illustration} from '@/components/Illustration';
import {ProgressBar} from '@/components/ProgressBar';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {translateMessage} from '@/i18n';

interface SummaryCardProps {
  earnedCount: number;
  totalCount: number;
}

export function SummaryCard({earnedCount, totalCount}: SummaryCardProps) {
  const label = translateMessage('achievements.summary');
  return (
    <Card isGlowing>
      <Row>
        <Column isFlexible>
          <Text variant="small" tone="mutedText">
            {label}
          </Text>
          <Text variant="display">
            {translateMessage('achievements.progress', {
              progress: earnedCount,
              target: totalCount,
            })}
          </Text>
        </Column>
        <Illustration name="trophy" width={88} />
      </Row>
      <ProgressBar
        tone="gold"
        label={label}
        value={earnedCount}
        maximum={totalCount}
      />
    </Card>
  );
}
