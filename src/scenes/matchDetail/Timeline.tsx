import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {CachedMatch} from '@/data/matches/useMatch';
import {formatDateTime, translateMessage} from '@/i18n';
import {useTheme} from '@/theme';

import {useStyles} from './styles';
import {listTimelineEvents} from './timelineEvents';

export function Timeline({match}: {match: CachedMatch}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const events = listTimelineEvents(match);
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('matchDetail.timeline.title')} />
      <Card style={styles.timeline}>
        {events.map(({time, title, tone, reason}, index) => {
          const isLast = index === events.length - 1;
          return (
            <Row key={title} align="stretch">
              <Column align="center">
                <View
                  style={[styles.marker, {backgroundColor: colors[tone]}]}
                />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column isFlexible style={!isLast && styles.event}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="small" tone="mutedText">
                  {formatDateTime(time)}
                </Text>
                {reason ? <Text style={styles.reason}>{reason}</Text> : null}
              </Column>
            </Row>
          );
        })}
      </Card>
    </>
  );
}
