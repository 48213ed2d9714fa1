from collections.abc import Iterable
from uuid import UUID

from cueline.core.realtime import publish_change, publish_event
from cueline.core.transaction import Transaction
from cueline.leagues.models import LeagueGroup

LEAGUE_TAG = "leagues"
CONSOLE_TAG = "league_console"


def get_league_room(league_id: UUID) -> str:
    return f"league:{league_id}"


def publish_table_change(transaction: Transaction, league_ids: Iterable[UUID]) -> None:
    """Make the apps that have joined the rooms of `league_ids` refetch their league data."""
    rooms = [get_league_room(league_id) for league_id in league_ids]
    publish_event(transaction, "data:changed", {"tags": [LEAGUE_TAG]}, *rooms)


def publish_group_change(
    transaction: Transaction, group: LeagueGroup, user_ids: Iterable[UUID] = ()
) -> None:
    """Publish to every division of `group`, its organizer and `user_ids`."""
    publish_table_change(transaction, [league.id for league in group.leagues])
    publish_change(transaction, [group.organizer_id], LEAGUE_TAG, CONSOLE_TAG)
    publish_change(transaction, user_ids, LEAGUE_TAG, "home")
