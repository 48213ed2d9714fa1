import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {translateMessage} from '@/i18n';
import {useIsNarrow} from '@/utils/useIsNarrow';

import {useStyles} from './styles';

interface ChallengeButtonProps {
  opponentName: string;
  /** False renders an empty space of the button's size. */
  isAvailable: boolean;
  onPress: () => void;
}

export function ChallengeButton({
  opponentName,
  isAvailable,
  onPress,
}: ChallengeButtonProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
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
      {isNarrow ? (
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
