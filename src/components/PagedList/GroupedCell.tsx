import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Divider} from '../Divider';
import {useStyles} from './styles';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that virtualized rows look like a `ListGroup`. */
export function GroupedCell({isFirst, isLast, children}: GroupedCellProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.groupedCell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}
