import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

import {createLinearScale, getExtent} from '@/utils/chartGeometry';
import {useMeasuredWidth} from '@/utils/useMeasuredWidth';

import {TrendShape} from './TrendShape';

interface SparklineProps {
  values: readonly number[];
  height?: number;
}

const INSET = 5;

/** Fills the width of its parent; draws nothing for fewer than two values. */
export function Sparkline({values, height = 72}: SparklineProps) {
  const {width, onLayout} = useMeasuredWidth();
  const scaleX = createLinearScale(
    [0, values.length - 1],
    [INSET, width - INSET],
  );
  const scaleY = createLinearScale(getExtent(values), [height - INSET, INSET]);
  const points = values.map((value, index) => ({
    x: scaleX(index),
    y: scaleY(value),
  }));
  return (
    <View aria-hidden style={{height}} onLayout={onLayout}>
      {width > 0 && values.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <TrendShape points={points} baseline={height} />
        </Svg>
      )}
    </View>
  );
}
