import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from '../session/sessionSlice';
import {
  getMatchWinner,
  type MatchRules,
  type MatchSetup,
  type Scoreboard,
  type Side,
} from './scoreboard';
import {extendClock, startShot, toggleClock} from './shotClock';

interface LiveScoreState {
  scoreboard: Scoreboard | null;
  /** The rules of the last match, proposed for the next one. */
  lastRules: MatchRules;
}

const initialState: LiveScoreState = {
  scoreboard: null,
  lastRules: {
    raceTo: 5,
    firstBreaker: 'own',
    breakRule: 'alternate',
    shotSeconds: 0,
  },
};

function startFrame(scoreboard: Scoreboard): void {
  scoreboard.clock = {status: 'ready'};
  scoreboard.extendedSides = [];
}

function clearScoreboard(state: LiveScoreState): void {
  state.lastRules = state.scoreboard?.rules ?? state.lastRules;
  state.scoreboard = null;
}

export const liveScoreSlice = createSlice({
  name: 'liveScore',
  initialState,
  reducers: {
    matchStarted(state, {payload}: PayloadAction<MatchSetup>) {
      state.scoreboard = {
        ...payload,
        frameWinners: payload.frameWinners ?? [],
        clock: {status: 'ready'},
        extendedSides: [],
      };
    },
    rulesChanged({scoreboard}, {payload}: PayloadAction<Partial<MatchRules>>) {
      if (scoreboard) {
        Object.assign(scoreboard.rules, payload);
        if (payload.shotSeconds !== undefined) {
          scoreboard.clock = {status: 'ready'};
        }
      }
    },
    frameWon({scoreboard}, {payload: side}: PayloadAction<Side>) {
      if (scoreboard && !getMatchWinner(scoreboard)) {
        scoreboard.frameWinners.push(side);
        startFrame(scoreboard);
      }
    },
    frameUndone({scoreboard}) {
      if (scoreboard?.frameWinners.pop()) {
        startFrame(scoreboard);
      }
    },
    shotStarted({scoreboard}, {payload: {now}}: PayloadAction<{now: number}>) {
      if (scoreboard) {
        scoreboard.clock = startShot(scoreboard.rules.shotSeconds, now);
      }
    },
    clockToggled({scoreboard}, {payload: {now}}: PayloadAction<{now: number}>) {
      if (scoreboard) {
        scoreboard.clock = toggleClock(
          scoreboard.clock,
          scoreboard.rules.shotSeconds,
          now,
        );
      }
    },
    extensionTaken(
      {scoreboard},
      {payload: {side, now}}: PayloadAction<{side: Side; now: number}>,
    ) {
      if (scoreboard && !scoreboard.extendedSides.includes(side)) {
        scoreboard.extendedSides.push(side);
        scoreboard.clock = extendClock(
          scoreboard.clock,
          scoreboard.rules.shotSeconds,
          now,
        );
      }
    },
    scoreboardFinished: clearScoreboard,
    scoreboardDiscarded: clearScoreboard,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectScoreboard: state => state.scoreboard,
    selectLastRules: state => state.lastRules,
  },
});

export const {
  matchStarted,
  rulesChanged,
  frameWon,
  frameUndone,
  shotStarted,
  clockToggled,
  extensionTaken,
  scoreboardFinished,
  scoreboardDiscarded,
} = liveScoreSlice.actions;
export const {selectScoreboard, selectLastRules} = liveScoreSlice.selectors;
export const isScoreChange = isAnyOf(matchStarted, frameWon, frameUndone);
