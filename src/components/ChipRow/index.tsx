import {useRef, type ReactNode} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {Chip} from '../Chip';
import type {IconName} from '../Icon';
import {useStyles} from './styles';

interface ChipRowProps<Value> {
  label: string;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    leading?: ReactNode;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice filter that scrolls to the edges of the screen. It opens with the selected chip in view. */
export function ChipRow<Value extends string | number | null | undefined>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.x + layout.width > windowWidth) {
      const x = layout.x - (windowWidth - layout.width) / 2;
      scrollView.current?.scrollTo({x, animated: false});
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({value: optionValue, ...option}) => (
          <Chip
            {...option}
            key={String(optionValue)}
            role="radio"
            isSelected={optionValue === value}
            onLayout={optionValue === value ? revealChip : undefined}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
