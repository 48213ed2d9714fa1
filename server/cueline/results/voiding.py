"""Void and restore. The caller has locked the matches with `is_replay=True`."""

from collections.abc import Sequence

from cueline.accounts.users import load_users
from cueline.achievements.replays import find_user_ids_to_measure
from cueline.achievements.service import update_achievements
from cueline.core.clock import get_current_time
from cueline.core.errors import RefusalError
from cueline.core.game_names import GAME_TYPE_NAMES
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.leagues.points import recheck_points_limit, update_season_points
from cueline.matches.changes import RESULT_TAGS
from cueline.matches.models import ConfirmationMethod, Match, MatchStatus
from cueline.matches.snapshots import invalidate_snapshots
from cueline.notifications.service import notify_each_user
from cueline.ratings.models import ReputationReason
from cueline.ratings.replay import ReplayPlan, apply_plan, plan_insertion, plan_removal
from cueline.ratings.reputation import add_reputation, reverse_incident_reputation
from cueline.ratings.updates import add_rated_match, find_pair_unrated_reason, remove_rated_match
from cueline.results import errors, notifications
from cueline.results.confirmation import apply_confirmation
from cueline.tournaments.match_sync import sync_bracket

VOIDABLE_STATUSES = (MatchStatus.PENDING_CONFIRMATION, MatchStatus.DISPUTED, MatchStatus.CONFIRMED)


def check_voidable(matches: Sequence[Match]) -> None:
    for match in matches:
        if match.status not in VOIDABLE_STATUSES:
            raise RefusalError(errors.MATCH_NOT_VOIDABLE, {"matchId": match.id})


def void_matches(transaction: Transaction, matches: Sequence[Match], reason: str | None) -> None:
    """Void `matches` with one replay per game type, and update all data derived from them."""
    check_voidable(matches)
    plans = plan_removal(matches)
    for match in matches:
        match.status = MatchStatus.VOIDED
        match.voided_at = get_current_time()
        match.void_reason = reason
        match.restored_at = None
        if match.rated:
            remove_rated_match(match)
        notifications.notify_players(transaction, match, notifications.MATCH_VOIDED, match.players)
    reverse_incident_reputation(ReputationReason.MATCH_PLAYED, [match.id for match in matches])
    finish_replay(transaction, matches, plans)


def restore_match(transaction: Transaction, match: Match) -> None:
    """Reverse the void of `match`. One that was voided before its confirmation is confirmed now."""
    if match.status is not MatchStatus.VOIDED:
        raise RefusalError(errors.MATCH_NOT_VOIDED)
    match.restored_at = get_current_time()
    recheck_points_limit(match)
    reverse_incident_reputation(ReputationReason.DISPUTE_UPHELD, [match.id])
    if match.confirmation_sequence is None:
        apply_confirmation(transaction, match, ConfirmationMethod.MODERATOR)
        return
    plans = reinsert_match(match, match.confirmation_sequence)
    add_reputation(match.player_ids, ReputationReason.MATCH_PLAYED, match.id)
    notifications.notify_players(transaction, match, notifications.MATCH_RESTORED, match.players)
    finish_replay(transaction, [match], plans)


def reinsert_match(match: Match, sequence: int) -> list[ReplayPlan]:
    """Confirm `match` again at `sequence`; unrated if it was, or if the pair limit has filled."""
    if match.unrated_reason is None:
        match.unrated_reason = find_pair_unrated_reason(
            match.players, match.played_at, match.reported_at
        )
    if match.unrated_reason is not None:
        match.status = MatchStatus.CONFIRMED
        return []
    rated_match, plan = plan_insertion(match, sequence)
    match.status = MatchStatus.CONFIRMED
    add_rated_match(match, rated_match)
    return [plan]


def finish_replay(
    transaction: Transaction, matches: Sequence[Match], plans: Sequence[ReplayPlan]
) -> None:
    """Store `plans`, then update what depends on `matches` or on the affected users' ratings."""
    for plan in plans:
        apply_plan(plan)
        notify_rating_changes(transaction, plan)
    player_ids = {player_id for match in matches for player_id in match.player_ids}
    affected_ids = player_ids.union(*(plan.affected_user_ids for plan in plans))
    invalidate_snapshots(affected_ids)
    measured_ids = player_ids.union(*(find_user_ids_to_measure(plan.result) for plan in plans))
    for match in matches:
        sync_bracket(transaction, match)
        update_season_points(transaction, match)
    update_achievements(transaction, load_users(measured_ids).values())
    publish_change(transaction, affected_ids, *RESULT_TAGS)


def notify_rating_changes(transaction: Transaction, plan: ReplayPlan) -> None:
    users = load_users([change.user_id for change in plan.rating_changes])
    game = GAME_TYPE_NAMES[plan.game_type]
    values_by_user = {
        users[change.user_id]: {
            "game": game,
            "old": change.rating_before,
            "new": change.rating_after,
        }
        for change in plan.rating_changes
    }
    path = f"stats?gameType={plan.game_type}"
    notify_each_user(transaction, values_by_user, notifications.RATING_RECALCULATED, path)
