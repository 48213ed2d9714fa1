import {useState} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

import {AchievementBadge} from '@/components/AchievementBadge';
import {Column} from '@/components/Column';
import {SectionHeader} from '@/components/SectionHeader';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {EarnedAchievement} from '@/data/api';
import {formatLongDate, translateMessage} from '@/i18n';

import {useStyles} from './styles';

const TILE_WIDTH = 78;

export function AchievementSection({
  achievements,
}: {
  achievements: EarnedAchievement[];
}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const tileWidth = {width: TILE_WIDTH * Math.max(fontScale, 1)};
  const [selected, setSelected] = useState<EarnedAchievement | null>(null);
  if (achievements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('players.profile.achievements')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}>
        {achievements.map(achievement => (
          <Touchable
            key={achievement.code}
            onPress={() => setSelected(achievement)}
            style={[styles.achievement, tileWidth]}>
            <AchievementBadge code={achievement.code} size={64} />
            <Text variant="caption" align="center">
              {achievement.title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {selected && (
        <Sheet
          isVisible
          title={selected.title}
          onClose={() => setSelected(null)}>
          <Column align="center" gap="sm">
            <AchievementBadge code={selected.code} size={112} />
            <Text align="center">{selected.condition}</Text>
            <Text variant="small" tone="mutedText">
              {formatLongDate(selected.earnedAt)}
            </Text>
          </Column>
        </Sheet>
      )}
    </>
  );
}
