"""The audit log, and the check that precedes every entry."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import joinedload, selectinload

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.pagination import Page, PageQuery
from cueline.core.transaction import Transaction
from cueline.matches.queries import MATCH_LOAD_OPTIONS
from cueline.moderation.errors import OWN_CASE
from cueline.moderation.models import AuditEntry, ModerationAction
from cueline.reports.models import Report, ReportStatus


@dataclass(frozen=True)
class ActionContext:
    """Who acts, why, and in which transaction."""

    transaction: Transaction
    moderator: User
    reason: str


def record_action(
    context: ActionContext,
    action: ModerationAction,
    *,
    player_id: UUID | None = None,
    match_id: UUID | None = None,
    new_organizer_id: UUID | None = None,
    club_id: UUID | None = None,
    subject_name: str | None = None,
) -> None:
    db.session.add(
        AuditEntry(
            moderator_id=context.moderator.id,
            action=action,
            reason=context.reason,
            player_id=player_id,
            match_id=match_id,
            new_organizer_id=new_organizer_id,
            club_id=club_id,
            subject_name=subject_name,
        )
    )


def is_club_decided(club_id: UUID) -> bool:
    return bool(db.session.scalar(select(exists().where(AuditEntry.club_id == club_id))))


def check_not_involved(
    moderator: User, party_ids: Collection[UUID | None], target_ids: Collection[UUID]
) -> None:
    """Refuse a moderator who is a party, or who has an open report about one of `target_ids`."""
    has_open_report = exists().where(
        Report.reporter_id == moderator.id,
        Report.target_id.in_(target_ids),
        Report.status == ReportStatus.OPEN,
    )
    if moderator.id in party_ids or db.session.scalar(select(has_open_report)):
        raise RefusalError(OWN_CASE)


def build_audit_query(*conditions: ColumnElement[bool]) -> PageQuery[AuditEntry]:
    """List the entries that meet `conditions`, newest first."""
    statement = (
        select(AuditEntry)
        .where(*conditions)
        .options(
            joinedload(AuditEntry.moderator, innerjoin=True),
            joinedload(AuditEntry.player),
            joinedload(AuditEntry.new_organizer),
            selectinload(AuditEntry.match).options(*MATCH_LOAD_OPTIONS),
        )
    )
    return PageQuery(statement.where, [AuditEntry.sequence], descending=True)


@cache
def build_log_query(action: ModerationAction | None) -> PageQuery[AuditEntry]:
    return build_audit_query(*([AuditEntry.action == action] if action else []))


def fetch_audit_entries(
    action: ModerationAction | None, cursor: str | None, limit: int
) -> Page[AuditEntry]:
    return build_log_query(action).fetch(cursor, limit)
