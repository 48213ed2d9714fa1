import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '../api';
import {connectionRestored} from '../connectivity/connectivitySlice';
import {sessionStarted} from '../session/sessionSlice';
import type {AppStartListening, AppThunk} from '../store/types';
import {
  isScoreChange,
  scoreboardDiscarded,
  selectScoreboard,
} from './liveScoreSlice';
import {countFrames, type Scoreboard} from './scoreboard';

function sendRunningScore(
  scoreboard: Scoreboard | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const tournamentMatchId = scoreboard?.link.tournamentMatchId;
    if (!tournamentMatchId || !scoreboard.tournament) {
      return;
    }
    const ownFrames = countFrames(scoreboard, 'own');
    const opponentFrames = countFrames(scoreboard, 'opponent');
    const framesRequest =
      scoreboard.tournament.ownSide === 'A'
        ? {framesA: ownFrames, framesB: opponentFrames}
        : {framesA: opponentFrames, framesB: ownFrames};
    await dispatch(
      api.endpoints.setRunningScore.initiate(
        {tournamentMatchId, framesRequest},
        {track: false},
      ),
    );
  };
}

function clearRunningScore(
  scoreboard: Scoreboard | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const tournamentMatchId = scoreboard?.link.tournamentMatchId;
    if (tournamentMatchId) {
      await dispatch(
        api.endpoints.clearRunningScore.initiate(
          {tournamentMatchId},
          {track: false},
        ),
      );
    }
  };
}

/** Mirrors a tournament match's score in the bracket. A failure never interrupts the scoring. */
export function addRunningScoreListeners(
  startListening: AppStartListening,
): void {
  // Requests run one at a time, so that an older score cannot overwrite a newer one.
  let lastRequest = Promise.resolve();

  startListening({
    matcher: isAnyOf(isScoreChange, connectionRestored, sessionStarted),
    effect(_action, {dispatch, getState}) {
      lastRequest = lastRequest.then(() =>
        dispatch(sendRunningScore(selectScoreboard(getState()))),
      );
    },
  });

  startListening({
    actionCreator: scoreboardDiscarded,
    effect(_action, {dispatch, getOriginalState}) {
      const scoreboard = selectScoreboard(getOriginalState());
      lastRequest = lastRequest.then(() =>
        dispatch(clearRunningScore(scoreboard)),
      );
    },
  });
}
