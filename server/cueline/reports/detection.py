"""Reports that the system opens. The caller holds the result locks, which prevent duplicates."""

from uuid import UUID

from sqlalchemy import exists, func, or_, select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.realtime import publish_moderation_change
from cueline.core.transaction import Transaction
from cueline.matches.models import ConfirmationMethod, Match, MatchStatus
from cueline.matches.queries import build_player_condition, get_head_to_head
from cueline.reports.models import Report, ReportStatus, ReportTargetType, ReportTrigger
from cueline.rules.manipulation import DISMISSED_DISPUTE_THRESHOLD, REVIEW_WINDOW, is_one_sided


def report_suspicious_result(transaction: Transaction, match: Match) -> None:
    """Open a report for each pattern that the newly confirmed `match` completes."""
    if match.rated:
        report_one_sided_pair(transaction, match)
    if match.disputed_at is not None and match.confirmer_id is not None:
        report_dismissed_disputes(transaction, match.confirmer_id)
    is_organizer_entry = match.confirmation_method is ConfirmationMethod.ORGANIZER_ENTRY
    if is_organizer_entry and match.winner_id == match.reporter_id:
        open_system_report(
            transaction, ReportTrigger.ORGANIZER_OWN_WIN, ReportTargetType.MATCH, match.id
        )


def report_one_sided_pair(transaction: Transaction, match: Match) -> None:
    is_recent = Match.played_at > get_current_time() - REVIEW_WINDOW
    record = get_head_to_head(*match.player_ids, Match.rated.expression, is_recent)
    if is_one_sided(record.wins, record.losses):
        winner_id = match.player_a_id if record.wins > record.losses else match.player_b_id
        loser_id = match.get_opponent_id(winner_id)
        open_system_report(
            transaction, ReportTrigger.ONE_SIDED_PAIR, ReportTargetType.USER, winner_id, loser_id
        )


def report_dismissed_disputes(transaction: Transaction, user_id: UUID) -> None:
    dismissed_count = db.session.execute(
        select(func.count()).where(
            build_player_condition(user_id),
            Match.status == MatchStatus.CONFIRMED,
            Match.confirmer_id == user_id,
            Match.disputed_at.is_not(None),
            Match.confirmed_at > get_current_time() - REVIEW_WINDOW,
        )
    ).scalar_one()
    if dismissed_count >= DISMISSED_DISPUTE_THRESHOLD:
        open_system_report(
            transaction, ReportTrigger.DISMISSED_DISPUTES, ReportTargetType.USER, user_id
        )


def open_system_report(
    transaction: Transaction,
    trigger: ReportTrigger,
    target_type: ReportTargetType,
    target_id: UUID,
    counterpart_id: UUID | None = None,
) -> None:
    """Open the report, unless an equal one is open or was opened within `REVIEW_WINDOW`."""
    is_known = exists().where(
        Report.trigger == trigger,
        Report.target_id == target_id,
        Report.counterpart_id == counterpart_id,
        or_(
            Report.status == ReportStatus.OPEN,
            Report.created_at > get_current_time() - REVIEW_WINDOW,
        ),
    )
    if not db.session.scalar(select(is_known)):
        db.session.add(
            Report(
                trigger=trigger,
                target_type=target_type,
                target_id=target_id,
                counterpart_id=counterpart_id,
            )
        )
        publish_moderation_change(transaction)
