from cueline.accounts.models import User
from cueline.accounts.status_lock import lock_user_status
from cueline.core.database import db
from cueline.core.transaction import Transaction
from cueline.leagues.entries import leave_group
from cueline.leagues.locks import lock_group
from cueline.leagues.queries import select_entered_group_ids


def remove_user_from_leagues(transaction: Transaction, user: User) -> None:
    """Withdraw all entries of a suspended or deleted user. The caller cancels their invites."""
    lock_user_status(user.id)
    for group_id in sorted(db.session.scalars(select_entered_group_ids(user.id))):
        leave_group(transaction, lock_group(group_id), user)
