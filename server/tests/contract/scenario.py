"""Rows in every state that routes act on, and a way to undo what a request changed."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text

from cueline.accounts.cities import CityChoice
from cueline.core.clock import get_current_time
from cueline.core.database import Base, db
from cueline.core.schemas import convert_to_camel_case
from cueline.core.transaction import open_transaction
from tests.clubs.factories import create_club
from tests.database import delete_all_rows
from tests.factories import create_moderator, create_user
from tests.invites.factories import create_invite
from tests.leagues import factories as leagues
from tests.moderation.factories import MODERATOR_REASON, create_user_report, suspend_user
from tests.players.factories import create_follow
from tests.results import factories as results
from tests.tournaments import factories as tournaments

VARIANT_COUNT = 4


@dataclass(frozen=True)
class Scenario:
    user_headers: dict[str, str]
    """Of the player who organizes every event and plays in it."""
    moderator_headers: dict[str, str]
    values_by_name: dict[str, list]
    """Stored ids and usable values. Those at one index, called a variant, fit together."""

    def list_variants(self, value):
        return [self.replace_values(value, variant) for variant in range(VARIANT_COUNT)]

    def replace_values(self, value, variant, name=""):
        """Return the JSON `value` with the scenario's values in place of generated ones."""
        if isinstance(value, dict):
            return {key: self.replace_values(item, variant, key) for key, item in value.items()}
        if isinstance(value, list):
            return [self.replace_values(item, variant, name.removesuffix("s")) for item in value]
        values = self.values_by_name.get(convert_to_camel_case(name))
        has_same_type = values and type(value) is type(values[0])
        return values[variant % len(values)] if has_same_type else value


def create_scenario(client):
    user, opponent, moderator = (
        create_user("Mira Holt"),
        create_user("Tom Reyes"),
        create_moderator(),
    )
    rival, visitor = create_user("Nina Park"), create_user("Olga Reed", city=CityChoice("York"))
    create_follow(user, opponent)
    open_league, running_league = (leagues.create_league(user, name=name) for name in ("A1", "B2"))
    seasons = [leagues.get_season(group) for group in (running_league, open_league)]
    leagues.enter_players(seasons[0], [user, opponent, rival])
    leagues.start_season(seasons[0])
    matches = [
        results.create_pending_match(opponent, user, league_season_id=seasons[0].id),
        results.create_confirmed_match(user, opponent),
        results.create_disputed_match(user, opponent),
        results.create_confirmed_match(rival, opponent),
    ]
    results.void_matches(matches[-1])
    entrants = [user, opponent, rival, "Guest"]
    open_tournament = tournaments.create_tournament(user, entrants)
    live_tournament = tournaments.create_live_tournament(user, entrants, format=tournaments.DOUBLE)
    round_robin = tournaments.create_live_tournament(user, entrants, format=tournaments.ROUND_ROBIN)
    tournaments.configure_tables(live_tournament, 2)
    tournaments.report_result(live_tournament, 2)
    tournaments.play_remaining_matches(round_robin)
    events = [live_tournament, open_tournament, round_robin]
    bracket_rows = [
        tournaments.get_match_row(tournament, number)
        for tournament, number in [(live_tournament, 1), (live_tournament, 2), (round_robin, 1)]
    ]
    rows_by_names = {
        "caseId": [rival, create_club("New Hall", suggested_by=user), matches[2]],
        "cityId": [user.city, visitor.city],
        "targetCityId": [visitor.city],
        "opponentId toId": [create_user("Ada Frost"), opponent],
        "clubId": [create_club()],
        "entryId winnerEntryId": [tournament.entries[0] for tournament in events],
        "eventId": [live_tournament, running_league.leagues[0]],
        "inviteId": [create_invite(opponent, user), create_invite(user, rival)],
        "leagueId": [season.league for season in seasons],
        "matchId": matches,
        "playerId playerAId targetId": [opponent, visitor, user],
        "playerBId": [rival],
        "reportId": [create_user_report(user, rival)],
        "scheduledMatchId": [results.create_scheduled_match(user, opponent)],
        "seasonId leagueSeasonId": seasons,
        "tournamentId": events,
        "tournamentMatchId resetMatchId": bracket_rows,
    }
    suspend_user(moderator, visitor)
    return Scenario(
        client.create_headers(user),
        client.create_headers(moderator),
        build_values_by_name(rows_by_names),
    )


def build_values_by_name(rows_by_names):
    now = get_current_time()
    values_by_names = {
        "playedAt": [now.isoformat()],
        "proposedAt scheduledAt startsAt": [(now + timedelta(days=1)).isoformat()],
        "startDate": [now.date().isoformat()],
        "endDate": [(now + timedelta(days=60)).date().isoformat()],
        "framesA framesWon": [5],
        "bracket": ["winners"],
        "round": [1],
        "framesB framesLost": [3],
        "reason": [MODERATOR_REASON],
        "timeZone": ["Europe/London"],
        "action": ["warn", "approve_club", "uphold_dispute"],
        "kind": ["report", "club", "dispute"],
        "eventType": ["tournament", "league"],
    } | {names: [str(row.id) for row in rows] for names, rows in rows_by_names.items()}
    return {name: values for names, values in values_by_names.items() for name in names.split()}


@contextmanager
def save_snapshot(app):
    """Copy every table, and yield a function that restores the copies."""
    names = list(Base.metadata.tables)
    with app.app_context(), open_transaction():
        db.session.execute(text("CREATE SCHEMA snapshot"))
        for name in names:
            db.session.execute(text(f'CREATE TABLE snapshot."{name}" AS TABLE "{name}"'))
    insertions = ", ".join(
        f'restored_{name} AS (INSERT INTO "{name}" TABLE snapshot."{name}")' for name in names
    )

    def restore_snapshot():
        with app.app_context(), open_transaction():
            delete_all_rows()
            db.session.execute(text(f"WITH {insertions} SELECT 1"))

    try:
        yield restore_snapshot
    finally:
        with app.app_context():
            db.session.execute(text("DROP SCHEMA snapshot CASCADE"))
            delete_all_rows()
