import {useWindowDimensions, View} from 'react-native';

import {AchievementBadge} from '@/components/AchievementBadge';
import {Column} from '@/components/Column';
import {ProgressBar} from '@/components/ProgressBar';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Achievement} from '@/data/api';
import {formatDate, translateMessage} from '@/i18n';

import {useStyles} from './styles';

const MAXIMUM_TWO_COLUMN_FONT_SCALE = 1.35;

function BadgeStatus({achievement}: {achievement: Achievement}) {
  const styles = useStyles();
  const {title, progress, target, earnedAt, isNew} = achievement;
  if (earnedAt !== null) {
    return (
      <Tag
        tone="gold"
        icon={isNew ? 'star-four-points' : 'check'}
        label={
          isNew ? translateMessage('achievements.newTag') : formatDate(earnedAt)
        }
      />
    );
  }
  if (target === 1) {
    return (
      <Tag icon="lock" label={translateMessage('achievements.lockedTag')} />
    );
  }
  return (
    <View style={styles.progress}>
      <ProgressBar label={title} value={progress} maximum={target} />
      <Text variant="caption" tone="mutedText" align="center">
        {translateMessage('achievements.progress', {progress, target})}
      </Text>
    </View>
  );
}

export function BadgeTile({achievement}: {achievement: Achievement}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <View
      role="group"
      aria-label={achievement.title}
      style={[
        styles.tile,
        fontScale > MAXIMUM_TWO_COLUMN_FONT_SCALE && styles.wideTile,
      ]}>
      <AchievementBadge
        code={achievement.code}
        isEarned={achievement.earnedAt !== null}
      />
      <Column style={styles.description}>
        <Text variant="bodyStrong" align="center">
          {achievement.title}
        </Text>
        <Text variant="small" tone="mutedText" align="center">
          {achievement.condition}
        </Text>
      </Column>
      <BadgeStatus achievement={achievement} />
    </View>
  );
}
