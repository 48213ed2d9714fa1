import {View} from 'react-native';

import {translateMessage} from '@/i18n';

import {InputBox, type InputBoxProps} from '../Field/InputBox';
import {useStyles} from '../Field/styles';
import {IconButton} from '../IconButton';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

const MAXIMUM_SEARCH_LENGTH = 60;

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        tone="mutedText"
        label={translateMessage('common.clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <InputBox
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAXIMUM_SEARCH_LENGTH}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
