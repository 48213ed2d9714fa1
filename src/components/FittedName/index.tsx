import {FIXED_WIDTH_FONT_SCALE} from '@/theme';

import {Text, type TextProps} from '../Text';
import {useStyles} from './styles';

interface FittedNameProps extends Omit<TextProps, 'children'> {
  name: string;
}

/** A word of this length overflows half of a phone's width at the body size. */
const LONG_WORD_PATTERN = /[^\s-]{13}/;

/** A player's name in a column of fixed width. A long name shrinks instead of breaking mid-word. */
export function FittedName({
  name,
  variant = 'bodyStrong',
  style,
  ...props
}: FittedNameProps) {
  const styles = useStyles();
  const smallerVariant = variant === 'title' ? 'bodyStrong' : 'smallStrong';
  return (
    <Text
      variant={LONG_WORD_PATTERN.test(name) ? smallerVariant : variant}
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
