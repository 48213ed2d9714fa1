from uuid import UUID

from celery import shared_task

from cueline.accounts.models import User
from cueline.core.database import lock_row
from cueline.core.jobs import process_rows
from cueline.core.results_lock import lock_results
from cueline.core.transaction import Transaction
from cueline.matches.history import load_history
from cueline.matches.snapshots import select_due_user_ids, store_snapshot


@shared_task
def renew_history_snapshots() -> None:
    process_rows(select_due_user_ids(), renew_history_snapshot)


def renew_history_snapshot(transaction: Transaction, user_id: UUID) -> None:
    """The locks exclude replays, confirmations and corrections of the player's matches."""
    lock_results()
    if not lock_row(User, user_id).is_deleted:
        store_snapshot(user_id, load_history(user_id))
