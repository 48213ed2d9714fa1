"""Queries on blocks, which work in both directions."""

from functools import cache
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, Uuid, bindparam, select, union_all

from cueline.accounts.models import Block
from cueline.core.database import IdOrParameter, db


@cache
def select_is_hidden() -> Select[bool]:
    return select(
        bindparam("other_user_id", type_=Uuid).in_(select_hidden_user_ids(bindparam("user_id")))
    )


def is_pair_blocked(user_id: UUID, other_user_id: UUID) -> bool:
    parameters = {"user_id": user_id, "other_user_id": other_user_id}
    return bool(db.session.scalar(select_is_hidden(), parameters))


def select_hidden_user_ids(user_id: IdOrParameter) -> CompoundSelect[UUID]:
    """Select the ids of users whom `user_id` blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )
