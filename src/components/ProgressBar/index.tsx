import {View} from 'react-native';

import {useTheme, type Tone} from '@/theme';

import {useStyles} from './styles';

interface ProgressBarProps {
  value: number;
  maximum: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  maximum,
  label,
  tone = 'link',
}: ProgressBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const ratio = maximum > 0 ? Math.min(Math.max(value / maximum, 0), 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={Math.min(value, maximum)}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${ratio * 100}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
}
