"""Which results count for a season, and the points that follow from them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from cueline.core.database import db, get_row
from cueline.core.transaction import Transaction
from cueline.leagues.changes import publish_group_change, publish_table_change
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.leagues.queries import select_current_entries
from cueline.leagues.standings import build_table
from cueline.matches.models import UNRESOLVED_STATUSES, ConfirmationMethod, Match, MatchStatus
from cueline.matches.queries import build_pair_condition, select_player_matches
from cueline.rules.eligibility import PAIR_WINDOW, exceeds_pair_limit
from cueline.rules.leagues import POINTS_PER_WIN, FriendlyReason, is_within_season

COUNTED_STATUSES = (*UNRESOLVED_STATUSES, MatchStatus.CONFIRMED)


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
    table = build_table(season)
    if not table.are_entrants(*player_ids):
        return FriendlyReason.NOT_ENTRANTS
    if not is_challenge and not table.is_pair_in_range(*player_ids):
        return FriendlyReason.OUT_OF_RANGE
    return FriendlyReason.POINTS_LIMIT if exceeds_points_limit(player_ids, played_at) else None


def exceeds_points_limit(player_ids: tuple[UUID, UUID], played_at: datetime) -> bool:
    """Apply the pair limit to the pair's league results, of which unresolved ones count too."""
    other_played_times = db.session.scalars(
        select(Match.played_at).where(
            build_pair_condition(*player_ids),
            Match.played_at.between(played_at - PAIR_WINDOW, played_at + PAIR_WINDOW),
            Match.league_season_id.is_not(None),
            Match.status.in_(COUNTED_STATUSES),
        )
    )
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
    publish_season_match_change(transaction, match)


def recount_entries(season: Season, match: Match) -> None:
    entries = db.session.scalars(
        select(SeasonEntry)
        .where(SeasonEntry.season_id == season.id, SeasonEntry.user_id.in_(match.player_ids))
        .execution_options(populate_existing=True)
    ).all()
    is_confirmed_by_opponent = match.confirmation_method is ConfirmationMethod.OPPONENT
    acting_user_ids = (match.reporter_id, match.confirmer_id if is_confirmed_by_opponent else None)
    for entry in entries:
        entry.has_participated |= entry.user_id in acting_user_ids
        results = select_player_matches(
            entry.user_id,
            Match.league_season_id == season.id,
            Match.status == MatchStatus.CONFIRMED,
        )
        is_win = results.c.frames_won > results.c.frames_lost
        entry.played_count, entry.won_count = db.session.execute(
            select(func.count(), func.count().filter(is_win)).select_from(results)
        ).one()
        entry.points = entry.won_count * POINTS_PER_WIN


def publish_season_match_change(transaction: Transaction, match: Match) -> None:
    """Publish a change of a league match to its table, the organizer and the players."""
    if match.league_season_id is not None:
        group = get_row(Season, match.league_season_id).group
        publish_group_change(transaction, group, match.player_ids)


def publish_rating_change(transaction: Transaction, match: Match) -> None:
    statement = (
        select_current_entries(SeasonEntry.user_id.in_(match.player_ids))
        .join(League.group)
        .where(LeagueGroup.game_type == match.game_type, SeasonEntry.left_at.is_(None))
        .with_only_columns(Season.league_id)
    )
    publish_table_change(transaction, set(db.session.scalars(statement)))
