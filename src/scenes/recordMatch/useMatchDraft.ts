import {useState} from 'react';

import type {GameType, PlayerSummary} from '@/data/api';
import {selectScoreboard} from '@/data/liveScore/liveScoreSlice';
import {countFrames} from '@/data/liveScore/scoreboard';
import {findFixture, type Fixture} from '@/data/matches/fixtures';
import {usePairing} from '@/data/matches/usePairing';
import {selectQueuedMatch} from '@/data/offlineQueue/offlineQueueSlice';
import {useAppSelector} from '@/data/store/hooks';
import type {SceneParamList} from '@/navigation/types';

import {type MatchDraft, restoreDraft} from './matchDraft';

type RecordMatchParams = NonNullable<SceneParamList['RecordMatch']>;

/** The values that the form takes from a refused match or from the scoreboard, fixed at mount. */
function useStoredValues({queuedMatchId, isFromLiveScore}: RecordMatchParams) {
  const queuedMatch = useAppSelector(state =>
    selectQueuedMatch(state, queuedMatchId),
  );
  const scoreboard = useAppSelector(selectScoreboard);
  const [stored] = useState(() => {
    if (queuedMatch?.refusal) {
      return {refusedMatch: queuedMatch, values: restoreDraft(queuedMatch)};
    }
    const values: Partial<MatchDraft> = {playedAt: new Date()};
    if (isFromLiveScore && scoreboard) {
      const {opponent, gameType, link} = scoreboard;
      const framesWon = countFrames(scoreboard, 'own');
      const framesLost = countFrames(scoreboard, 'opponent');
      return {
        values: {...values, opponent, gameType, link, framesWon, framesLost},
      };
    }
    return {values};
  });
  return stored;
}

export function useMatchDraft(params: RecordMatchParams) {
  const {refusedMatch, values} = useStoredValues(params);
  const {pairing, fixtures} = usePairing(params);
  const [edits, setEdits] = useState<Partial<MatchDraft>>({});
  const {opponent, link} = {...pairing, ...values, ...edits};
  const fixture = findFixture(fixtures, link, opponent?.id);
  const draft: MatchDraft = {
    ...pairing,
    framesWon: params.framesWon ?? 0,
    framesLost: params.framesLost ?? 0,
    playedAt: new Date(),
    club: fixture?.club ?? null,
    ...values,
    ...edits,
  };
  const availableFixtures = fixtures.filter(
    candidate =>
      !candidate.tournament?.isOpponentGuest &&
      (opponent
        ? candidate.opponent.id === opponent.id
        : candidate.kind !== 'league'),
  );

  function changeDraft(change: Partial<MatchDraft>): void {
    setEdits(previousEdits => ({...previousEdits, ...change}));
  }

  return {
    draft,
    refusedMatch,
    isDirty: Object.keys(edits).length > 0,
    fixture,
    availableFixtures,
    changeDraft,
    changeGameType(gameType: GameType): void {
      if (gameType !== draft.gameType) {
        changeDraft({gameType, link: {}});
      }
    },
    changeOpponent(player: PlayerSummary): void {
      const isLinkKept = findFixture(fixtures, link, player.id) !== undefined;
      changeDraft({opponent: player, link: isLinkKept ? link : {}});
    },
    changeFixture(choice: Fixture | undefined): void {
      changeDraft(
        choice
          ? {
              link: choice.link,
              opponent: choice.opponent,
              gameType: choice.gameType,
            }
          : {link: {}},
      );
    },
  };
}
