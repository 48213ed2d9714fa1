import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type Spacing} from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Fills the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  isFlexible = false,
  style,
  ...props
}: ColumnProps) {
  const layout: ViewStyle = {
    alignItems: align,
    gap: gap && spacing[gap],
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
