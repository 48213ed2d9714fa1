"""The first lock of every transaction that writes results or ratings."""

from sqlalchemy import func, select

from cueline.core.database import db
from cueline.core.database_timeouts import extend_database_timeouts

RESULTS_LOCK_KEY = 1
SHARED_LOCK_STATEMENT = select(func.pg_advisory_xact_lock_shared(RESULTS_LOCK_KEY))
EXCLUSIVE_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(RESULTS_LOCK_KEY))


def lock_results(*, is_replay: bool = False) -> None:
    """Take the advisory lock: shared to add a result, exclusive if a replay may follow.

    A replay rewrites matches of players whose rows it has not locked. Two holders of the shared
    lock that both ask for the exclusive one deadlock, so decide `is_replay` at the first call.
    """
    db.session.execute(EXCLUSIVE_LOCK_STATEMENT if is_replay else SHARED_LOCK_STATEMENT)
    if is_replay:
        extend_database_timeouts()
