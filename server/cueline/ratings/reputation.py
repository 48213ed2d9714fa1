"""The reputation ledger. `User.reputation` always equals the sum of the user's entries."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import User
from cueline.core.database import db, inline_constant
from cueline.ratings.models import ReputationEntry, ReputationReason

POINTS_BY_REASON = {
    ReputationReason.MATCH_PLAYED: 1,
    ReputationReason.DISPUTE_UPHELD: -5,
    ReputationReason.REPORT_ACTIONED: -10,
}
PENALTY_REASONS = (ReputationReason.DISPUTE_UPHELD, ReputationReason.REPORT_ACTIONED)
LISTED_PENALTY_COUNT = 50
INSERT_ENTRY_STATEMENT = (
    insert(ReputationEntry).on_conflict_do_nothing().returning(ReputationEntry.user_id)
)


@dataclass(frozen=True)
class ReputationTotal:
    reason: ReputationReason
    points_per_entry: int
    entry_count: int
    points: int


def add_reputation(user_ids: Collection[UUID], reason: ReputationReason, incident_id: UUID) -> None:
    """Add one entry for each user who has none for this `reason` and `incident_id`."""
    points = POINTS_BY_REASON[reason]
    # The session's connection skips the ORM's bulk insert, which is several times slower.
    credited_user_ids = (
        db.session.connection()
        .scalars(
            INSERT_ENTRY_STATEMENT,
            [
                {"user_id": user_id, "reason": reason, "points": points, "incident_id": incident_id}
                for user_id in user_ids
            ],
        )
        .all()
    )
    change_reputation(credited_user_ids, points)


def reverse_reputation(*conditions: ColumnElement[bool]) -> None:
    """Delete the entries that meet `conditions` and take their points back."""
    points_by_user_id: Counter[UUID] = Counter()
    statement = delete(ReputationEntry).where(*conditions)
    for user_id, points in db.session.execute(
        statement.returning(ReputationEntry.user_id, ReputationEntry.points)
    ):
        points_by_user_id[user_id] += points
    for user_id, points in points_by_user_id.items():
        change_reputation([user_id], -points)


def reverse_incident_reputation(reason: ReputationReason, incident_ids: Collection[UUID]) -> None:
    reverse_reputation(
        ReputationEntry.reason == reason, ReputationEntry.incident_id.in_(incident_ids)
    )


def change_reputation(user_ids: Collection[UUID], points: int) -> None:
    db.session.execute(
        update(User).where(User.id.in_(user_ids)).values(reputation=User.reputation + points)
    )


def list_reputation_totals(user_id: UUID) -> list[ReputationTotal]:
    """Return the user's total for every reason, including those with no entry."""
    rows = db.session.execute(
        select(ReputationEntry.reason, func.count(), func.sum(ReputationEntry.points))
        .where(ReputationEntry.user_id == user_id)
        .group_by(ReputationEntry.reason)
    )
    totals = {reason: (entry_count, points) for reason, entry_count, points in rows}
    return [
        ReputationTotal(reason, points_per_entry, *totals.get(reason, (0, 0)))
        for reason, points_per_entry in POINTS_BY_REASON.items()
    ]


@cache
def select_penalties() -> Select[ReputationEntry]:
    return (
        select(ReputationEntry)
        .where(
            ReputationEntry.user_id == bindparam("user_id"),
            ReputationEntry.reason.in_([inline_constant(reason) for reason in PENALTY_REASONS]),
        )
        .order_by(ReputationEntry.created_at.desc(), ReputationEntry.id.desc())
        .limit(LISTED_PENALTY_COUNT)
    )


def list_penalties(user_id: UUID) -> Sequence[ReputationEntry]:
    return db.session.scalars(select_penalties(), {"user_id": user_id}).all()
