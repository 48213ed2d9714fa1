import {View} from 'react-native';

import {Text} from '../Text';
import {useStyles} from './styles';

/** What a player or a moderator wrote. Renders nothing once a purge has erased the text. */
export function Quote({text}: {text: string | null}) {
  const styles = useStyles();
  return (
    text !== null && (
      <View style={styles.quote}>
        <Text>{text}</Text>
      </View>
    )
  );
}
