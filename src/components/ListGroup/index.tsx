import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Divider} from '../Divider';
import {useStyles} from './styles';

/** Rows in one card. For a list of unbounded length, use `PagedList`. */
export function ListGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
