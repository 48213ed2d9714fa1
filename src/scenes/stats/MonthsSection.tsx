import {View} from 'react-native';

import {Card} from '@/components/Card';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {MonthResult} from '@/data/api';
import {
  formatMonth,
  formatMonthAndYear,
  formatScore,
  translateMessage,
} from '@/i18n';

import {useStyles} from './styles';

const VISIBLE_MONTH_COUNT = 6;
const BAR_HEIGHT = 80;
const EMPTY_BAR_HEIGHT = 2;
const MAXIMUM_LABEL_SCALE = 1.3;

function describeMonth({month, wins, losses}: MonthResult): string {
  return [
    formatMonthAndYear(month),
    translateMessage('stats.wins', {count: wins}),
    translateMessage('stats.losses', {count: losses}),
  ].join(', ');
}

export function MonthsSection({months}: {months: MonthResult[]}) {
  const styles = useStyles();
  const visibleMonths = months.slice(-VISIBLE_MONTH_COUNT);
  const largestCount = Math.max(
    0,
    ...visibleMonths.flatMap(({wins, losses}) => [wins, losses]),
  );
  if (largestCount === 0) {
    return null;
  }

  function renderBar(count: number, fill: 'winFill' | 'lossFill') {
    const height = Math.max(
      (count / largestCount) * BAR_HEIGHT,
      EMPTY_BAR_HEIGHT,
    );
    return <View style={[styles.bar, count > 0 && styles[fill], {height}]} />;
  }

  return (
    <>
      <SectionHeader title={translateMessage('stats.byMonth')} />
      <Card>
        <Row gap="xs" align="flex-end">
          {visibleMonths.map(result => (
            <View
              key={result.month}
              accessible
              role="img"
              aria-label={describeMonth(result)}
              style={styles.month}>
              <Row gap="xs" align="flex-end" style={styles.bars}>
                {renderBar(result.wins, 'winFill')}
                {renderBar(result.losses, 'lossFill')}
              </Row>
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                {formatScore(result.wins, result.losses)}
              </Text>
              <Text
                variant="caption"
                tone="mutedText"
                maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                {formatMonth(result.month)}
              </Text>
            </View>
          ))}
        </Row>
        <Row isWrapping gap="sm" justify="center">
          <View style={[styles.legendDot, styles.winFill]} />
          <Text variant="small" tone="mutedText">
            {translateMessage('stats.winsLegend')}
          </Text>
          <View style={[styles.legendDot, styles.lossFill]} />
          <Text variant="small" tone="mutedText">
            {translateMessage('stats.lossesLegend')}
          </Text>
        </Row>
      </Card>
    </>
  );
}
