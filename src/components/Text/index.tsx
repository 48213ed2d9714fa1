import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {typography, useTheme, type TextVariant, type Tone} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

// Text that is already large grows less, as it does in the system's own styles.
const MAXIMUM_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.7,
  display: 1.4,
  hero: 1.2,
  score: 1,
};

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_SCALES[variant]}
      style={[
        typography[variant],
        {color: colors[tone], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
