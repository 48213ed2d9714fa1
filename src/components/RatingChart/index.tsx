import {
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, {Circle, G, Line, Text} from 'react-native-svg';

import {formatDate} from '@/i18n';
import {typography, useTheme} from '@/theme';
import {createLinearScale, getExtent} from '@/utils/chartGeometry';
import {useMeasuredWidth} from '@/utils/useMeasuredWidth';

import {TrendShape} from '../Sparkline/TrendShape';
import {buildRatingTicks, buildTimeTicks, findNearestIndex} from './axes';
import {useStyles} from './styles';

export interface RatingPoint {
  /** ISO 8601. */
  time: string;
  rating: number;
}

interface RatingChartProps {
  label: string;
  /** At least one point, oldest first. */
  points: readonly RatingPoint[];
  /** The point under the finger, or null while the chart is not touched. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const HEIGHT = 190;
const MARGIN = {top: 10, right: 8, bottom: 26, left: 38};
const BASELINE = HEIGHT - MARGIN.bottom;
const HALF_LABEL_WIDTH = 24;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function RatingChart({
  label,
  points,
  selectedIndex,
  onSelect,
}: RatingChartProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {width, onLayout} = useMeasuredWidth();
  const times = points.map(point => Date.parse(point.time));
  const timeExtent = getExtent(times);
  const ratingTicks = buildRatingTicks(
    getExtent(points.map(point => point.rating)),
  );
  const scaleX = createLinearScale(timeExtent, [
    MARGIN.left,
    width - MARGIN.right,
  ]);
  const scaleY = createLinearScale(getExtent(ratingTicks), [
    BASELINE,
    MARGIN.top,
  ]);
  const positions = points.map(({time, rating}) => ({
    x: scaleX(Date.parse(time)),
    y: scaleY(rating),
  }));
  const lastIndex = points.length - 1;
  const activeIndex = selectedIndex ?? lastIndex;
  const activePoint = points[activeIndex];
  const cursor = selectedIndex === null ? undefined : positions[selectedIndex];

  function selectTouchedPoint({nativeEvent}: GestureResponderEvent) {
    onSelect(findNearestIndex(times.map(scaleX), nativeEvent.locationX));
  }

  function selectAdjacentPoint({nativeEvent}: AccessibilityActionEvent) {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(Math.min(Math.max(activeIndex + offset, 0), lastIndex));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={activeIndex}
      aria-valuetext={
        activePoint && `${activePoint.rating}, ${formatDate(activePoint.time)}`
      }
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      onResponderRelease={() => onSelect(null)}
      onResponderTerminate={() => onSelect(null)}
      onLayout={onLayout}
      style={{height: HEIGHT}}>
      {width > 0 && (
        <View aria-hidden style={styles.canvas}>
          <Svg width={width} height={HEIGHT}>
            <G {...typography.caption} fill={colors.mutedText}>
              {ratingTicks.map(rating => (
                <G key={rating}>
                  <Text y={scaleY(rating) + 4}>{rating}</Text>
                  <Line
                    x1={MARGIN.left}
                    x2={width}
                    y1={scaleY(rating)}
                    y2={scaleY(rating)}
                    stroke={colors.border}
                  />
                </G>
              ))}
              {buildTimeTicks(timeExtent).map(tick => (
                <Text
                  key={tick.time}
                  x={Math.min(scaleX(tick.time), width - HALF_LABEL_WIDTH)}
                  y={HEIGHT - 4}
                  textAnchor="middle">
                  {tick.label}
                </Text>
              ))}
            </G>
            <TrendShape points={positions} baseline={BASELINE} />
            {cursor && (
              <G stroke={colors.text}>
                <Line
                  x1={cursor.x}
                  x2={cursor.x}
                  y1={0}
                  y2={BASELINE}
                  strokeDasharray="3 4"
                />
                <Circle
                  cx={cursor.x}
                  cy={cursor.y}
                  r={6}
                  fill={colors.link}
                  strokeWidth={2}
                />
              </G>
            )}
          </Svg>
        </View>
      )}
    </View>
  );
}
