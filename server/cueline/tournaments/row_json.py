"""The JSON of a bracket row, built directly because marshmallow is too slow for whole brackets.

`TournamentMatchSchema` documents this shape, and a test checks that the two agree.
"""

from typing import Any
from uuid import UUID

from cueline.tournaments.bracket_models import MatchSide, TournamentMatch
from cueline.tournaments.models import TournamentEntry


def serialize_row(row: TournamentMatch) -> dict[str, Any]:
    scheduled_at = row.scheduled_at
    return {
        "id": str(row.id),
        "tournamentId": str(row.tournament_id),
        "number": row.number,
        "bracket": row.bracket.value,
        "round": row.round,
        "slot": row.slot,
        "status": row.status.value,
        "sideA": _serialize_side(row.side_a),
        "sideB": _serialize_side(row.side_b),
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


def _serialize_side(side: MatchSide) -> dict[str, Any]:
    return {
        "type": side.type.value,
        "entrant": side.entry and _serialize_entrant(side.entry),
        "sourceType": side.source.type.value,
        "sourceNumber": side.source.number,
    }


def _serialize_entrant(entry: TournamentEntry) -> dict[str, Any]:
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
