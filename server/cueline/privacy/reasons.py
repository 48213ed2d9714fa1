"""Purge of the reasons given for disputes, reports and moderators' actions."""

from uuid import UUID

from sqlalchemy import Select, delete, func, or_, select, update

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.localization import Language
from cueline.matches.models import Match
from cueline.matches.queries import build_player_condition
from cueline.moderation.models import AuditEntry
from cueline.notifications.models import Notification, NotificationCategory
from cueline.reports.models import Report


def erase_reasons(user: User) -> None:
    """Erase what the user wrote, and what others wrote about the user or their matches."""
    erase_match_reasons(user)
    erase_report_reasons(user)
    erase_audit_texts(user)


def select_match_ids(user: User) -> Select[UUID]:
    return select(Match.id).where(build_player_condition(user.id))


def erase_match_reasons(user: User) -> None:
    has_reason = Match.dispute_reason.is_not(None) | Match.void_reason.is_not(None)
    db.session.execute(
        update(Match)
        .where(build_player_condition(user.id), has_reason)
        .values(dispute_reason=None, void_reason=None)
    )
    db.session.execute(
        update(Match)
        .where(
            AuditEntry.moderator_id == user.id,
            AuditEntry.match_id == Match.id,
            AuditEntry.reason == Match.void_reason,
        )
        .values(void_reason=None)
    )


def erase_report_reasons(user: User) -> None:
    is_about_user = (Report.target_id == user.id) | Report.target_id.in_(select_match_ids(user))
    db.session.execute(update(Report).where(is_about_user).values(reason=None))
    db.session.execute(
        update(Report).filter_by(reporter_id=user.id).values(reason=None, reporter_id=None)
    )


def erase_audit_texts(user: User) -> None:
    is_related_entry = or_(
        AuditEntry.player_id == user.id,
        AuditEntry.moderator_id == user.id,
        AuditEntry.match_id.in_(select_match_ids(user)),
    )
    # The notification of the player concerned quotes the reason.
    db.session.execute(
        delete(Notification).where(
            is_related_entry,
            Notification.user_id == AuditEntry.player_id,
            Notification.category == NotificationCategory.ACCOUNT,
            func.strpos(Notification.bodies[Language.EN].as_string(), AuditEntry.reason) > 0,
        )
    )
    db.session.execute(update(AuditEntry).where(is_related_entry).values(reason=None))
    db.session.execute(update(AuditEntry).filter_by(player_id=user.id).values(subject_name=None))
