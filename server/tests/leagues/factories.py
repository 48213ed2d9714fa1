from datetime import timedelta

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.league_management import service
from cueline.leagues import seasons
from cueline.leagues.entries import activate_entry
from cueline.leagues.groups import create_group
from cueline.leagues.queries import find_season, get_current_season
from cueline.leagues.standings import build_table
from cueline.rules.game_types import GameType
from dev.users import create_sample_user
from tests.factories import create_user
from tests.results.factories import create_confirmed_match


def create_league(organizer=None, *, division_count=1, name="Leeds Pool Ladder", **settings):
    """Create a group whose first season is open and runs from 10 days ago until 30 days ahead."""
    organizer = organizer or create_user("Olga Sokolova")
    today = get_current_time().date()
    defaults = {
        "start_date": today - timedelta(days=10),
        "end_date": today + timedelta(days=30),
        "promote_count": 2,
        "relegate_count": 2,
    }
    with open_transaction() as transaction:
        return create_group(
            transaction,
            organizer,
            name=name,
            description="",
            game_type=GameType.POOL,
            division_count=division_count,
            settings=seasons.SeasonSettings(**defaults | settings),
        )


def get_season(group, division=1, number=None):
    league = group.leagues[division - 1]
    return get_current_season(league) if number is None else find_season(league, number)


def enter_players(season, players):
    """Enter `players` with increasing join times, so that they start in this order."""
    first_join_time = get_current_time() - timedelta(days=1)
    with open_transaction():
        for index, player in enumerate(players):
            activate_entry(season, player.id, first_join_time + timedelta(seconds=index))
    return players


def create_players(player_count):
    with open_transaction():
        return [
            create_sample_user(f"Player {index + 1}", account_age=timedelta(days=365))
            for index in range(player_count)
        ]


def create_running_league(*entrant_counts, organizer=None, **options):
    """Create and start one division for each of `entrant_counts`, with new players."""
    group = create_league(organizer, division_count=len(entrant_counts), **options)
    for division, entrant_count in enumerate(entrant_counts, start=1):
        season = get_season(group, division)
        enter_players(season, create_players(entrant_count))
        start_season(season)
    return group


def start_season(season):
    with open_transaction() as transaction:
        seasons.start_season(transaction, season)


def close_season(season):
    with open_transaction() as transaction:
        service.close_season(transaction, season)


def list_entrants(season):
    return build_table(season).load_users()


def get_points(season, player):
    db.session.expire_all()
    return build_table(season).find_row(player.id).points


def create_league_win(season, winner, loser, **options):
    return create_confirmed_match(winner, loser, league_season_id=season.id, **options)


def send_challenge(client, season, challenger, opponent, **overrides):
    body = {
        "toId": str(opponent.id),
        "gameType": "pool",
        "proposedAt": (get_current_time() + timedelta(days=1)).isoformat(),
        "leagueSeasonId": str(season.id),
    }
    return client.post("/invites", json=body | overrides, user=challenger)


def accept_new_challenge(client, season, challenger, opponent):
    """Return the accepted invite as JSON."""
    invite_id = send_challenge(client, season, challenger, opponent).json["id"]
    return client.post(f"/invites/{invite_id}/accept", user=opponent).json
