"""Queries on blocks, which work in both directions."""

from uuid import UUID

from sqlalchemy import CompoundSelect, exists, select, tuple_, union_all

from cueline.accounts.models import Block
from cueline.core.database import db


def is_pair_blocked(user_id: UUID, other_user_id: UUID) -> bool:
    pairs = [(user_id, other_user_id), (other_user_id, user_id)]
    is_between_pair = tuple_(Block.blocker_id, Block.blocked_id).in_(pairs)
    return bool(db.session.scalar(select(exists().where(is_between_pair))))


def select_hidden_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the ids of users whom `user_id` blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )
