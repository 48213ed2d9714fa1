"""What one player needs from their tournaments."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.core.database import IdOrParameter, build_id_condition, db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_queries import count_open_rows
from cueline.tournaments.display_rows import DisplayRow, attach_sides, select_display_rows
from cueline.tournaments.entrants import IS_TOURNAMENT_ENTRY, Entrant
from cueline.tournaments.listing import build_entered_condition, build_summary_options
from cueline.tournaments.models import (
    ACTIVE_STATUSES,
    Tournament,
    TournamentEntry,
    TournamentStatus,
)
from cueline.tournaments.rows import HAS_ENTRY, IS_OPEN, build_entry_condition
from cueline.tournaments.schedule import IS_PLAYABLE

PODIUM_PLACE_COUNT = 3
# A reported match comes last, so that a round-robin player sees what to play meanwhile.
NEXT_MATCH_ORDER = (
    TournamentMatch.match_id.is_not(None),
    TournamentMatch.table_number.is_(None),
    TournamentMatch.provisional_frames_a.is_(None),
    TournamentMatch.scheduled_at,
    TournamentMatch.number,
)


@dataclass(frozen=True)
class TournamentDetail:
    tournament: Tournament
    my_entry: TournamentEntry | None
    my_next_match: DisplayRow | None
    podium: list[TournamentEntry]
    checked_in_count: int
    open_match_count: int


@dataclass(frozen=True)
class PlayableMatch:
    tournament: Tournament
    match: DisplayRow
    opponent: Entrant


def load_tournament(tournament_id: UUID) -> Tournament:
    """Return the tournament with everything that describes it, or refuse with 404."""
    parameters = {"tournament_id": tournament_id}
    tournament = db.session.scalars(_select_tournament(), parameters).unique().one_or_none()
    if tournament is None:
        raise RefusalError(NOT_FOUND)
    return tournament


def load_tournament_detail(tournament: Tournament, viewer: User) -> TournamentDetail:
    parameters = {"tournament_id": tournament.id, "user_id": viewer.id}
    entry = db.session.scalar(_select_own_entry(), parameters)
    is_live = tournament.status is TournamentStatus.LIVE
    return TournamentDetail(
        tournament=tournament,
        my_entry=entry,
        my_next_match=_find_next_match(tournament, entry) if entry and is_live else None,
        podium=_list_podium(tournament),
        checked_in_count=db.session.scalars(_select_checked_in_count(), parameters).one(),
        open_match_count=count_open_rows(tournament) if is_live else 0,
    )


def list_playable_matches(user: User, limit: int | None = None) -> list[PlayableMatch]:
    """Return the user's open matches in live tournaments, the one on a table first."""
    rows = db.session.scalars(_select_playable_rows(), {"user_id": user.id, "limit": limit}).all()
    if not rows:
        return []
    parameters = {"tournament_ids": list({row.tournament_id for row in rows})}
    tournaments = db.session.scalars(_select_tournaments_with_clubs(), parameters)
    return [
        PlayableMatch(row.tournament, row, side.entry)
        for row in attach_sides(rows, tournaments)
        for side in (row.side_a, row.side_b)
        if side.entry is not None and side.player_id != user.id
    ]


def select_fellow_entrant_ids(user_id: IdOrParameter) -> Select[UUID | None]:
    """Select the users who share an unfinished tournament with `user_id`."""
    return (
        select(TournamentEntry.user_id)
        .join(TournamentEntry.tournament)
        .where(
            Tournament.status.in_(ACTIVE_STATUSES),
            build_entered_condition(user_id),
            TournamentEntry.user_id != user_id,
        )
    )


def _list_podium(tournament: Tournament) -> list[TournamentEntry]:
    if tournament.status is not TournamentStatus.FINISHED:
        return []
    podium = [
        entry for entry in tournament.entries if 0 < (entry.final_place or 0) <= PODIUM_PLACE_COUNT
    ]
    return sorted(podium, key=lambda entry: entry.final_place or 0)


def _find_next_match(tournament: Tournament, entry: TournamentEntry) -> DisplayRow | None:
    rows = db.session.scalars(_select_next_match(), {"entry_id": entry.id})
    return next(iter(attach_sides(rows, [tournament])), None)


@cache
def _select_tournament() -> Select[Tournament]:
    return (
        select(Tournament)
        .where(Tournament.id == bindparam("tournament_id"))
        .options(*build_summary_options(), joinedload(Tournament.prizes))
    )


@cache
def _select_tournaments_with_clubs() -> Select[Tournament]:
    is_requested = build_id_condition(Tournament.id, "tournament_ids")
    return select(Tournament).where(is_requested).options(joinedload(Tournament.club))


@cache
def _select_own_entry() -> Select[TournamentEntry]:
    is_own = TournamentEntry.user_id == bindparam("user_id")
    return select(TournamentEntry).where(IS_TOURNAMENT_ENTRY, is_own)


@cache
def _select_checked_in_count() -> Select[int]:
    return select(func.count()).where(IS_TOURNAMENT_ENTRY, TournamentEntry.is_checked_in)


@cache
def _select_next_match() -> Select[DisplayRow]:
    return select_display_rows().where(HAS_ENTRY, IS_OPEN).order_by(*NEXT_MATCH_ORDER).limit(1)


@cache
def _select_playable_rows() -> Select[DisplayRow]:
    return (
        select_display_rows()
        .join(TournamentEntry, build_entry_condition(TournamentEntry.id))
        .join(TournamentEntry.tournament)
        .where(
            TournamentEntry.user_id == bindparam("user_id"),
            Tournament.status == TournamentStatus.LIVE,
            IS_PLAYABLE,
        )
        .order_by(*NEXT_MATCH_ORDER)
        .limit(bindparam("limit"))
    )
