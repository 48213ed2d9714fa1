from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select, tuple_
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import IdOrParameter, db, get_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.invites.models import Invite, InviteStatus

MAX_LISTED_INVITE_COUNT = 100


def build_party_condition(user_id: IdOrParameter) -> ColumnElement[bool]:
    return or_(Invite.from_id == user_id, Invite.to_id == user_id)


def build_pair_condition(user_id: UUID, other_id: UUID) -> ColumnElement[bool]:
    return tuple_(Invite.from_id, Invite.to_id).in_([(user_id, other_id), (other_id, user_id)])


def get_own_invite(user: User, invite_id: UUID) -> Invite:
    """Return the invite, or refuse with 404 unless `user` sent or received it."""
    invite = get_row(Invite, invite_id)
    if user.id not in invite.player_ids:
        raise RefusalError(NOT_FOUND)
    return invite


@cache
def select_open_invites() -> Select[Invite]:
    return (
        select(Invite)
        .where(
            build_party_condition(bindparam("user_id")),
            Invite.status == InviteStatus.OPEN,
            Invite.expires_at > bindparam("current_time"),
        )
        .options(joinedload(Invite.sender), joinedload(Invite.recipient), joinedload(Invite.club))
        .order_by(Invite.from_id == bindparam("user_id"), Invite.proposed_at, Invite.id)
        .limit(MAX_LISTED_INVITE_COUNT)
    )


def list_open_invites(user: User) -> Sequence[Invite]:
    """Return the user's open invites, received before sent, earliest proposed time first."""
    parameters = {"user_id": user.id, "current_time": get_current_time()}
    return db.session.scalars(select_open_invites(), parameters).all()


def lock_open_invites(*conditions: ColumnElement[bool]) -> Sequence[Invite]:
    """Lock and reload the invites with the stored status `open` that meet `conditions`."""
    return db.session.scalars(
        select(Invite)
        .where(Invite.status == InviteStatus.OPEN, *conditions)
        .order_by(Invite.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
