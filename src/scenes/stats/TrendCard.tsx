import {useState} from 'react';
import {View} from 'react-native';

import {AnimatedNumber} from '@/components/AnimatedNumber';
import {Card} from '@/components/Card';
import {RatingChart} from '@/components/RatingChart';
import {RatingDelta} from '@/components/RatingDelta';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Trends} from '@/data/api';
import {formatLongDate, translateMessage} from '@/i18n';

import {useStyles} from './styles';

const RANGES = ['quarter', 'year', 'all'] as const;

type Range = (typeof RANGES)[number];

interface RangeSelectorProps {
  value: Range;
  onChange: (range: Range) => void;
}

function RangeSelector({value, onChange}: RangeSelectorProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={translateMessage('stats.range')}
      style={styles.ranges}>
      {RANGES.map(range => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          aria-label={translateMessage(`stats.rangeNames.${range}`)}
          onPress={() => onChange(range)}
          style={styles.rangeTarget}>
          <Text
            variant="smallStrong"
            tone={range === value ? 'link' : 'mutedText'}
            style={[
              styles.rangeLabel,
              range === value && styles.selectedRangeLabel,
            ]}>
            {translateMessage(`stats.ranges.${range}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function TrendCard({rating, trends}: {rating: number; trends: Trends}) {
  const styles = useStyles();
  const [range, setRange] = useState<Range>(
    () => RANGES.find(name => trends[name].points.length > 0) ?? 'quarter',
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const {points, change} = trends[range];
  const selectedPoint =
    selectedIndex === null ? undefined : points[selectedIndex];
  const initialRating = points[0]?.rating ?? rating;

  function changeRange(nextRange: Range) {
    setSelectedIndex(null);
    setRange(nextRange);
  }

  return (
    <Card>
      <View>
        <Row isWrapping gap="xs" justify="space-between">
          {selectedPoint ? (
            <Text variant="display">{selectedPoint.rating}</Text>
          ) : (
            <AnimatedNumber variant="display" value={rating} />
          )}
          <RangeSelector value={range} onChange={changeRange} />
        </Row>
        <Row isWrapping gap="sm" align="baseline">
          <RatingDelta
            variant="bodyStrong"
            value={
              selectedPoint ? selectedPoint.rating - initialRating : change
            }
          />
          <Text variant="small" tone="mutedText">
            {selectedPoint
              ? formatLongDate(selectedPoint.time)
              : translateMessage(`stats.rangeNames.${range}`)}
          </Text>
        </Row>
      </View>
      {points.length > 0 ? (
        <RatingChart
          label={translateMessage('stats.chart')}
          points={points}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      ) : (
        <Text tone="mutedText" align="center" style={styles.emptyChart}>
          {translateMessage('stats.noRatedMatches')}
        </Text>
      )}
    </Card>
  );
}
