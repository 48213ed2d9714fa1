import type {PlayerCard} from '@/data/api';
import type {Follows} from '@/data/players/useFollows';
import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {IconButton} from '../IconButton';

interface FollowButtonProps {
  player: PlayerCard;
  follows: Follows;
  appearance?: 'icon' | 'button';
}

export function FollowButton({
  player,
  follows,
  appearance = 'icon',
}: FollowButtonProps) {
  const isFollowed = follows.isFollowed(player);
  const icon = isFollowed ? 'account-check' : 'account-plus-outline';
  const label = translateMessage(
    isFollowed ? 'players.unfollowName' : 'players.followName',
    {name: player.displayName},
  );
  const toggleFollow = () => follows.toggleFollow(player);
  return appearance === 'icon' ? (
    <IconButton
      requiresWriteAccess
      icon={icon}
      tone={isFollowed ? 'positive' : 'mutedText'}
      label={label}
      onPress={toggleFollow}
    />
  ) : (
    <Button
      requiresWriteAccess
      isFlexible
      variant="outline"
      size="large"
      icon={icon}
      label={translateMessage(
        isFollowed ? 'players.following' : 'players.follow',
      )}
      accessibilityLabel={label}
      onPress={toggleFollow}
    />
  );
}
