import type {ReactNode} from 'react';
import {View} from 'react-native';

import {FIXED_WIDTH_FONT_SCALE} from '@/theme';
import {useIsLargeText} from '@/utils/useIsLargeText';

import {Text} from '../Text';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface SegmentedControlProps<Value> extends AvailabilityProps {
  label: string;
  options: readonly {value: Value; label: string; leading?: ReactNode}[];
  value: Value;
  onChange: (value: Value) => void;
  /** True when it is a screen's bottom tab bar, whose text size is limited. */
  isBar?: boolean;
  /** For labels that are known to fit an equal share of the width. */
  hasEqualWidths?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isBar = false,
  hasEqualWidths = false,
  ...availability
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Four labels of large text form two even rows instead of three and one.
  const isGrid = isLargeText && !isBar && options.length === 4;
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
            style={[
              styles.target,
              isGrid && styles.gridTarget,
              hasEqualWidths && styles.equalTarget,
            ]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {!isLargeText && option.leading}
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={
                  isBar ? FIXED_WIDTH_FONT_SCALE : undefined
                }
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
