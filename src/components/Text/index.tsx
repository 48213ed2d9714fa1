import {Children, type ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  MAXIMUM_FONT_SCALES,
  typography,
  useTheme,
  type TextVariant,
  type Tone,
} from '@/theme';

import {bindWords} from './bindWords';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

function bindChildren(children: ReactNode): ReactNode {
  if (Array.isArray(children)) {
    return Children.map(children, bindChildren);
  }
  return typeof children === 'string' ? bindWords(children) : children;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant]}
      style={[
        typography[variant],
        {color: colors[tone], textAlign: align},
        style,
      ]}
      {...props}>
      {bindChildren(children)}
    </NativeText>
  );
}
