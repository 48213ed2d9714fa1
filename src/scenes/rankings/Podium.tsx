import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {FollowButton} from '@/components/FollowButton';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {RankingEntry} from '@/data/api';
import {formatOrdinal, translateMessage} from '@/i18n';
import {materials} from '@/theme';
import {findRating} from '@/utils/ratings';

import {useStyles} from './styles';
import type {RankingsViewModel} from './useRankingsViewModel';

const FIRST_STEP = {height: 116, avatarSize: 68, color: materials.gold.base};
const SECOND_STEP = {height: 96, avatarSize: 54, color: materials.steel.base};
const THIRD_STEP = {height: 82, avatarSize: 54, color: materials.wood.base};

/** From left to right: second, first, third. */
const ENTRY_INDEXES = [1, 0, 2];

interface PodiumStepProps {
  entry: RankingEntry;
  viewModel: RankingsViewModel;
}

function PodiumStep({entry: {position, player}, viewModel}: PodiumStepProps) {
  const styles = useStyles();
  // By position, not by index, so that players who share a position stand equally high.
  const step = [FIRST_STEP, SECOND_STEP][position - 1] ?? THIRD_STEP;
  const rating = findRating(player.ratings, viewModel.gameType)?.value ?? '';
  const isOwn = player.id === viewModel.account.id;
  return (
    <>
      <Touchable
        aria-label={translateMessage('rankings.podiumLabel', {
          position: formatOrdinal(position),
          name: player.displayName,
          rating,
        })}
        onPress={() => viewModel.openProfile(player.id)}
        style={styles.podiumPlayer}>
        {position === 1 && <Icon name="crown" size={24} tone="gold" />}
        <View style={[styles.avatarRing, {borderColor: step.color}]}>
          <Avatar player={player} size={step.avatarSize} />
        </View>
        <Text
          variant="smallStrong"
          align="center"
          numberOfLines={2}
          style={styles.podiumName}>
          {player.displayName}
        </Text>
        <Text
          variant="number"
          maxFontSizeMultiplier={1.5}
          tone={position === 1 ? 'gold' : 'text'}>
          {rating}
        </Text>
      </Touchable>
      <View
        style={[
          styles.step,
          isOwn && styles.ownStep,
          {minHeight: step.height},
        ]}>
        <View style={[styles.stepEdge, {backgroundColor: step.color}]} />
        <Text aria-hidden variant={position === 1 ? 'display' : 'number'}>
          {position}
        </Text>
        <View style={styles.stepAction}>
          {isOwn ? (
            <Text variant="caption" tone="link">
              {translateMessage('common.you')}
            </Text>
          ) : (
            <FollowButton player={player} follows={viewModel.follows} />
          )}
        </View>
      </View>
    </>
  );
}

export function Podium({viewModel}: {viewModel: RankingsViewModel}) {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {ENTRY_INDEXES.map(index => {
        const entry = viewModel.podiumEntries[index];
        return (
          <View key={index} style={styles.podiumColumn}>
            {entry ? (
              <PodiumStep entry={entry} viewModel={viewModel} />
            ) : (
              <View style={[styles.step, styles.vacantStep]} />
            )}
          </View>
        );
      })}
    </View>
  );
}
