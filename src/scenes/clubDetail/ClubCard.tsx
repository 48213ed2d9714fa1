import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon, type IconName} from '@/components/Icon';
import {Illustration} from '@/components/Illustration';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {Club} from '@/data/api';
import {translateMessage} from '@/i18n';

function DetailLine({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={20} tone="link" />
      <Column isFlexible>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

export function ClubCard({club}: {club: Club}) {
  return (
    <Card isGlowing>
      <Column align="center">
        <Illustration name="table" width={208} />
      </Column>
      <Text role="heading" aria-level={2} variant="title">
        {club.name}
      </Text>
      <Column gap="sm">
        <DetailLine
          icon="map-marker-outline"
          text={[club.address, club.city.name].filter(Boolean).join(', ')}
        />
        {club.tables !== null && (
          <DetailLine
            icon="billiards-rack"
            text={translateMessage('clubs.tables', {count: club.tables})}
          />
        )}
      </Column>
    </Card>
  );
}
