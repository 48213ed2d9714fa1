import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {CaseKind} from '@/data/api';
import type {GameType} from '@/utils/gameTypes';

export type TabParamList = {
  Home: undefined;
  Leagues: undefined;
  Tournaments: undefined;
  Players: undefined;
  Profile: undefined;
};

/** The screens that a signed-in player pushes over the tabs. */
export type SceneParamList = {
  RecordMatch:
    | {
        opponentId?: string;
        gameType?: GameType;
        scheduledMatchId?: string;
        leagueSeasonId?: string;
        tournamentMatchId?: string;
        framesWon?: number;
        framesLost?: number;
        queuedMatchId?: string;
        /** Takes the opponent and the score from the scoreboard. */
        isFromLiveScore?: boolean;
      }
    | undefined;
  ConfirmResult: {matchId: string};
  MatchHistory: {gameType?: GameType; status?: string} | undefined;
  MatchDetail: {matchId: string};
  LiveScore:
    | {
        opponentId?: string;
        gameType?: GameType;
        scheduledMatchId?: string;
        tournamentMatchId?: string;
        raceTo?: number;
      }
    | undefined;

  Stats: {gameType?: GameType} | undefined;
  Achievements: undefined;
  Reputation: undefined;

  Rankings: {gameType?: GameType} | undefined;
  PlayerProfile: {playerId: string};
  InviteForm: {
    opponentId: string;
    gameType?: GameType;
    leagueSeasonId?: string;
    counteredInviteId?: string;
  };
  InviteDetail: {inviteId: string};
  Inbox: undefined;

  Clubs: undefined;
  ClubDetail: {clubId: string};
  SuggestClub: undefined;
  Settings: undefined;
  EditProfile: undefined;
  BlockedPlayers: undefined;

  LeagueDetail: {leagueId: string; seasonNumber?: number};
  LeagueForm: {leagueId?: string} | undefined;
  LeagueConsole: {leagueId: string};
  SeasonForm: {leagueId: string; seasonNumber?: number};
  LeagueResultForm: {leagueId: string; seasonNumber?: number};
  OrganizerConsole: undefined;

  TournamentDetail: {tournamentId: string};
  TournamentForm: {tournamentId?: string; clubId?: string} | undefined;
  TournamentConsole: {tournamentId: string};

  ModerationQueue: undefined;
  ModerationCase: {kind?: CaseKind; caseId: string};
  ModerationRecord: {playerId: string};
  ModerationCities: undefined;
  AuditLog: undefined;
};

export type StackParamList = SceneParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
};

export type SceneProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
