"""Removal of a deleted account's personal data. The user row stays as an anonymous id."""

import secrets
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute

from cueline.accounts.models import Block, Role, SignInCode, User
from cueline.accounts.users import hash_email, set_display_name
from cueline.achievements.models import UserAchievement
from cueline.clubs.models import Club
from cueline.core.clock import get_current_time
from cueline.core.database import Base, db, lock_row
from cueline.core.localization import Language
from cueline.core.results_lock import lock_results
from cueline.core.services import get_services
from cueline.core.transaction import Transaction
from cueline.invites.models import Invite
from cueline.leagues.models import SeasonEntry
from cueline.matches.models import HistorySnapshot
from cueline.notifications.models import MutedCategory, Notification
from cueline.players.models import Follow
from cueline.privacy.event_texts import erase_event_texts
from cueline.privacy.reasons import erase_reasons
from cueline.ratings.models import Rating, ReputationEntry
from cueline.tournaments.models import TournamentEntry

# A row is deleted if any of the columns refers to the user.
USER_COLUMNS_BY_DELETED_MODEL: dict[type[Base], list[InstrumentedAttribute[Any]]] = {
    Block: [Block.blocker_id, Block.blocked_id],
    Follow: [Follow.follower_id, Follow.followee_id],
    HistorySnapshot: [HistorySnapshot.user_id],
    Invite: [Invite.from_id, Invite.to_id],
    MutedCategory: [MutedCategory.user_id],
    Notification: [Notification.user_id, Notification.actor_id],
    Rating: [Rating.user_id],
    ReputationEntry: [ReputationEntry.user_id],
    UserAchievement: [UserAchievement.user_id],
}


def select_due_user_ids() -> Select[UUID]:
    return select(User.id).where(User.purge_at <= get_current_time())


def purge_user(transaction: Transaction, user_id: UUID) -> None:
    lock_results(is_replay=True)
    user = lock_row(User, user_id)
    if user.purge_at is None:
        return
    for model, columns in USER_COLUMNS_BY_DELETED_MODEL.items():
        db.session.execute(delete(model).where(or_(*(column == user.id for column in columns))))
    erase_entry_ratings(user)
    erase_reasons(user)
    erase_club_suggestions(user)
    erase_event_texts(user)
    if user.photo_key is not None:
        # Before the commit, so that the next run retries if the storage fails.
        get_services().photo_storage.delete(user.photo_key)
    erase_profile(user)


def erase_entry_ratings(user: User) -> None:
    db.session.execute(update(SeasonEntry).filter_by(user_id=user.id).values(final_rating=None))
    db.session.execute(
        update(TournamentEntry).filter_by(user_id=user.id).values(seeding_rating=None)
    )


def erase_club_suggestions(user: User) -> None:
    db.session.execute(delete(Club).filter_by(suggested_by_id=user.id, approved=False))
    db.session.execute(update(Club).filter_by(suggested_by_id=user.id).values(suggested_by_id=None))


def erase_profile(user: User) -> None:
    if user.suspension_reason is not None and user.email is not None:
        user.suspended_email_hash = hash_email(user.email)
    db.session.execute(delete(SignInCode).filter_by(email=user.email))
    set_display_name(user, "")
    db.session.execute(
        update(User)
        .filter_by(id=user.id)
        .values(
            auth_id=secrets.token_hex(16),
            email=None,
            birth_date=None,
            city_id=None,
            photo_key=None,
            language=Language.EN,
            role=Role.PLAYER,
            reputation=0,
            suspension_reason=None,
            purge_at=None,
        )
    )
