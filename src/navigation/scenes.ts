import type {ComponentType} from 'react';

import {AchievementsScene} from '@/scenes/achievements';
import {AuditLogScene} from '@/scenes/auditLog';
import {BlockedPlayersScene} from '@/scenes/blockedPlayers';
import {ClubDetailScene} from '@/scenes/clubDetail';
import {ClubsScene} from '@/scenes/clubs';
import {ConfirmResultScene} from '@/scenes/confirmResult';
import {EditProfileScene} from '@/scenes/editProfile';
import {HomeScene} from '@/scenes/home';
import {InboxScene} from '@/scenes/inbox';
import {InviteDetailScene} from '@/scenes/inviteDetail';
import {InviteFormScene} from '@/scenes/inviteForm';
import {LeagueConsoleScene} from '@/scenes/leagueConsole';
import {LeagueDetailScene} from '@/scenes/leagueDetail';
import {LeagueFormScene} from '@/scenes/leagueForm';
import {LeagueResultFormScene} from '@/scenes/leagueResultForm';
import {LeaguesScene} from '@/scenes/leagues';
import {LiveScoreScene} from '@/scenes/liveScore';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {MatchHistoryScene} from '@/scenes/matchHistory';
import {ModerationCaseScene} from '@/scenes/moderationCase';
import {ModerationCitiesScene} from '@/scenes/moderationCities';
import {ModerationQueueScene} from '@/scenes/moderationQueue';
import {ModerationRecordScene} from '@/scenes/moderationRecord';
import {OrganizerConsoleScene} from '@/scenes/organizerConsole';
import {PlayerProfileScene} from '@/scenes/playerProfile';
import {PlayersScene} from '@/scenes/players';
import {ProfileScene} from '@/scenes/profile';
import {RankingsScene} from '@/scenes/rankings';
import {RecordMatchScene} from '@/scenes/recordMatch';
import {ReputationScene} from '@/scenes/reputation';
import {SeasonFormScene} from '@/scenes/seasonForm';
import {SettingsScene} from '@/scenes/settings';
import {StatsScene} from '@/scenes/stats';
import {SuggestClubScene} from '@/scenes/suggestClub';
import {TournamentConsoleScene} from '@/scenes/tournamentConsole';
import {TournamentDetailScene} from '@/scenes/tournamentDetail';
import {TournamentFormScene} from '@/scenes/tournamentForm';
import {TournamentsScene} from '@/scenes/tournaments';

import {requireModerator} from './requireModerator';
import type {SceneParamList, SceneProps, TabParamList} from './types';

export const TAB_SCENES: {[Name in keyof TabParamList]: ComponentType} = {
  Home: HomeScene,
  Leagues: LeaguesScene,
  Tournaments: TournamentsScene,
  Players: PlayersScene,
  Profile: ProfileScene,
};

export const STACK_SCENES: {
  [Name in keyof SceneParamList]: ComponentType<SceneProps<Name>>;
} = {
  Stats: StatsScene,
  Achievements: AchievementsScene,
  ConfirmResult: ConfirmResultScene,
  LiveScore: LiveScoreScene,
  MatchDetail: MatchDetailScene,
  MatchHistory: MatchHistoryScene,
  RecordMatch: RecordMatchScene,
  LeagueConsole: LeagueConsoleScene,
  LeagueDetail: LeagueDetailScene,
  LeagueForm: LeagueFormScene,
  LeagueResultForm: LeagueResultFormScene,
  OrganizerConsole: OrganizerConsoleScene,
  SeasonForm: SeasonFormScene,
  TournamentConsole: TournamentConsoleScene,
  TournamentDetail: TournamentDetailScene,
  TournamentForm: TournamentFormScene,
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
  Reputation: ReputationScene,
  ModerationQueue: requireModerator(ModerationQueueScene),
  ModerationCase: requireModerator(ModerationCaseScene),
  ModerationRecord: requireModerator(ModerationRecordScene),
  ModerationCities: requireModerator(ModerationCitiesScene),
  AuditLog: requireModerator(AuditLogScene),
};
