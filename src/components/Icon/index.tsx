import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import {useTheme, type Tone} from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone` on a surface that is the same in both themes. */
  color?: string;
}

/** An icon up to this size sits in a line of text, and grows with it. */
const MAXIMUM_INLINE_SIZE = 20;
const MAXIMUM_INLINE_SCALE = 1.3;

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 22, tone = 'text', color}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={size <= MAXIMUM_INLINE_SIZE}
      maxFontSizeMultiplier={MAXIMUM_INLINE_SCALE}
      color={color ?? colors[tone]}
    />
  );
}
