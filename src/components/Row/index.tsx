import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type Spacing} from '@/theme';

interface RowProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...props
}: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
