import type {ComponentType} from 'react';

import {AchievementsScene} from '@/scenes/achievements';
import {ConfirmResultScene} from '@/scenes/confirmResult';
import {LiveScoreScene} from '@/scenes/liveScore';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {MatchHistoryScene} from '@/scenes/matchHistory';
import {ProfileScene} from '@/scenes/profile';
import {RecordMatchScene} from '@/scenes/recordMatch';

import type {SceneParamList, SceneProps, TabParamList} from './types';

export const TAB_SCENES: {[Name in keyof TabParamList]?: ComponentType} = {
  Profile: ProfileScene,
};

export const STACK_SCENES: {
  [Name in keyof SceneParamList]?: ComponentType<SceneProps<Name>>;
} = {
  Achievements: AchievementsScene,
  ConfirmResult: ConfirmResultScene,
  LiveScore: LiveScoreScene,
  MatchDetail: MatchDetailScene,
  MatchHistory: MatchHistoryScene,
  RecordMatch: RecordMatchScene,
};
