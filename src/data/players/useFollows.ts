import {useState} from 'react';

import {showErrorToast} from '@/services/toasts';

import {
  type PlayerCard,
  useFollowPlayerMutation,
  useUnfollowPlayerMutation,
} from '../api';
import {getErrorMessage} from '../api/errors';
import {invalidateTags} from '../api/tags';
import {useAppDispatch} from '../store/hooks';

export interface Follows {
  isFollowed(player: PlayerCard): boolean;
  toggleFollow(player: PlayerCard): Promise<void>;
}

/** Follows and unfollows optimistically, and reverts on a refusal. */
export function useFollows(): Follows {
  const dispatch = useAppDispatch();
  const [followPlayer] = useFollowPlayerMutation();
  const [unfollowPlayer] = useUnfollowPlayerMutation();
  // Keyed by the cached object, so an override ends when a refetch replaces that object.
  const [overrides, setOverrides] = useState(new Map<PlayerCard, boolean>());

  function isFollowed(player: PlayerCard): boolean {
    return overrides.get(player) ?? player.isFollowed;
  }

  function setOverride(player: PlayerCard, value: boolean): void {
    setOverrides(current => new Map(current).set(player, value));
  }

  async function toggleFollow(player: PlayerCard): Promise<void> {
    const wasFollowed = isFollowed(player);
    const sendRequest = wasFollowed ? unfollowPlayer : followPlayer;
    setOverride(player, !wasFollowed);
    const {error} = await sendRequest({playerId: player.id});
    if (error) {
      setOverride(player, wasFollowed);
      showErrorToast(getErrorMessage(error));
    } else {
      dispatch(invalidateTags(['rankings']));
    }
  }

  return {isFollowed, toggleFollow};
}
