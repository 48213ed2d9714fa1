import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useStyles} from './styles';

/** From left to right. */
const POSITIONS = [2, 1, 3] as const;

export type PodiumPosition = (typeof POSITIONS)[number];

export function PodiumColumns({
  renderColumn,
}: {
  renderColumn: (position: PodiumPosition) => ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {POSITIONS.map(position => (
        <View key={position} style={styles.column}>
          {renderColumn(position)}
        </View>
      ))}
    </View>
  );
}
