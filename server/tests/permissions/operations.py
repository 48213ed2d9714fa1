"""The expected access to every operation of `openapi.json`, by operationId."""

from tests.permissions.access import (
    ACTIVE,
    OWNER,
    PRIVATE_READ,
    PRIVATE_WRITE,
    PUBLIC,
    REVIEWABLE_READ,
    SIGNED_IN,
    Operation,
    build_moderator_operation,
    build_organizer_operation,
)
from tests.permissions.dataset import NEW_EMAIL
from tests.tournaments.factories import build_tournament_body

NEW_ID = "7d9f0c1e-52b4-4c57-9a39-0d6c1b8e4f21"
REASON = {"reason": "That is not what happened."}
POOL = {"gameType": "pool"}
SCORE = {"framesA": 5, "framesB": 3}
PROPOSAL = {"proposedAt": "$future_time"}
SEASON = {"startDate": "$start_date", "endDate": "$end_date"}
LEAGUE = {"name": "Leeds Ladder", "divisionCount": 1}
EVENT = {"eventType": "tournament", "eventId": "$live_tournament_id"}
PROFILE = {"displayName": "Nina Park", "birthDate": "2000-01-01", "cityId": "$target_city_id"}
PENDING = {"match_id": "pending_match_id"}
LIVE = {"tournament_id": "live_tournament_id"}

ACCOUNT_OPERATIONS = {
    "getHealth": Operation(PUBLIC),
    "getReadiness": Operation(PUBLIC),
    "requestCode": Operation(PUBLIC, {"email": "other@cueline.test"}),
    "verifyCode": Operation(PUBLIC, {"email": NEW_EMAIL, "code": "$code"} | PROFILE),
    "refreshTokens": Operation(PUBLIC, {"refreshToken": "$refresh_token"}),
    "listCities": Operation(PUBLIC),
    "getPhoto": Operation(PUBLIC),
    "signOut": Operation(SIGNED_IN),
    "getAccount": Operation(SIGNED_IN),
    "exportAccountData": Operation(SIGNED_IN),
    "requestDeletion": Operation(SIGNED_IN),
    "updateProfile": Operation(ACTIVE, {"displayName": "New Name"}),
    "setLanguage": Operation(ACTIVE, {"language": "ru"}),
    "uploadPhoto": Operation(ACTIVE),
    "removePhoto": Operation(ACTIVE),
    "listNotifications": Operation(SIGNED_IN),
    "markNotificationsRead": Operation(ACTIVE, {}),
    "getNotificationSettings": Operation(SIGNED_IN),
    "updateNotificationSettings": Operation(ACTIVE, {"invites": False}),
    "registerPushToken": Operation(ACTIVE, {"token": "sample-push-token"}),
    "getHome": Operation(SIGNED_IN),
    "getStats": Operation(SIGNED_IN, query=POOL),
    "getReputation": Operation(SIGNED_IN),
    "listAchievements": Operation(SIGNED_IN),
    "markAchievementsSeen": Operation(ACTIVE, {"codes": ["first_win"]}),
}

COMMUNITY_OPERATIONS = {
    "listClubs": Operation(SIGNED_IN),
    "listNearbyClubs": Operation(SIGNED_IN, {"lat": 53.8, "lng": -1.55}),
    "getClub": Operation(REVIEWABLE_READ, path={"club_id": "suggested_club_id"}),
    "suggestClub": Operation(ACTIVE, {"name": "Kirkstall Snooker Hall"}),
    "searchPlayers": Operation(SIGNED_IN),
    "listSuggestedOpponents": Operation(SIGNED_IN, query=POOL),
    "listKnownOpponents": Operation(SIGNED_IN),
    "listBlockedPlayers": Operation(SIGNED_IN),
    "getPlayer": Operation(SIGNED_IN),
    "followPlayer": Operation(ACTIVE),
    "unfollowPlayer": Operation(ACTIVE),
    "blockPlayer": Operation(ACTIVE),
    "unblockPlayer": Operation(ACTIVE),
    "listRankings": Operation(SIGNED_IN, query=POOL),
    "getRankingStanding": Operation(SIGNED_IN, query=POOL),
    "listOpenInvites": Operation(SIGNED_IN),
    "createInvite": Operation(ACTIVE, {"toId": "$player_id", "gameType": "snooker"} | PROPOSAL),
    "getInvite": Operation(PRIVATE_READ),
    "acceptInvite": Operation(PRIVATE_WRITE, owner="opponent"),
    "declineInvite": Operation(PRIVATE_WRITE, owner="opponent"),
    "counterInvite": Operation(PRIVATE_WRITE, PROPOSAL, owner="opponent"),
    "cancelInvite": Operation(PRIVATE_WRITE),
    "getPublicLink": Operation(SIGNED_IN, query=EVENT),
    "enablePublicLink": Operation(OWNER, query=EVENT, owner="organizer"),
    "revokePublicLink": Operation(OWNER, query=EVENT, owner="organizer"),
}

MATCH_OPERATIONS = {
    "listMatches": Operation(SIGNED_IN),
    "getMatchStakes": Operation(SIGNED_IN, query=POOL | {"opponentId": "$player_id"}),
    "reportMatch": Operation(
        ACTIVE,
        {
            "id": NEW_ID,
            "gameType": "snooker",
            "opponentId": "$player_id",
            "framesWon": 5,
            "framesLost": 3,
        },
    ),
    "getMatch": Operation(REVIEWABLE_READ, path=PENDING),
    "confirmMatch": Operation(OWNER, path=PENDING, owner="opponent"),
    "disputeMatch": Operation(OWNER, REASON, path=PENDING, owner="opponent"),
    "withdrawMatch": Operation(OWNER, path=PENDING),
    "cancelMatch": Operation(OWNER, path={"match_id": "scheduled_match_id"}),
    "createReport": Operation(ACTIVE, REASON | {"targetType": "match", "targetId": "$match_id"}),
}

MODERATION_OPERATIONS = {
    "listModerationCases": build_moderator_operation(),
    "getModerationCase": build_moderator_operation(query={"kind": "dispute"}),
    "decideModerationCase": build_moderator_operation(
        REASON | {"kind": "dispute", "action": "dismiss_dispute"}
    ),
    "voidMatch": build_moderator_operation(REASON),
    "restoreMatch": build_moderator_operation(REASON, match_id="voided_match_id"),
    "previewVoid": build_moderator_operation({"matchIds": ["$match_id"]}),
    "voidMatches": build_moderator_operation(REASON | {"matchIds": ["$match_id"]}),
    "getPlayerReview": build_moderator_operation(player_id="reporter_id"),
    "applyPlayerAction": build_moderator_operation(REASON | {"action": "warn"}),
    "reversePenalty": build_moderator_operation(REASON),
    "listCityUsage": build_moderator_operation(),
    "editCity": build_moderator_operation(
        REASON | {"name": "Ledsham", "region": None, "country": "GB", "timeZone": "Europe/London"}
    ),
    "mergeCity": build_moderator_operation(REASON | {"targetCityId": "$target_city_id"}),
    "listAuditEntries": build_moderator_operation(),
}

LEAGUE_OPERATIONS = {
    "listLeagues": Operation(SIGNED_IN),
    "listOwnLeagueSeasons": Operation(SIGNED_IN),
    "listOrganizedLeagues": Operation(SIGNED_IN, owner="organizer"),
    "getLeague": Operation(SIGNED_IN),
    "listPastSeasons": Operation(SIGNED_IN, path={"league_id": "older_league_id"}),
    "listSeasonMatches": Operation(SIGNED_IN),
    "createLeague": Operation(ACTIVE, LEAGUE | SEASON | POOL),
    "joinLeague": Operation(ACTIVE, owner="organizer"),
    "leaveLeague": Operation(ACTIVE),
    "getLeagueConsole": build_organizer_operation(),
    "updateLeague": build_organizer_operation(LEAGUE),
    "cancelLeague": build_organizer_operation(),
    "assignLeagueEntrant": build_organizer_operation({"division": 1}),
    "removeLeagueEntrant": build_organizer_operation(),
    "updateSeason": build_organizer_operation(SEASON, season_id="unstarted_season_id"),
    "startSeason": build_organizer_operation(season_id="unstarted_season_id"),
    "closeSeason": build_organizer_operation(),
    "enterLeagueResult": build_organizer_operation(
        SCORE | {"id": NEW_ID, "playerAId": "$third_entrant_id", "playerBId": "$player_id"}
    ),
    "approveLeagueResult": build_organizer_operation(match_id="league_match_id"),
}

TOURNAMENT_OPERATIONS = {
    "listTournaments": Operation(SIGNED_IN),
    "listOrganizedTournaments": Operation(SIGNED_IN, owner="organizer"),
    "listClubTournaments": Operation(SIGNED_IN),
    "listPastTournaments": Operation(SIGNED_IN),
    "listPlayableMatches": Operation(SIGNED_IN),
    "getTournament": Operation(SIGNED_IN),
    "listTournamentEntries": Operation(SIGNED_IN),
    "getBracket": Operation(SIGNED_IN, path=LIVE),
    "getTournamentSchedule": Operation(SIGNED_IN, path=LIVE),
    "getRoundRobinStandings": Operation(SIGNED_IN, path={"tournament_id": "round_robin_id"}),
    "createTournament": Operation(ACTIVE, build_tournament_body(startsAt="$future_time")),
    "registerForTournament": Operation(ACTIVE, owner="organizer"),
    "withdrawEntry": Operation(OWNER),
    "setCheckedIn": Operation(OWNER, {"isCheckedIn": True}),
    "setRunningScore": Operation(OWNER, {"framesA": 2, "framesB": 1}),
    "clearRunningScore": Operation(OWNER),
    "updateTournament": build_organizer_operation(build_tournament_body(startsAt="$future_time")),
    "replacePrizes": build_organizer_operation({"prizes": [{"place": 1, "description": "A cue"}]}),
    "startTournament": build_organizer_operation({}),
    "finishTournament": build_organizer_operation(tournament_id="played_tournament_id"),
    "cancelTournament": build_organizer_operation(),
    "addGuest": build_organizer_operation({"name": "Ann Lee"}),
    "reinstateEntry": build_organizer_operation(
        tournament_id="round_robin_id", entry_id="withdrawn_entry_id"
    ),
    "setCheckInOpen": build_organizer_operation({"isOpen": False}),
    "removeAbsentEntries": build_organizer_operation(),
    "reorderSeeds": build_organizer_operation({"entryIds": "$entry_ids"}),
    "resetSeeds": build_organizer_operation(),
    "shuffleSeeds": build_organizer_operation(),
    "generateBracket": build_organizer_operation(),
    "configureTables": build_organizer_operation({"tableCount": 2, "autoAssignTables": False}),
    "assignProposedTables": build_organizer_operation(**LIVE),
    "setRoundTime": build_organizer_operation(
        {"bracket": "winners", "round": 2, "scheduledAt": "$future_time"}, **LIVE
    ),
    "setMatchTime": build_organizer_operation({"scheduledAt": "$future_time"}),
    "assignTable": build_organizer_operation({"tableNumber": 2}),
    "releaseTable": build_organizer_operation(tournament_match_id="called_row_id"),
    "recordTournamentResult": build_organizer_operation(SCORE),
    "recordWalkover": build_organizer_operation({"winnerEntryId": None}),
    "approveTournamentReport": build_organizer_operation(tournament_match_id="reported_row_id"),
    "reopenTournamentMatch": build_organizer_operation({}, tournament_match_id="finished_row_id"),
    "listDependentMatches": build_organizer_operation(tournament_match_id="finished_row_id"),
}

OPERATIONS = (
    ACCOUNT_OPERATIONS
    | COMMUNITY_OPERATIONS
    | MATCH_OPERATIONS
    | MODERATION_OPERATIONS
    | LEAGUE_OPERATIONS
    | TOURNAMENT_OPERATIONS
)
