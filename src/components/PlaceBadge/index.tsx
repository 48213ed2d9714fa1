import {View} from 'react-native';

import {materials} from '@/theme';

import {Text} from '../Text';
import {useStyles} from './styles';

const MEDALS = [materials.gold, materials.steel, materials.wood];

/** Returns undefined for a place off the podium. */
export function getMedalColor(finalPlace: number): string | undefined {
  return MEDALS[finalPlace - 1]?.base;
}

export function PlaceBadge({finalPlace}: {finalPlace: number}) {
  const styles = useStyles();
  const borderColor = getMedalColor(finalPlace);
  return (
    <View style={[styles.badge, Boolean(borderColor) && {borderColor}]}>
      <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
        {finalPlace}
      </Text>
    </View>
  );
}
