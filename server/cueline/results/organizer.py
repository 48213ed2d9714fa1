"""Result writes of an organizer. The caller has checked the organizer's rights to the event."""

from cueline.accounts.models import User
from cueline.accounts.users import lock_users
from cueline.achievements.service import update_achievements
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.matches.changes import RESULT_TAGS
from cueline.matches.models import ConfirmationMethod, Match, MatchStatus
from cueline.matches.snapshots import invalidate_snapshots
from cueline.ratings.history import store_corrected_matches
from cueline.ratings.replay import plan_insertion
from cueline.results import notifications
from cueline.results.confirmation import apply_confirmation
from cueline.results.entries import (
    ResultEntry,
    store_entry,
)
from cueline.results.entry_checks import check_entry, check_frames
from cueline.results.responses import check_confirmable
from cueline.results.voiding import finish_replay
from cueline.tournaments.match_sync import sync_bracket


def enter_confirmed_result(transaction: Transaction, organizer: User, entry: ResultEntry) -> Match:
    """Store `entry` and confirm it at once. The caller holds the locks up to the event."""
    check_entry(entry, lock_users(entry.player_ids))
    match = store_entry(entry, organizer)
    apply_confirmation(transaction, match, ConfirmationMethod.ORGANIZER_ENTRY)
    return match


def approve_result(transaction: Transaction, match: Match) -> None:
    """Confirm the locked, pending `match` in place of its confirmer."""
    check_confirmable(match)
    apply_confirmation(transaction, match, ConfirmationMethod.ORGANIZER_APPROVAL)


def change_frames(transaction: Transaction, match: Match, frames_a: int, frames_b: int) -> None:
    """Correct the score of the locked, confirmed `match`. The winner, and so each rating, stays."""
    check_frames(frames_a, frames_b)
    if match.status is not MatchStatus.CONFIRMED or (frames_a > frames_b) != match.is_won_by_a:
        raise ValueError(
            f"frames_a={frames_a}, frames_b={frames_b} must keep the winner of a confirmed match,"
            f" but match_id={match.id} has status={match.status}, winner_id={match.winner_id}"
        )
    if (frames_a, frames_b) == (match.frames_a, match.frames_b):
        return
    match.frames_a, match.frames_b = frames_a, frames_b
    invalidate_snapshots(match.player_ids)
    notifications.notify_players(transaction, match, notifications.SCORE_CORRECTED, match.players)
    sync_bracket(transaction, match)
    update_achievements(transaction, match.players)
    publish_change(transaction, match.player_ids, *RESULT_TAGS)


def change_winner(transaction: Transaction, match: Match, frames_a: int, frames_b: int) -> None:
    """Correct the confirmed `match`, locked with `is_replay=True`, and replay later ratings.

    It keeps its sequence number, so ratings end as if it had been entered correctly.
    """
    match.frames_a, match.frames_b = frames_a, frames_b
    match.confirmation_method = ConfirmationMethod.ORGANIZER_ENTRY
    plans = []
    if match.rated and match.confirmation_sequence is not None:
        rated_match, plan = plan_insertion(match, match.confirmation_sequence)
        store_corrected_matches([rated_match])
        plans.append(plan)
    notifications.notify_players(transaction, match, notifications.SCORE_CORRECTED, match.players)
    finish_replay(transaction, [match], plans)
