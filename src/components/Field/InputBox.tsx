import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useState, type ReactNode} from 'react';
import {
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import {useTheme} from '@/theme';

import {Icon, type IconName} from '../Icon';
import {useStyles} from './styles';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Lets a form focus the input, which scrolls its error into view. */
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

const MULTILINE_HEIGHT = 104;

export function InputBox({
  label,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {fontScale} = useWindowDimensions();
  const multilineHeight = {minHeight: MULTILINE_HEIGHT * fontScale};
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
      ]}>
      {icon && <Icon name={icon} size={20} tone="mutedText" />}
      <Input
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.link}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && [styles.multilineInput, multilineHeight],
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}
