import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FIXED_WIDTH_FONT_SCALE} from '@/theme';

import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface SegmentedControlProps<Value> extends AvailabilityProps {
  label: string;
  options: readonly {value: Value; label: string; leading?: ReactNode}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...availability
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            {...availability}
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.leading}
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
                tone={isSelected ? 'onPrimary' : 'mutedText'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
