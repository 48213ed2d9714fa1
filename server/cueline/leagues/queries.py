"""Lookups of seasons and entries that the league services share."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, select
from sqlalchemy.orm import contains_eager

from cueline.core.database import IdOrParameter, build_id_condition, db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry, SeasonStatus

IS_UNCLOSED = Season.status != SeasonStatus.CLOSED


def select_seasons(*conditions: ColumnElement[bool]) -> Select[Season]:
    """Select seasons with their league, group and city. `conditions` may refer to all three."""
    return (
        select(Season)
        .join(Season.league)
        .join(League.group)
        .where(*conditions)
        .options(
            contains_eager(Season.league)
            .contains_eager(League.group)
            .joinedload(LeagueGroup.city, innerjoin=True)
        )
    )


def list_unclosed_seasons(group_ids: Collection[UUID]) -> Sequence[Season]:
    """Return the open and running seasons of the groups, by division and then number."""
    return db.session.scalars(_select_unclosed_seasons(), {"group_ids": list(group_ids)}).all()


def find_season(league: League, number: int) -> Season | None:
    return db.session.scalar(select(Season).filter_by(league_id=league.id, number=number))


def get_current_season(league: League) -> Season:
    """Return the division's earliest unclosed season, or else the last one that it played."""
    season = db.session.scalar(_select_current_season(), {"league_id": league.id})
    if season is None:
        # The division was removed before it played a season.
        raise RefusalError(NOT_FOUND)
    return season


def select_current_entries(*conditions: ColumnElement[bool]) -> Select[SeasonEntry]:
    """Select entries of unclosed seasons, including those whose player has left."""
    return (
        select(SeasonEntry)
        .join(SeasonEntry.season)
        .join(Season.league)
        .where(IS_UNCLOSED, *conditions)
    )


def find_latest_entry(group: LeagueGroup, user_id: UUID) -> SeasonEntry | None:
    """Return the user's active entry in `group`, or else the one that they left last."""
    return db.session.scalar(_select_latest_entry(), {"group_id": group.id, "user_id": user_id})


def find_active_entry(group: LeagueGroup, user_id: UUID) -> SeasonEntry | None:
    entry = find_latest_entry(group, user_id)
    return entry if entry is not None and entry.left_at is None else None


def select_entered_season_ids(user_id: IdOrParameter) -> Select[UUID]:
    """Select the unclosed seasons in which the user has an active entry."""
    return select_current_entries(
        SeasonEntry.user_id == user_id, SeasonEntry.left_at.is_(None)
    ).with_only_columns(SeasonEntry.season_id)


def select_entered_group_ids(user_id: IdOrParameter) -> Select[UUID]:
    return select_entered_season_ids(user_id).with_only_columns(League.group_id)


def select_fellow_entrant_ids(user_id: IdOrParameter) -> Select[UUID]:
    """Select the other players of the unclosed seasons that the user has entered."""
    return select(SeasonEntry.user_id).where(
        SeasonEntry.season_id.in_(select_entered_season_ids(user_id).correlate(None)),
        SeasonEntry.left_at.is_(None),
        SeasonEntry.user_id != user_id,
    )


@cache
def _select_unclosed_seasons() -> Select[Season]:
    statement = select_seasons(build_id_condition(League.group_id, "group_ids"), IS_UNCLOSED)
    return statement.order_by(League.division, Season.number)


@cache
def _select_current_season() -> Select[Season]:
    unclosed_number = case((IS_UNCLOSED, Season.number))
    return (
        select(Season)
        .where(Season.league_id == bindparam("league_id"))
        .order_by(unclosed_number.nulls_last(), Season.started_at.is_(None), Season.number.desc())
        .limit(1)
    )


@cache
def _select_latest_entry() -> Select[SeasonEntry]:
    statement = select_current_entries(
        League.group_id == bindparam("group_id"), SeasonEntry.user_id == bindparam("user_id")
    )
    return statement.order_by(SeasonEntry.left_at.desc().nulls_first()).limit(1)
