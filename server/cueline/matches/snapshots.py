"""Renewal, invalidation and verification of the snapshots that `matches.history` reads."""

from collections.abc import Collection, Iterator
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import Select, delete, func, insert, select, update

from cueline.accounts.models import User, UserStatus
from cueline.core.database import build_id_condition, db
from cueline.matches.history import iterate_played_matches, load_snapshot
from cueline.matches.models import HistorySnapshot
from cueline.rules.history import History

SNAPSHOT_INTERVAL = 25
"""The number of matches after a player's snapshot at which the next one is due."""
SNAPSHOT_BATCH_SIZE = 500


def select_due_user_ids() -> Select[UUID]:
    """Select the players with the most matches after their snapshot."""
    # Reputation is the stored count of confirmed matches, less penalties, which only delay this.
    later_count = User.reputation - func.coalesce(HistorySnapshot.match_count, 0)
    return (
        select(User.id)
        .outerjoin(HistorySnapshot, HistorySnapshot.user_id == User.id)
        .where(later_count >= SNAPSHOT_INTERVAL, User.status != UserStatus.DELETION_REQUESTED)
        .order_by(later_count.desc())
        .limit(SNAPSHOT_BATCH_SIZE)
    )


def store_snapshot(user_id: UUID, history: History) -> None:
    db.session.execute(delete(HistorySnapshot).filter_by(user_id=user_id))
    db.session.execute(
        insert(HistorySnapshot).values(
            user_id=user_id, match_count=len(history.outcomes), history=asdict(history)
        )
    )


def invalidate_snapshots(user_ids: Collection[UUID]) -> None:
    """Call for each player of a confirmed match that changed, was voided or was restored."""
    db.session.execute(
        update(HistorySnapshot)
        .where(build_id_condition(HistorySnapshot.user_id, "user_ids"))
        .values(match_count=0),
        {"user_ids": list(user_ids)},
        execution_options={"synchronize_session": False},
    )


def find_snapshot_differences() -> Iterator[str]:
    """Yield one line for each snapshot that differs from the matches that it covers."""
    for user_id in db.session.scalars(select(HistorySnapshot.user_id)).all():
        stored_history, expected_history = load_snapshot(user_id), History()
        for match in iterate_played_matches(user_id):
            if match.sequence <= stored_history.last_sequence:
                expected_history.add_match(match)
        if stored_history != expected_history:
            yield f"history snapshot user_id={user_id}: differs from the confirmed matches"
