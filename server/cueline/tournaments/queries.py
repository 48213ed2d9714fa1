"""Lists of tournaments, and what one player needs from them."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, bindparam, or_, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload, with_expression

from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import User
from cueline.core.database import IdOrParameter, db
from cueline.core.pagination import Page, fetch_page
from cueline.rules.game_types import GameType
from cueline.tournaments.bracket_models import OPEN_STATES, TournamentMatch
from cueline.tournaments.bracket_queries import (
    count_open_rows,
)
from cueline.tournaments.models import (
    ACTIVE_STATUSES,
    Tournament,
    TournamentEntry,
    TournamentScope,
    TournamentStatus,
)
from cueline.tournaments.rows import build_entry_condition, select_rows
from cueline.tournaments.schedule import IS_PLAYABLE

PODIUM_PLACE_COUNT = 3
START_ORDER = (Tournament.starts_at, Tournament.id)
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
    my_next_match: TournamentMatch | None
    podium: list[TournamentEntry]
    checked_in_count: int
    open_match_count: int


@dataclass(frozen=True)
class PlayableMatch:
    tournament: Tournament
    match: TournamentMatch
    opponent: TournamentEntry


def load_tournament_detail(tournament: Tournament, viewer: User) -> TournamentDetail:
    entry = tournament.find_entry(viewer.id)
    is_live = tournament.status is TournamentStatus.LIVE
    podium = [
        entry for entry in tournament.entries if 0 < (entry.final_place or 0) <= PODIUM_PLACE_COUNT
    ]
    return TournamentDetail(
        tournament=tournament,
        my_entry=entry,
        my_next_match=_find_next_match(entry) if entry and is_live else None,
        podium=sorted(podium, key=lambda entry: entry.final_place or 0),
        checked_in_count=sum(entry.is_checked_in for entry in tournament.entries),
        open_match_count=count_open_rows(tournament) if is_live else 0,
    )


def fetch_local_tournaments(
    viewer: User,
    cursor: str | None,
    limit: int,
    status: TournamentStatus | None = None,
    scope: TournamentScope | None = None,
    game_type: GameType | None = None,
) -> Page[Tournament]:
    """List the viewer's city (`local`), the region's regional events, or both and all entered."""
    is_in_city = Tournament.city_id == viewer.city_id
    is_regional = and_(
        Tournament.scope == TournamentScope.REGIONAL,
        Tournament.city_id.in_(select_region_city_ids(viewer.city)),
    )
    area_condition = {
        TournamentScope.LOCAL: is_in_city,
        TournamentScope.REGIONAL: is_regional,
        None: or_(is_in_city, is_regional, _build_entered_condition(viewer.id)),
    }[scope]
    statement = _select_listed(viewer).where(
        area_condition,
        Tournament.status == status if status else Tournament.status != TournamentStatus.CANCELLED,
    )
    if game_type is not None:
        statement = statement.where(Tournament.game_type == game_type)
    is_descending = status not in ACTIVE_STATUSES
    return fetch_page(statement, START_ORDER, cursor, limit, descending=is_descending)


def fetch_organized_tournaments(
    organizer: User, cursor: str | None, limit: int
) -> Page[Tournament]:
    """List unfinished tournaments first, and within each group the latest first."""
    statement = _select_listed(organizer).where(Tournament.organizer_id == organizer.id)
    sort_keys = (Tournament.status.in_(ACTIVE_STATUSES).cast(Integer), *START_ORDER)
    return fetch_page(statement, sort_keys, cursor, limit, descending=True)


def fetch_club_tournaments(
    viewer: User, club_id: UUID, cursor: str | None, limit: int
) -> Page[Tournament]:
    statement = _select_listed(viewer).where(
        Tournament.club_id == club_id, Tournament.status.in_(ACTIVE_STATUSES)
    )
    return fetch_page(statement, START_ORDER, cursor, limit)


def fetch_past_entries(user_id: UUID, cursor: str | None, limit: int) -> Page[TournamentEntry]:
    """List the user's entries in finished tournaments, latest first."""
    statement = (
        select(TournamentEntry)
        .join(TournamentEntry.tournament)
        .where(TournamentEntry.user_id == user_id, Tournament.status == TournamentStatus.FINISHED)
        .options(
            contains_eager(TournamentEntry.tournament).options(
                joinedload(Tournament.club), selectinload(Tournament.prizes)
            )
        )
    )
    return fetch_page(statement, START_ORDER, cursor, limit, descending=True)


@cache
def _select_playable_rows() -> Select[TournamentMatch]:
    return (
        select(TournamentMatch)
        .join(TournamentMatch.tournament)
        .join(TournamentEntry, build_entry_condition(TournamentEntry.id))
        .where(
            TournamentEntry.user_id == bindparam("user_id"),
            TournamentEntry.tournament_id == Tournament.id,
            Tournament.status == TournamentStatus.LIVE,
            IS_PLAYABLE,
        )
        .options(
            contains_eager(TournamentMatch.tournament).joinedload(Tournament.club),
            joinedload(TournamentMatch.entry_a),
            joinedload(TournamentMatch.entry_b),
        )
        .order_by(*NEXT_MATCH_ORDER)
        .limit(bindparam("limit"))
    )


def list_playable_matches(user: User, limit: int | None = None) -> list[PlayableMatch]:
    """Return the user's open matches in live tournaments, the one on a table first."""
    rows = db.session.scalars(_select_playable_rows(), {"user_id": user.id, "limit": limit})
    return [
        PlayableMatch(row.tournament, row, entry)
        for row in rows
        for entry in row.entries
        if entry.user_id != user.id
    ]


def select_fellow_entrant_ids(user_id: IdOrParameter) -> Select[UUID | None]:
    """Select the users who share an unfinished tournament with `user_id`."""
    return (
        select(TournamentEntry.user_id)
        .join(TournamentEntry.tournament)
        .where(
            Tournament.status.in_(ACTIVE_STATUSES),
            _build_entered_condition(user_id),
            TournamentEntry.user_id != user_id,
        )
    )


def _find_next_match(entry: TournamentEntry) -> TournamentMatch | None:
    statement = select_rows(
        entry.tournament, build_entry_condition(entry.id), TournamentMatch.state.in_(OPEN_STATES)
    )
    return db.session.scalar(statement.order_by(None).order_by(*NEXT_MATCH_ORDER).limit(1))


def _build_entered_condition(user_id: IdOrParameter) -> ColumnElement[bool]:
    own_entries = select(TournamentEntry.tournament_id).where(TournamentEntry.user_id == user_id)
    return Tournament.id.in_(own_entries.correlate(None))


def _select_listed(viewer: User) -> Select[Tournament]:
    return select(Tournament).options(
        with_expression(Tournament.is_entered, _build_entered_condition(viewer.id)),
        joinedload(Tournament.city),
        joinedload(Tournament.club),
        joinedload(Tournament.organizer),
        selectinload(Tournament.champion),
    )
