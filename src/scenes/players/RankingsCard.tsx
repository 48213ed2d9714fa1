import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {RankingStanding} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';

import {useStyles} from './styles';

interface RankingsCardProps {
  cityName: string;
  standing: RankingStanding | undefined;
  onPress: () => void;
}

export function RankingsCard({cityName, standing, onPress}: RankingsCardProps) {
  const styles = useStyles();
  return (
    <Card isGlowing onPress={onPress}>
      <Row>
        <View style={styles.rankingsIcon}>
          <Icon name="podium" size={26} tone="gold" />
        </View>
        <Column isFlexible>
          <Text variant="heading">
            {translateMessage('rankings.areaTitle', {area: cityName})}
          </Text>
          {standing?.position ? (
            <Text variant="smallStrong" tone="gold">
              {translateMessage('rankings.ownPosition', {
                position: formatOrdinal(standing.position),
                playerCount: standing.rankedPlayerCount,
              })}
            </Text>
          ) : (
            <Text variant="small" tone="mutedText">
              {translateMessage('rankings.teaser')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" tone="mutedText" />
      </Row>
    </Card>
  );
}
