import {View} from 'react-native';

import type {Tone} from '@/theme';

import {Text} from '../Text';
import {useStyles} from './styles';

interface StatTileProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

/** Tiles share the width of a wrapping `Row`. */
export function StatTile({label, value, tone}: StatTileProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <Text variant="small" tone="mutedText">
        {label}
      </Text>
      <Text variant="number" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
