"""Creating, editing and starting seasons. The caller holds the group lock."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace
from datetime import date

from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues import errors
from cueline.leagues.changes import publish_group_change
from cueline.leagues.models import League, LeagueGroup, Season, SeasonStatus
from cueline.leagues.notifications import SEASON_STARTED, notify_about_season
from cueline.leagues.queries import find_season, list_unclosed_seasons, select_seasons
from cueline.leagues.standings import build_table
from cueline.rules.leagues import find_blocking_divisions


@dataclass(frozen=True)
class SeasonSettings:
    start_date: date
    end_date: date
    promote_count: int
    relegate_count: int


def get_settings(season: Season) -> SeasonSettings:
    return SeasonSettings(
        season.start_date, season.end_date, season.promote_count, season.relegate_count
    )


def check_dates(group: LeagueGroup, settings: SeasonSettings) -> None:
    if settings.end_date < settings.start_date:
        raise RefusalError(errors.END_DATE_BEFORE_START)
    if settings.end_date < group.get_local_date():
        raise RefusalError(errors.END_DATE_PASSED)


def create_season(league: League, number: int, settings: SeasonSettings) -> Season:
    season = Season(league=league, number=number, **asdict(settings))
    db.session.add(season)
    db.session.flush()
    return season


def get_or_create_season(league: League, number: int) -> Season:
    """Return season `number` of the division, creating it as open after the division's last one.

    A new season takes its dates from the same season of another division. The first of its number
    starts today and lasts as long as its predecessor.
    """
    if season := find_season(league, number):
        return season
    previous_season = db.session.scalars(
        select(Season).filter_by(league_id=league.id).order_by(Season.number.desc()).limit(1)
    ).one()
    parallel_season = db.session.scalar(
        select_seasons(League.group_id == league.group_id, Season.number == number)
        .order_by(League.division)
        .limit(1)
    )
    if parallel_season is not None:
        start_date, end_date = parallel_season.start_date, parallel_season.end_date
    else:
        start_date = league.group.get_local_date()
        end_date = start_date + (previous_season.end_date - previous_season.start_date)
    settings = replace(get_settings(previous_season), start_date=start_date, end_date=end_date)
    return create_season(league, number, settings)


def update_season(
    transaction: Transaction, season: Season, settings: SeasonSettings, *, is_group_wide: bool
) -> None:
    """Apply `settings` to `season`; with `is_group_wide`, to that season of every division."""
    if season.is_closed:
        raise RefusalError(errors.SEASON_CLOSED)
    if season.is_running and settings.start_date != season.start_date:
        raise RefusalError(errors.START_DATE_LOCKED)
    seasons = list_unclosed_seasons([season.group.id]) if is_group_wide else [season]
    for target_season in seasons:
        if target_season.number == season.number:
            apply_settings(target_season, settings)
    publish_group_change(transaction, season.group)


def apply_settings(season: Season, settings: SeasonSettings) -> None:
    if season.is_running:
        settings = replace(settings, start_date=season.start_date)
    # Unchanged dates stay valid, so the counts can be edited between the end and the close.
    if (settings.start_date, settings.end_date) != (season.start_date, season.end_date):
        check_dates(season.group, settings)
    season.start_date = settings.start_date
    season.end_date = settings.end_date
    season.promote_count = settings.promote_count
    season.relegate_count = settings.relegate_count


def list_blocking_divisions(season: Season, unclosed_seasons: Sequence[Season]) -> list[int]:
    return find_blocking_divisions(
        season.league.division,
        season.number,
        [(other.league.division, other.number) for other in unclosed_seasons],
    )


def start_season(transaction: Transaction, season: Season) -> None:
    """Start `season` now, so a future `start_date` becomes today. A repeat changes nothing."""
    if season.is_running:
        return
    if season.is_closed:
        raise RefusalError(errors.SEASON_CLOSED)
    group = season.group
    if divisions := list_blocking_divisions(season, list_unclosed_seasons([group.id])):
        raise RefusalError(errors.SEASON_START_BLOCKED, division=divisions[0])
    check_dates(group, get_settings(season))
    season.start_date = min(season.start_date, group.get_local_date())
    season.status = SeasonStatus.RUNNING
    season.started_at = get_current_time()
    entrants = build_table(season).load_users()
    notify_about_season(transaction, entrants, SEASON_STARTED, season)
    publish_group_change(transaction, group, [user.id for user in entrants])
