"""Realtime events of a tournament."""

from collections.abc import Iterable
from uuid import UUID

from cueline.core.database import db
from cueline.core.realtime import get_user_room, publish_change, publish_event
from cueline.core.transaction import Transaction
from cueline.rules.brackets.resolution import MatchState
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_schemas import BracketUpdateSchema
from cueline.tournaments.models import Tournament

SUMMARY_TAGS = ("tournaments", "home")
DETAIL_TAGS = ("tournaments", "entries", "brackets")


def get_tournament_room(tournament: Tournament) -> str:
    return f"tournament:{tournament.id}"


def publish_tournament_change(
    transaction: Transaction, tournament: Tournament, user_ids: Iterable[UUID | None] = ()
) -> None:
    """Make the tournament's viewers, its organizer and `user_ids` refetch it."""
    publish_event(
        transaction, "data:changed", {"tags": list(DETAIL_TAGS)}, get_tournament_room(tournament)
    )
    recipient_ids = {tournament.organizer_id, *filter(None, user_ids)}
    publish_change(transaction, recipient_ids, *DETAIL_TAGS, "home")


def publish_bracket_update(
    transaction: Transaction, tournament: Tournament, changed_rows: Iterable[TournamentMatch]
) -> None:
    """Emit `changed_rows` as the next version. A draft goes to the organizer's own room."""
    rows = sorted(set(changed_rows), key=lambda row: row.number)
    if not rows:
        return
    tournament.bracket_version += 1
    db.session.flush()
    payload = BracketUpdateSchema().dump(
        {
            "tournament_id": tournament.id,
            "version": tournament.bracket_version,
            "matches": [row for row in rows if row.state is not MatchState.SKIPPED],
            "removed_match_ids": [row.id for row in rows if row.state is MatchState.SKIPPED],
        }
    )
    organizer_room = get_user_room(tournament.organizer_id)
    room = organizer_room if tournament.is_draft else get_tournament_room(tournament)
    publish_event(transaction, "bracket:update", payload, room)


def publish_row_changes(
    transaction: Transaction, tournament: Tournament, changed_rows: list[TournamentMatch]
) -> None:
    """Emit `changed_rows`, and make their players and the organizer refetch their next matches."""
    publish_bracket_update(transaction, tournament, changed_rows)
    if changed_rows and not tournament.is_draft:
        user_ids = {user.id for row in changed_rows for user in row.users}
        publish_change(transaction, {tournament.organizer_id, *user_ids}, *SUMMARY_TAGS)
