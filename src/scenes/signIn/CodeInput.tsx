import {useEffect, useRef} from 'react';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';

import {translateMessage} from '@/i18n';
import {useTheme} from '@/theme';

import {useStyles} from './styles';
import {CODE_LENGTH} from './useSignInViewModel';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({value, isInvalid, onChange}: CodeInputProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const input = useRef<OtpInputRef>(null);

  // OtpInput keeps its own text, so a reset has to be passed on.
  useEffect(() => {
    if (value === '') {
      input.current?.clear();
    }
  }, [value]);

  return (
    <OtpInput
      ref={input}
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={colors.link}
      onTextChange={onChange}
      textInputProps={{
        'aria-label': translateMessage('signIn.code.label'),
        keyboardAppearance: isDark ? 'dark' : 'light',
      }}
      textProps={{maxFontSizeMultiplier: 1.4}}
      theme={{
        containerStyle: styles.code,
        pinCodeContainerStyle: {
          ...styles.digit,
          borderColor: isInvalid ? colors.negative : colors.strongBorder,
        },
        pinCodeTextStyle: styles.digitText,
      }}
    />
  );
}
