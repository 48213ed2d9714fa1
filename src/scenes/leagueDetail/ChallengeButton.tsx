import {useWindowDimensions, View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';

interface ChallengeButtonProps {
  opponentName: string;
  /** False renders an empty space of the button's size. */
  isAvailable: boolean;
  onPress: () => void;
}

// Below this width, measured at the default text size, a label would crowd out the name.
const MINIMUM_LABEL_WIDTH = 360;

export function ChallengeButton({
  opponentName,
  isAvailable,
  onPress,
}: ChallengeButtonProps) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const label = translateMessage('leagues.table.challengePlayer', {
    name: opponentName,
  });
  const control = {
    onPress,
    requiresWriteAccess: true,
    isDisabled: !isAvailable,
  };
  return (
    <View aria-hidden={!isAvailable} style={!isAvailable && styles.invisible}>
      {width / fontScale < MINIMUM_LABEL_WIDTH ? (
        <IconButton icon="sword-cross" tone="link" label={label} {...control} />
      ) : (
        <Button
          variant="danger"
          size="small"
          label={translateMessage('leagues.table.challenge')}
          accessibilityLabel={label}
          {...control}
        />
      )}
    </View>
  );
}
