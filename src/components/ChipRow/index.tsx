import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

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

/** A single-choice filter that scrolls to the edges of the screen. */
export function ChipRow<Value extends string | number | null | undefined>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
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
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
