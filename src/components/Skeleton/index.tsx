import {View, type DimensionValue} from 'react-native';

import {Column} from '../Column';
import {ListGroup} from '../ListGroup';
import {Pulse} from './Pulse';
import {useStyles} from './styles';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

/** A placeholder for a line of text or a control. */
export function Skeleton({width, height}: SkeletonProps) {
  const styles = useStyles();
  return <Pulse style={[styles.block, {width, height}]} />;
}

interface CardSkeletonProps {
  height: number;
  isFlexible?: boolean;
}

export function CardSkeleton({height, isFlexible = false}: CardSkeletonProps) {
  const styles = useStyles();
  return (
    <Pulse style={[styles.card, isFlexible && styles.flexible, {height}]}>
      <View style={[styles.block, styles.shortLine]} />
      <View style={[styles.block, styles.longLine]} />
    </Pulse>
  );
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}) {
  const styles = useStyles();
  return (
    <Pulse>
      <ListGroup>
        {Array.from({length: rowCount}, (_item, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, styles.avatar]} />
            <Column isFlexible gap="sm">
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </Column>
          </View>
        ))}
      </ListGroup>
    </Pulse>
  );
}
