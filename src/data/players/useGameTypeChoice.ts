import {useState} from 'react';

import type {GameType} from '@/utils/gameTypes';
import {getMostPlayedGameType} from '@/utils/ratings';

import {api} from '../api';

/** The state of a game selector, which starts at `initialGameType` or the player's main game. */
export function useGameTypeChoice(
  initialGameType?: GameType,
): [GameType, (gameType: GameType) => void] {
  const [chosenGameType, setChosenGameType] = useState(initialGameType);
  const ratings = api.endpoints.getHome.useQueryState().data?.ratings;
  return [
    chosenGameType ?? getMostPlayedGameType(ratings ?? []),
    setChosenGameType,
  ];
}
