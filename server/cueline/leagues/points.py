"""Which results count for a season, and the points that follow from them."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from cueline.core.database import build_id_condition, db, get_row
from cueline.core.transaction import Transaction
from cueline.leagues.changes import publish_group_change, publish_table_change
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.leagues.positions import load_positions
from cueline.leagues.queries import select_current_entries
from cueline.matches.models import UNRESOLVED_STATUSES, ConfirmationMethod, Match, MatchStatus
from cueline.matches.queries import build_pair_condition, select_player_matches
from cueline.rules.eligibility import PAIR_WINDOW, exceeds_pair_limit
from cueline.rules.leagues import POINTS_PER_WIN, FriendlyReason, is_within_season

COUNTED_STATUSES = (*UNRESOLVED_STATUSES, MatchStatus.CONFIRMED)
IS_PLAYER_ENTRY = build_id_condition(SeasonEntry.user_id, "user_ids")


def find_friendly_reason(
    season: Season, player_ids: tuple[UUID, UUID], played_at: datetime, *, is_challenge: bool
) -> FriendlyReason | None:
    """Return why a new result cannot count for the locked `season`, or None if it counts.

    `is_challenge` is True if the result fills a challenge that was accepted in `season`.
    """
    if not season.is_running:
        return FriendlyReason.SEASON_NOT_RUNNING
    time_zone = season.group.city.time_zone
    if not is_within_season(played_at, season.start_date, season.end_date, time_zone):
        return FriendlyReason.OUTSIDE_SEASON
    positions = load_positions(season)
    if not positions.are_entrants(*player_ids):
        return FriendlyReason.NOT_ENTRANTS
    if not is_challenge and not positions.is_pair_in_range(*player_ids):
        return FriendlyReason.OUT_OF_RANGE
    return FriendlyReason.POINTS_LIMIT if exceeds_points_limit(player_ids, played_at) else None


def exceeds_points_limit(player_ids: tuple[UUID, UUID], played_at: datetime) -> bool:
    """Apply the pair limit to the pair's league results, of which unresolved ones count too."""
    parameters = {
        "player_id": player_ids[0],
        "opponent_id": player_ids[1],
        "earliest_time": played_at - PAIR_WINDOW,
        "latest_time": played_at + PAIR_WINDOW,
    }
    other_played_times = db.session.scalars(_select_counted_played_times(), parameters)
    return exceeds_pair_limit(played_at, other_played_times)


def recheck_points_limit(match: Match) -> None:
    """Before the voided `match` is restored, make it a friendly if the limit has since filled."""
    if match.league_season_id is None or not get_row(Season, match.league_season_id).is_running:
        return
    if exceeds_points_limit(match.player_ids, match.played_at):
        match.league_season_id = None
        match.friendly_reason = FriendlyReason.POINTS_LIMIT


def update_season_points(transaction: Transaction, match: Match) -> None:
    """Recount both players' entries after `match` changed status. The caller locks the season."""
    if match.league_season_id is None:
        # The new ratings can reorder tied players.
        publish_rating_change(transaction, match)
        return
    season = get_row(Season, match.league_season_id)
    if season.is_running:
        recount_entries(season, match)
    publish_group_change(transaction, season.group, match.player_ids)


def recount_entries(season: Season, match: Match) -> None:
    parameters = {"season_id": season.id, "user_ids": list(match.player_ids)}
    entries = db.session.scalars(_select_player_entries(), parameters).all()
    is_confirmed_by_opponent = match.confirmation_method is ConfirmationMethod.OPPONENT
    acting_user_ids = (match.reporter_id, match.confirmer_id if is_confirmed_by_opponent else None)
    for entry in entries:
        entry.has_participated |= entry.user_id in acting_user_ids
        entry.played_count, entry.won_count = db.session.execute(
            _select_result_counts(), {"season_id": season.id, "user_id": entry.user_id}
        ).one()
        entry.points = entry.won_count * POINTS_PER_WIN


def publish_season_match_change(transaction: Transaction, match: Match) -> None:
    """Publish a change of a league match to its table, the organizer and the players."""
    if match.league_season_id is not None:
        group = get_row(Season, match.league_season_id).group
        publish_group_change(transaction, group, match.player_ids)


def publish_rating_change(transaction: Transaction, match: Match) -> None:
    parameters = {"user_ids": list(match.player_ids), "game_type": match.game_type}
    publish_table_change(
        transaction, set(db.session.scalars(_select_entered_league_ids(), parameters))
    )


@cache
def _select_counted_played_times() -> Select[datetime]:
    return select(Match.played_at).where(
        build_pair_condition(bindparam("player_id"), bindparam("opponent_id")),
        Match.played_at.between(bindparam("earliest_time"), bindparam("latest_time")),
        Match.league_season_id.is_not(None),
        Match.status.in_(COUNTED_STATUSES),
    )


@cache
def _select_player_entries() -> Select[SeasonEntry]:
    return (
        select(SeasonEntry)
        .where(SeasonEntry.season_id == bindparam("season_id"), IS_PLAYER_ENTRY)
        .execution_options(populate_existing=True)
    )


@cache
def _select_result_counts() -> Select[int, int]:
    """Count the played and the won matches of the bound user in the bound season."""
    results = select_player_matches(
        bindparam("user_id"),
        Match.league_season_id == bindparam("season_id"),
        Match.status == MatchStatus.CONFIRMED,
    )
    is_win = results.c.frames_won > results.c.frames_lost
    return select(func.count(), func.count().filter(is_win)).select_from(results)


@cache
def _select_entered_league_ids() -> Select[UUID]:
    return (
        select_current_entries(IS_PLAYER_ENTRY, SeasonEntry.left_at.is_(None))
        .join(League.group)
        .where(LeagueGroup.game_type == bindparam("game_type"))
        .with_only_columns(Season.league_id)
    )
