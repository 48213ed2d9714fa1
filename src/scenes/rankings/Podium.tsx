import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {FollowButton} from '@/components/FollowButton';
import {
  PodiumColumns,
  PodiumPlayer,
  PodiumStep,
  type PodiumPosition,
} from '@/components/Podium';
import {Text} from '@/components/Text';
import type {RankingEntry} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';
import {findRating} from '@/utils/ratings';

import {useStyles} from './styles';
import type {RankingsViewModel} from './useRankingsViewModel';

const FIRST_STEP = {height: 116, avatarSize: 68};
const SECOND_STEP = {height: 96, avatarSize: 54};
const THIRD_STEP = {height: 82, avatarSize: 54};
const VACANT_STEP_HEIGHT = 64;

interface PodiumEntryProps {
  entry: RankingEntry;
  viewModel: RankingsViewModel;
}

function PodiumEntry({entry: {position, player}, viewModel}: PodiumEntryProps) {
  const styles = useStyles();
  // By position, not by index, so that players who share a position stand equally high.
  const step = [FIRST_STEP, SECOND_STEP][position - 1] ?? THIRD_STEP;
  const rating = findRating(player.ratings, viewModel.gameType)?.value ?? '';
  const isOwn = player.id === viewModel.account.id;
  return (
    <>
      <PodiumPlayer
        position={position}
        name={player.displayName}
        avatar={<Avatar player={player} size={step.avatarSize} />}
        accessibilityLabel={translateMessage('rankings.podiumLabel', {
          position: formatOrdinal(position),
          name: player.displayName,
          rating,
        })}
        onPress={() => viewModel.openProfile(player.id)}>
        <Text
          variant="number"
          maxFontSizeMultiplier={1.5}
          tone={position === 1 ? 'gold' : 'text'}>
          {rating}
        </Text>
      </PodiumPlayer>
      <PodiumStep
        position={position}
        height={step.height}
        style={[styles.step, isOwn && styles.ownStep]}>
        <View style={styles.stepAction}>
          {isOwn ? (
            <Text variant="caption" tone="link">
              {translateMessage('common.you')}
            </Text>
          ) : (
            <FollowButton player={player} follows={viewModel.follows} />
          )}
        </View>
      </PodiumStep>
    </>
  );
}

export function Podium({viewModel}: {viewModel: RankingsViewModel}) {
  function renderColumn(position: PodiumPosition) {
    const entry = viewModel.podiumEntries[position - 1];
    return entry ? (
      <PodiumEntry entry={entry} viewModel={viewModel} />
    ) : (
      <PodiumStep height={VACANT_STEP_HEIGHT} />
    );
  }

  return <PodiumColumns renderColumn={renderColumn} />;
}
