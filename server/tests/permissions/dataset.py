"""Objects of every kind, in the states in which their routes succeed."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import User
from cueline.accounts.sessions import create_session
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.ratings.reputation import list_penalties
from tests.clubs.factories import create_club
from tests.factories import create_moderator, create_suspended_user, create_user, create_users
from tests.invites.factories import create_invite
from tests.leagues import factories as leagues
from tests.moderation.factories import MODERATOR_REASON, create_match_report
from tests.photos import upload_photo
from tests.results import factories as results
from tests.tournaments import factories as tournaments

NEW_EMAIL = "newcomer@cueline.test"


@dataclass(frozen=True)
class Dataset:
    user_by_name: dict[str, User]
    values: dict[str, object]
    """What the placeholders of `operations.OPERATIONS` stand for."""


def create_dataset(client, services):
    """`unrelated`, `suspended` and `moderator` are party to none of the objects."""
    users = {name: create_user(name.title()) for name in ("player", "opponent", "organizer")}
    player, opponent, organizer = users.values()
    users |= {
        "unrelated": create_user("Unrelated"),
        "suspended": create_suspended_user(),
        "moderator": create_moderator(),
    }
    entrants = [player, opponent, *create_users(6)]
    values = {
        **create_matches(player, opponent),
        **create_leagues(organizer, entrants[:3]),
        **create_unstarted_tournament(client, organizer, entrants[:4]),
        **create_live_tournament(client, organizer, entrants),
        **create_other_tournaments(client, organizer, entrants[:4]),
        **create_cases(client, users["moderator"], player, entrants[2]),
        **create_relationships(client, player, opponent, entrants[-1]),
        **create_credentials(client, services, entrants[-1]),
    }
    assign_distinct_birth_dates()
    return Dataset(users, values)


def assign_distinct_birth_dates():
    with open_transaction():
        for index, user in enumerate(db.session.scalars(select(User))):
            user.birth_date = date(1970 + index, 3, 14)


def create_matches(player, opponent):
    return {
        "match_id": results.create_confirmed_match(player, opponent).id,
        "pending_match_id": results.create_pending_match(player, opponent).id,
        "scheduled_match_id": results.create_scheduled_match(player, opponent).id,
    }


def create_leagues(organizer, entrants):
    closed, unstarted, running = (
        leagues.get_season(leagues.create_league(organizer)) for _ in range(3)
    )
    for season in (closed, unstarted, running):
        leagues.enter_players(season, entrants)
    for season in (closed, running):
        leagues.start_season(season)
        leagues.create_league_win(season, entrants[0], entrants[2])
    leagues.close_season(closed)
    match = results.create_pending_match(*entrants[:2], league_season_id=running.id)
    return {
        "league_id": running.league_id,
        "season_id": running.id,
        "league_match_id": match.id,
        "third_entrant_id": entrants[2].id,
        "unstarted_season_id": unstarted.id,
        "older_league_id": closed.league_id,
    }


def find_entry_id(tournament, user):
    return next(entry.id for entry in tournament.entries if entry.user_id == user.id)


def create_unstarted_tournament(client, organizer, entrants):
    club = create_club()
    tournament = tournaments.create_tournament(organizer, entrants, club_id=club.id)
    path = f"/tournaments/{tournament.id}"
    client.put(f"{path}/check-in", json={"isOpen": True}, user=organizer)
    for entry in tournament.entries:
        client.put(
            f"{path}/entries/{entry.id}/check-in", json={"isCheckedIn": True}, user=organizer
        )
    client.post(f"{path}/bracket", user=organizer)
    return {
        "club_id": club.id,
        "tournament_id": tournament.id,
        "entry_id": find_entry_id(tournament, entrants[0]),
        "entry_ids": [entry.id for entry in tournament.entries],
    }


def create_live_tournament(client, organizer, entrants):
    tournament = tournaments.create_live_tournament(organizer, entrants)
    ready, reported, finished, called = (
        tournaments.get_match_row(tournament, number) for number in (1, 2, 3, 4)
    )
    tournaments.configure_tables(tournament, 3)
    tournaments.report_result(tournament, 2)
    tournaments.record_result(tournament, 3)
    client.put(f"/tournament-matches/{called.id}/table", json={"tableNumber": 1}, user=organizer)
    client.put(f"/public-link?eventType=tournament&eventId={tournament.id}", user=organizer)
    return {
        "live_tournament_id": tournament.id,
        "tournament_match_id": ready.id,
        "reported_row_id": reported.id,
        "finished_row_id": finished.id,
        "called_row_id": called.id,
    }


def create_other_tournaments(client, organizer, entrants):
    tournaments.create_finished_tournament(organizer, entrants[:2])
    played = tournaments.create_live_tournament(organizer, entrants[2:])
    tournaments.play_remaining_matches(played)
    round_robin = tournaments.create_live_tournament(
        organizer, entrants, format=tournaments.ROUND_ROBIN
    )
    entry_id = find_entry_id(round_robin, entrants[-1])
    client.delete(f"/tournaments/{round_robin.id}/entries/{entry_id}", user=organizer)
    return {
        "played_tournament_id": played.id,
        "round_robin_id": round_robin.id,
        "withdrawn_entry_id": entry_id,
    }


def create_cases(client, moderator, player, disputer):
    upheld, disputed = (results.create_disputed_match(player, disputer) for _ in range(2))
    decision = {"kind": "dispute", "action": "uphold_dispute", "reason": MODERATOR_REASON}
    client.post(f"/moderation/cases/{upheld.id}/decision", json=decision, user=moderator)
    create_match_report(disputer, results.create_confirmed_match(player, disputer))
    return {
        "case_id": disputed.id,
        "voided_match_id": upheld.id,
        "penalty_id": list_penalties(player.id)[0].id,
        "suggested_club_id": create_club("The Corner Pocket", suggested_by=player).id,
        "city_id": create_user(city=CityChoice("Leds")).city_id,
        "target_city_id": player.city_id,
    }


def create_relationships(client, player, opponent, blocked_user):
    client.put(f"/players/{opponent.id}/follow", user=player)
    client.put(f"/players/{blocked_user.id}/block", user=player)
    upload_photo(client, opponent)
    current_time = get_current_time()
    return {
        "player_id": opponent.id,
        "reporter_id": player.id,
        "key": opponent.photo_url.rpartition("/")[2],
        "invite_id": create_invite(player, opponent).id,
        "future_time": (current_time + timedelta(days=2)).isoformat(),
        "start_date": current_time.date().isoformat(),
        "end_date": (current_time + timedelta(days=60)).date().isoformat(),
    }


def create_credentials(client, services, user):
    client.post("/auth/code", json={"email": NEW_EMAIL})
    return {
        "code": re.search(r"\d{6}", services.mail_sender.messages[-1].body).group(),
        "refresh_token": create_session(user).refresh_token,
    }
