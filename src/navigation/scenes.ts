import type {ComponentType} from 'react';

import {AchievementsScene} from '@/scenes/achievements';
import {ClubDetailScene} from '@/scenes/clubDetail';
import {ClubsScene} from '@/scenes/clubs';
import {ConfirmResultScene} from '@/scenes/confirmResult';
import {EditProfileScene} from '@/scenes/editProfile';
import {HomeScene} from '@/scenes/home';
import {LiveScoreScene} from '@/scenes/liveScore';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {MatchHistoryScene} from '@/scenes/matchHistory';
import {ProfileScene} from '@/scenes/profile';
import {RecordMatchScene} from '@/scenes/recordMatch';
import {SettingsScene} from '@/scenes/settings';
import {StatsScene} from '@/scenes/stats';
import {SuggestClubScene} from '@/scenes/suggestClub';

import type {SceneParamList, SceneProps, TabParamList} from './types';

export const TAB_SCENES: {[Name in keyof TabParamList]?: ComponentType} = {
  Home: HomeScene,
  Profile: ProfileScene,
};

export const STACK_SCENES: {
  [Name in keyof SceneParamList]?: ComponentType<SceneProps<Name>>;
} = {
  Stats: StatsScene,
  Achievements: AchievementsScene,
  ConfirmResult: ConfirmResultScene,
  LiveScore: LiveScoreScene,
  MatchDetail: MatchDetailScene,
  MatchHistory: MatchHistoryScene,
  RecordMatch: RecordMatchScene,
  Clubs: ClubsScene,
  ClubDetail: ClubDetailScene,
  SuggestClub: SuggestClubScene,
  Settings: SettingsScene,
  EditProfile: EditProfileScene,
};
