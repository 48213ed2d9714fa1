"""The JSON of a bracket row, built directly because marshmallow is too slow for whole brackets.

`TournamentMatchSchema` documents this shape, and a test checks that the two agree.
"""

from collections.abc import Callable, Iterable
from functools import cache
from typing import Any
from uuid import UUID

from cueline.tournaments.bracket_models import MatchSide, TournamentMatch
from cueline.tournaments.models import TournamentEntry

Json = dict[str, Any]
EntrantSerializer = Callable[[TournamentEntry], Json]


def serialize_rows(rows: Iterable[TournamentMatch]) -> list[Json]:
    serialize_entrant = cache(_serialize_entrant)
    return [_serialize_row(row, serialize_entrant) for row in rows]


def _serialize_row(row: TournamentMatch, serialize_entrant: EntrantSerializer) -> Json:
    scheduled_at = row.scheduled_at
    return {
        "id": str(row.id),
        "tournamentId": str(row.tournament_id),
        "number": row.number,
        "bracket": row.bracket.value,
        "round": row.round,
        "slot": row.slot,
        "status": row.status.value,
        "sideA": _serialize_side(row.side_a, serialize_entrant),
        "sideB": _serialize_side(row.side_b, serialize_entrant),
        "playerAId": _serialize_id(row.player_a_id),
        "playerBId": _serialize_id(row.player_b_id),
        "winnerId": _serialize_id(row.winner_id),
        "winnerEntryId": _serialize_id(row.winner_entry_id),
        "framesA": row.frames_a,
        "framesB": row.frames_b,
        "provisionalFramesA": row.provisional_frames_a,
        "provisionalFramesB": row.provisional_frames_b,
        "matchId": _serialize_id(row.match_id),
        "scheduledAt": scheduled_at and scheduled_at.isoformat(),
        "tableNumber": row.table_number,
        "nextMatchId": _serialize_id(row.next_match_id),
        "loserNextMatchId": _serialize_id(row.loser_next_match_id),
    }


def _serialize_side(side: MatchSide, serialize_entrant: EntrantSerializer) -> Json:
    return {
        "type": side.type.value,
        "entrant": side.entry and serialize_entrant(side.entry),
        "sourceType": side.source.type.value,
        "sourceNumber": side.source.number,
    }


def _serialize_entrant(entry: TournamentEntry) -> Json:
    display_name = entry.display_name
    user = entry.user
    player = user and {
        "id": str(user.id),
        "displayName": display_name,
        "photoUrl": user.photo_url,
        "isDeleted": user.is_deleted,
    }
    return {
        "id": str(entry.id),
        "seed": entry.seed,
        "displayName": display_name,
        "player": player,
        "isWithdrawn": entry.is_withdrawn,
    }


def _serialize_id(row_id: UUID | None) -> str | None:
    return None if row_id is None else str(row_id)
