import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {MAXIMUM_FONT_SCALES, typography} from '@/theme';

import {Text, type TextProps} from '../Text';

interface FittedTextProps extends Omit<TextProps, 'children'> {
  children: string;
}

interface MeasuredTextProps extends FittedTextProps {
  fontSize: number;
  /** The system text size, after the limit of the variant. */
  scale: number;
  /** The estimated width of the longest word at `fontSize` and `scale`. */
  wordWidth: number;
}

/** The mean width of a character of Nunito ExtraBold, relative to the font size. */
const CHARACTER_WIDTH_RATIOS = {latin: 0.58, cyrillic: 0.66};
/** A narrower word fits any column, so its text is not measured. */
const MINIMUM_COLUMN_WIDTH = 100;
const MINIMUM_FONT_SIZE = 12;

/** In multiples of the font size. */
function estimateWordWidth(word: string): number {
  const script = /[а-яё]/i.test(word) ? 'cyrillic' : 'latin';
  return word.length * CHARACTER_WIDTH_RATIOS[script];
}

function MeasuredText({
  fontSize,
  scale,
  wordWidth,
  style,
  ...props
}: MeasuredTextProps) {
  const [width, setWidth] = useState(Infinity);
  const fittedSize = Math.max(
    (fontSize * width) / wordWidth,
    MINIMUM_FONT_SIZE / scale,
  );
  return (
    <Text
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[style, {fontSize: Math.min(fontSize, fittedSize)}]}
      {...props}
    />
  );
}

/** Wraps between words, and shrinks when a word is wider than the line. Its parent must set its width. */
export function FittedText(props: FittedTextProps) {
  const {variant = 'body', maxFontSizeMultiplier, children} = props;
  const {fontScale} = useWindowDimensions();
  const {fontSize} = typography[variant];
  const scale = Math.min(
    fontScale,
    maxFontSizeMultiplier ?? MAXIMUM_FONT_SCALES[variant] ?? Infinity,
  );
  const wordWidth =
    Math.max(...children.split(/[\s-]/).map(estimateWordWidth)) *
    fontSize *
    scale;
  return wordWidth < MINIMUM_COLUMN_WIDTH ? (
    <Text {...props} />
  ) : (
    <MeasuredText
      {...props}
      fontSize={fontSize}
      scale={scale}
      wordWidth={wordWidth}
    />
  );
}
