import {AchievementBadge} from '@/components/AchievementBadge';
import {Banner} from '@/components/Banner';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {translateMessage} from '@/i18n';

import {PromptCard} from './PromptCard';
import type {HomeSectionProps} from './useHomeViewModel';

export function Notices({
  home,
  queuedMatchCount,
  refusedMatchCount,
  newAchievements,
  openHistory,
  openAchievements,
  openRecordMatch,
}: HomeSectionProps) {
  const [newAchievement] = newAchievements;
  const hasRefusal = refusedMatchCount > 0;
  return (
    <>
      {queuedMatchCount > 0 && (
        <Banner
          tone={hasRefusal ? 'negative' : 'warning'}
          icon={hasRefusal ? undefined : 'cloud-upload-outline'}
          message={
            hasRefusal
              ? translateMessage('home.refusedMatches', {
                  count: refusedMatchCount,
                })
              : translateMessage('home.queuedMatches', {
                  count: queuedMatchCount,
                })
          }
          action={{
            label: translateMessage('home.review'),
            onPress: openHistory,
          }}
        />
      )}
      {newAchievement && (
        <ListGroup>
          <ListRow
            tone="gold"
            leading={<AchievementBadge code={newAchievement.code} size={40} />}
            title={translateMessage('home.newBadges', {
              count: newAchievements.length,
            })}
            subtitle={translateMessage('home.newBadgesHint')}
            onPress={openAchievements}
          />
        </ListGroup>
      )}
      {!home.hasPlayed && queuedMatchCount === 0 && (
        <PromptCard
          requiresWriteAccess
          illustration="rack"
          title={translateMessage('home.firstMatch.title')}
          message={translateMessage('home.firstMatch.message')}
          onPress={openRecordMatch}
        />
      )}
    </>
  );
}
