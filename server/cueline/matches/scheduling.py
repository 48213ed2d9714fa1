"""Matches that have no accepted result: scheduling and cancellation."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.localization import LocalizedText
from cueline.core.transaction import Transaction
from cueline.matches.changes import publish_match_change
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import build_player_condition
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user
from cueline.rules.game_types import GameType

CANCELLABLE_STATUSES = (
    MatchStatus.SCHEDULED,
    MatchStatus.PENDING_CONFIRMATION,
    MatchStatus.DISPUTED,
)

MATCH_CANCELLED = NotificationTemplate(
    NotificationCategory.INVITES,
    LocalizedText(en="Match cancelled", ru="Матч отменён"),
    LocalizedText(
        en="Your match with {actor} has been cancelled.",
        ru="Ваш матч отменён. Соперник: {actor}.",
    ),
)


def schedule_match(
    transaction: Transaction,
    *,
    game_type: GameType,
    player_a_id: UUID,
    player_b_id: UUID,
    scheduled_at: datetime,
    club_id: UUID | None = None,
    league_season_id: UUID | None = None,
) -> Match:
    match = Match(
        game_type=game_type,
        status=MatchStatus.SCHEDULED,
        player_a_id=player_a_id,
        player_b_id=player_b_id,
        played_at=scheduled_at,
        scheduled_at=scheduled_at,
        club_id=club_id,
        league_season_id=league_season_id,
    )
    db.session.add(match)
    db.session.flush()
    publish_match_change(transaction, match)
    return match


def cancel_match(transaction: Transaction, match: Match) -> None:
    """Cancel `match`, which the caller has locked. A confirmed match is voided instead."""
    if match.status not in CANCELLABLE_STATUSES:
        raise ValueError(f"Cannot cancel match_id={match.id} with status={match.status}")
    match.status = MatchStatus.CANCELLED
    match.cancelled_at = get_current_time()
    publish_match_change(transaction, match)


def cancel_match_for_player(transaction: Transaction, match: Match, player_id: UUID) -> None:
    """Cancel `match` on behalf of `player_id` and notify the opponent."""
    cancel_match(transaction, match)
    opponent = match.get_opponent(player_id)
    player = match.get_opponent(opponent.id)
    notify_user(transaction, opponent, MATCH_CANCELLED, f"matches/{match.id}", player)


def lock_scheduled_matches(*conditions: ColumnElement[bool]) -> Sequence[Match]:
    """Lock and reload the scheduled matches that meet `conditions`."""
    return db.session.scalars(select_scheduled_matches_for_update(*conditions)).all()


def select_scheduled_matches_for_update(*conditions: ColumnElement[bool]) -> Select[Match]:
    return (
        select(Match)
        .where(Match.status == MatchStatus.SCHEDULED, *conditions)
        .order_by(Match.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def cancel_scheduled_matches(
    transaction: Transaction, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Cancel the user's scheduled matches that meet `conditions`, and notify the opponents."""
    for match in lock_scheduled_matches(build_player_condition(user_id), *conditions):
        cancel_match_for_player(transaction, match, user_id)
