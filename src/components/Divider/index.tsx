import {View} from 'react-native';

import {useStyles} from './styles';

export function Divider({isInset = false}: {isInset?: boolean}) {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}
