"""Realtime events of a tournament."""

from collections.abc import Collection, Iterable
from uuid import UUID

from cueline.core.realtime import get_user_room, publish_change, publish_event
from cueline.core.transaction import Transaction
from cueline.rules.brackets.resolution import MatchState
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_schemas import BracketUpdateSchema
from cueline.tournaments.display_rows import DisplayRow, load_numbered_rows
from cueline.tournaments.models import Tournament

SUMMARY_TAGS = ("tournaments", "home")
DETAIL_TAGS = ("tournaments", "entries", "brackets")
BRACKET_UPDATE_SCHEMA = BracketUpdateSchema()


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
    transaction: Transaction, tournament: Tournament, changed_rows: Collection[TournamentMatch]
) -> list[DisplayRow]:
    """Emit `changed_rows` as the next version, and return the visible ones.

    A draft goes to the organizer's own room.
    """
    if not changed_rows:
        return []
    tournament.bracket_version += 1
    display_rows = load_numbered_rows(tournament, [row.number for row in changed_rows])
    removed_ids = {row.id for row in changed_rows if row.state is MatchState.SKIPPED}
    payload = BRACKET_UPDATE_SCHEMA.dump(
        {
            "tournament_id": tournament.id,
            "version": tournament.bracket_version,
            "matches": display_rows,
            "removed_match_ids": removed_ids,
        }
    )
    organizer_room = get_user_room(tournament.organizer_id)
    room = organizer_room if tournament.is_draft else get_tournament_room(tournament)
    publish_event(transaction, "bracket:update", payload, room)
    return display_rows


def publish_row_changes(
    transaction: Transaction, tournament: Tournament, changed_rows: list[TournamentMatch]
) -> None:
    """Emit `changed_rows`, and make their players and the organizer refetch their next matches."""
    display_rows = publish_bracket_update(transaction, tournament, changed_rows)
    if changed_rows and not tournament.is_draft:
        user_ids = {entry.user.id for row in display_rows for entry in row.entries if entry.user}
        publish_change(transaction, {tournament.organizer_id, *user_ids}, *SUMMARY_TAGS)
