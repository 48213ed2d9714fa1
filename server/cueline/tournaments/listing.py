"""Paged lists of tournaments."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, Uuid, and_, bindparam, or_, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload, with_expression
from sqlalchemy.orm.interfaces import LoaderOption

from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import User
from cueline.core.database import IdOrParameter, build_id_condition, db
from cueline.core.pagination import Page, PageQuery, fetch_page
from cueline.rules.game_types import GameType
from cueline.tournaments.models import (
    ACTIVE_STATUSES,
    Tournament,
    TournamentEntry,
    TournamentScope,
    TournamentStatus,
)

START_ORDER = (Tournament.starts_at, Tournament.id)
VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def fetch_local_tournaments(
    viewer: User,
    cursor: str | None,
    limit: int,
    status: TournamentStatus | None = None,
    scope: TournamentScope | None = None,
    game_type: GameType | None = None,
) -> Page[Tournament]:
    """List the viewer's city (`local`), the region's regional events, or both and all entered."""
    parameters = {
        "viewer_id": viewer.id,
        "city_id": viewer.city_id,
        "region_city_ids": db.session.scalars(select_region_city_ids(viewer.city)).all(),
    }
    return _build_local_query(status, scope, game_type).fetch(cursor, limit, parameters)


def fetch_organized_tournaments(
    organizer: User, cursor: str | None, limit: int
) -> Page[Tournament]:
    """List unfinished tournaments first, and within each group the latest first."""
    return _build_organized_query().fetch(cursor, limit, {"viewer_id": organizer.id})


def fetch_club_tournaments(
    viewer: User, club_id: UUID, cursor: str | None, limit: int
) -> Page[Tournament]:
    return _build_club_query().fetch(cursor, limit, {"viewer_id": viewer.id, "club_id": club_id})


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


def build_entered_condition(user_id: IdOrParameter) -> ColumnElement[bool]:
    own_entries = select(TournamentEntry.tournament_id).where(TournamentEntry.user_id == user_id)
    return Tournament.id.in_(own_entries.correlate(None))


def build_summary_options() -> list[LoaderOption]:
    """Return the options that load what `TournamentBaseSchema` reads."""
    return [
        joinedload(Tournament.city),
        joinedload(Tournament.club),
        joinedload(Tournament.organizer),
    ]


@cache
def _build_local_query(
    status: TournamentStatus | None, scope: TournamentScope | None, game_type: GameType | None
) -> PageQuery[Tournament]:
    is_in_city = Tournament.city_id == bindparam("city_id")
    is_regional = and_(
        Tournament.scope == TournamentScope.REGIONAL,
        build_id_condition(Tournament.city_id, "region_city_ids"),
    )
    area_condition = {
        TournamentScope.LOCAL: is_in_city,
        TournamentScope.REGIONAL: is_regional,
        None: or_(is_in_city, is_regional, build_entered_condition(VIEWER_ID)),
    }[scope]
    statement = _select_listed().where(
        area_condition,
        Tournament.status == status if status else Tournament.status != TournamentStatus.CANCELLED,
    )
    if game_type is not None:
        statement = statement.where(Tournament.game_type == game_type)
    return PageQuery(statement.where, START_ORDER, descending=status not in ACTIVE_STATUSES)


@cache
def _build_organized_query() -> PageQuery[Tournament]:
    statement = _select_listed().where(Tournament.organizer_id == VIEWER_ID)
    sort_keys = (Tournament.status.in_(ACTIVE_STATUSES).cast(Integer), *START_ORDER)
    return PageQuery(statement.where, sort_keys, descending=True)


@cache
def _build_club_query() -> PageQuery[Tournament]:
    statement = _select_listed().where(
        Tournament.club_id == bindparam("club_id"), Tournament.status.in_(ACTIVE_STATUSES)
    )
    return PageQuery(statement.where, START_ORDER)


def _select_listed() -> Select[Tournament]:
    return select(Tournament).options(
        with_expression(Tournament.is_entered, build_entered_condition(VIEWER_ID)),
        joinedload(Tournament.champion),
        *build_summary_options(),
    )
