import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {getMedalColor} from '../PlaceBadge';
import {Text} from '../Text';
import {useStyles} from './styles';

interface PodiumStepProps {
  /** Omit it for a vacant step. */
  position?: number;
  height: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PodiumStep({
  position,
  height,
  style,
  children,
}: PodiumStepProps) {
  const styles = useStyles();
  return (
    <View style={[styles.step, {minHeight: height}, style]}>
      {position !== undefined && (
        <>
          <View
            style={[
              styles.stepEdge,
              {backgroundColor: getMedalColor(position)},
            ]}
          />
          <Text aria-hidden variant={position === 1 ? 'display' : 'number'}>
            {position}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}
