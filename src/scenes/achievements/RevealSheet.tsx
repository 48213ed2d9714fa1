import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import {AchievementBadge} from '@/components/AchievementBadge';
import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import type {Achievement, AchievementCode} from '@/data/api';
import {translateMessage} from '@/i18n';

import {useStyles} from './styles';

interface RevealSheetProps {
  /** The first one is shown. */
  achievements: Achievement[];
  onNext: () => void;
  onClose: () => void;
}

const REVEAL_DELAY_MS = 150;
const REVEAL_SPRING = {duration: 600, dampingRatio: 0.55};

function RevealedBadge({code}: {code: AchievementCode}) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: progress.get()},
      {rotate: `${(progress.get() - 1) * 40}deg`},
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(REVEAL_DELAY_MS, withSpring(1, REVEAL_SPRING)));
  }, [progress]);

  return (
    <Animated.View style={[styles.halo, animatedStyle]}>
      <AchievementBadge code={code} size={144} />
    </Animated.View>
  );
}

export function RevealSheet({achievements, onNext, onClose}: RevealSheetProps) {
  const [achievement] = achievements;
  if (!achievement) {
    return null;
  }
  return (
    <Sheet
      isVisible
      title={translateMessage('achievements.revealTitle')}
      onClose={onClose}>
      <Column align="center" gap="xs">
        <RevealedBadge key={achievement.code} code={achievement.code} />
        <Text variant="title" tone="gold" align="center">
          {achievement.title}
        </Text>
        <Text tone="mutedText" align="center">
          {achievement.condition}
        </Text>
      </Column>
      <Button
        variant="gradient"
        label={translateMessage(
          achievements.length > 1
            ? 'achievements.revealNext'
            : 'achievements.revealDone',
        )}
        onPress={onNext}
      />
    </Sheet>
  );
}
