import {FIXED_WIDTH_FONT_SCALE} from '@/theme';

import {Text, type TextProps} from '../Text';
import {useStyles} from './styles';

interface CenteredNameProps extends Omit<TextProps, 'children'> {
  name: string;
}

/** A word of this length overflows half of a phone's width at the body size. */
const LONG_WORD_PATTERN = /[^\s-]{13}/;

/** A player's name in one of two side-by-side columns. A long name shrinks instead of breaking. */
export function CenteredName({
  name,
  variant = 'bodyStrong',
  style,
  ...props
}: CenteredNameProps) {
  const styles = useStyles();
  return (
    <Text
      variant={LONG_WORD_PATTERN.test(name) ? 'smallStrong' : variant}
      align="center"
      numberOfLines={2}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
      style={[styles.name, style]}
      {...props}>
      {name}
    </Text>
  );
}
