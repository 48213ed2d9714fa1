import type {ComponentType} from 'react';

import {AchievementsScene} from '@/scenes/achievements';
import {BlockedPlayersScene} from '@/scenes/blockedPlayers';
import {ClubDetailScene} from '@/scenes/clubDetail';
import {ClubsScene} from '@/scenes/clubs';
import {ConfirmResultScene} from '@/scenes/confirmResult';
import {EditProfileScene} from '@/scenes/editProfile';
import {HomeScene} from '@/scenes/home';
import {InboxScene} from '@/scenes/inbox';
import {InviteDetailScene} from '@/scenes/inviteDetail';
import {InviteFormScene} from '@/scenes/inviteForm';
import {LiveScoreScene} from '@/scenes/liveScore';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {MatchHistoryScene} from '@/scenes/matchHistory';
import {PlayerProfileScene} from '@/scenes/playerProfile';
import {PlayersScene} from '@/scenes/players';
import {ProfileScene} from '@/scenes/profile';
import {RankingsScene} from '@/scenes/rankings';
import {RecordMatchScene} from '@/scenes/recordMatch';
import {SettingsScene} from '@/scenes/settings';
import {StatsScene} from '@/scenes/stats';
import {SuggestClubScene} from '@/scenes/suggestClub';

import type {SceneParamList, SceneProps, TabParamList} from './types';

export const TAB_SCENES: {[Name in keyof TabParamList]?: ComponentType} = {
  Home: HomeScene,
  Players: PlayersScene,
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
  BlockedPlayers: BlockedPlayersScene,
  Inbox: InboxScene,
  InviteDetail: InviteDetailScene,
  InviteForm: InviteFormScene,
  PlayerProfile: PlayerProfileScene,
  Rankings: RankingsScene,
};
