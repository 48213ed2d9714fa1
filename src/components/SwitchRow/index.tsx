import {View} from 'react-native';

import type {IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {Touchable, type AvailabilityProps} from '../Touchable';
import {useStyles} from './styles';

interface SwitchRowProps extends AvailabilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the track. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  ...availability
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...availability}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}
