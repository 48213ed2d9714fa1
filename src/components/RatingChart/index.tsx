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
import {buildRatingTicks, buildTimeTicks} from './axes';
import {useStyles} from './styles';

interface RatingPoint {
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
const LABEL_WIDTH = 84;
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
  const lastIndex = points.length - 1;
  const plotRange = [MARGIN.left, width - MARGIN.right] as const;
  const ratingTicks = buildRatingTicks(
    getExtent(points.map(point => point.rating)),
  );
  // Points are evenly spaced: on a time scale, one evening's matches would overlap.
  const scaleX = createLinearScale([0, lastIndex], plotRange);
  const invertX = createLinearScale(plotRange, [0, lastIndex]);
  const scaleY = createLinearScale(getExtent(ratingTicks), [
    BASELINE,
    MARGIN.top,
  ]);
  const positions = points.map(({rating}, index) => ({
    x: scaleX(index),
    y: scaleY(rating),
  }));
  const timeTicks = buildTimeTicks(
    points.map(point => Date.parse(point.time)),
    invertX(MARGIN.left + LABEL_WIDTH),
  );
  const activeIndex = selectedIndex ?? lastIndex;
  const activePoint = points[activeIndex];
  const cursor = selectedIndex === null ? undefined : positions[selectedIndex];

  function selectPoint(index: number) {
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedPoint({nativeEvent}: GestureResponderEvent) {
    selectPoint(Math.round(invertX(nativeEvent.locationX)));
  }

  function selectAdjacentPoint({nativeEvent}: AccessibilityActionEvent) {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectPoint(activeIndex + offset);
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
              {timeTicks.map(tick => (
                <Text
                  key={tick.index}
                  x={Math.min(scaleX(tick.index), width - LABEL_WIDTH / 4)}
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
