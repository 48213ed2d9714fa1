import type {LinkingOptions} from '@react-navigation/native';

import {DEEP_LINK_PREFIX} from '@/utils/deepLinks';
import {GAME_TYPES} from '@/utils/gameTypes';
import {CASE_KINDS} from '@/utils/moderation';

import type {StackParamList} from './types';

const MAXIMUM_COUNT = 50;

// A link is outside input: a parameter that is not valid is dropped.
function parseGameType(value: string) {
  return GAME_TYPES.find(gameType => gameType === value);
}

function parseCaseKind(value: string) {
  return CASE_KINDS.find(kind => kind === value);
}

function parseCount(value: string) {
  const count = Number(value);
  return /^\d+$/.test(value) && count <= MAXIMUM_COUNT ? count : undefined;
}

function parseSeasonNumber(value: string) {
  return /^[1-9]\d{0,3}$/.test(value) ? Number(value) : undefined;
}

const parse = {
  kind: parseCaseKind,
  seasonNumber: parseSeasonNumber,
  gameType: parseGameType,
  framesWon: parseCount,
  framesLost: parseCount,
  raceTo: parseCount,
};

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Leagues: 'leagues',
          Tournaments: 'tournaments',
          Players: 'players',
          Profile: 'profile',
        },
      },
      SignIn: 'sign-in',

      RecordMatch: {path: 'record', parse},
      ConfirmResult: 'matches/:matchId/confirm',
      MatchHistory: {path: 'matches', parse},
      MatchDetail: 'matches/:matchId',
      LiveScore: {path: 'live', parse},

      Stats: {path: 'stats', parse},
      Achievements: 'achievements',
      Reputation: 'reputation',

      Rankings: {path: 'rankings', parse},
      PlayerProfile: 'players/:playerId',
      InviteForm: {path: 'invites/new', parse},
      InviteDetail: 'invites/:inviteId',
      Inbox: 'inbox',

      Clubs: 'clubs',
      ClubDetail: 'clubs/:clubId',
      SuggestClub: 'clubs/new',
      Settings: 'settings',
      EditProfile: 'settings/profile',
      BlockedPlayers: 'settings/blocked',

      LeagueDetail: {path: 'leagues/:leagueId', parse},
      LeagueForm: 'leagues/new',
      LeagueConsole: 'leagues/:leagueId/console',
      SeasonForm: {path: 'leagues/:leagueId/season', parse},
      LeagueResultForm: {path: 'leagues/:leagueId/result', parse},
      OrganizerConsole: 'organizer',

      TournamentDetail: 'tournaments/:tournamentId',
      TournamentForm: 'tournaments/new',
      TournamentConsole: 'tournaments/:tournamentId/console',

      ModerationQueue: 'moderation',
      ModerationCase: {path: 'moderation/cases/:caseId', parse},
      ModerationRecord: 'moderation/players/:playerId',
      ModerationCities: 'moderation/cities',
      AuditLog: 'moderation/audit-log',
    },
  },
};
