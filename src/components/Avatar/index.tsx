import {Image, StyleSheet, View} from 'react-native';

import {useServices} from '@/services';
import {avatarColors, useTheme} from '@/theme';
import {getInitials} from '@/utils/names';

import {Icon} from '../Icon';
import {Text} from '../Text';
import {useStyles} from './styles';

export interface AvatarPlayer {
  id: string;
  displayName: string;
  photoUrl?: string | null;
  isDeleted?: boolean;
}

interface AvatarProps {
  player: AvatarPlayer | null;
  size?: number;
}

function selectColor(playerId: string): string | undefined {
  const checksum = Array.from(playerId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

/** The initials stay under the photo, so they show while it loads or if it fails. */
export function Avatar({player, size = 38}: AvatarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {apiBaseUrl} = useServices();
  const isKnown = player !== null && !player.isDeleted;
  const backgroundColor = isKnown ? selectColor(player.id) : colors.control;
  const photoUrl = player?.photoUrl;
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {isKnown ? (
        <Text
          variant="bodyStrong"
          tone="onPrimary"
          allowFontScaling={false}
          style={{fontSize: size * 0.39}}>
          {getInitials(player.displayName)}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.6} tone="mutedText" />
      )}
      {photoUrl ? (
        <Image
          source={{
            uri: photoUrl.startsWith('/') ? apiBaseUrl + photoUrl : photoUrl,
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
