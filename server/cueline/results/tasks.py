from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.jobs import process_rows
from cueline.core.transaction import Transaction
from cueline.matches.models import AUTO_CONFIRMATION_DELAY, ConfirmationMethod, Match, MatchStatus
from cueline.matches.scheduling import cancel_match
from cueline.results.confirmation import apply_confirmation
from cueline.results.locks import lock_match
from cueline.results.reminders import select_unopened_match_ids, send_reminder

SCHEDULED_MATCH_LIFETIME = timedelta(days=14)


@shared_task
def auto_confirm_matches() -> None:
    """Confirm unanswered results in the order in which they were received."""
    process_rows(
        select(Match.id)
        .where(
            Match.status == MatchStatus.PENDING_CONFIRMATION,
            Match.reported_at <= get_current_time() - AUTO_CONFIRMATION_DELAY,
        )
        .order_by(Match.reported_at),
        auto_confirm_match,
    )


def auto_confirm_match(transaction: Transaction, match_id: UUID) -> None:
    match = lock_match(match_id)
    if match.auto_confirms_at is not None and match.auto_confirms_at <= get_current_time():
        apply_confirmation(transaction, match, ConfirmationMethod.AUTOMATIC)


@shared_task
def remind_unopened_results() -> None:
    process_rows(select_unopened_match_ids(), send_reminder)


@shared_task
def expire_scheduled_matches() -> None:
    process_rows(
        select(Match.id).where(
            Match.status == MatchStatus.SCHEDULED,
            Match.played_at <= get_current_time() - SCHEDULED_MATCH_LIFETIME,
        ),
        expire_scheduled_match,
    )


def expire_scheduled_match(transaction: Transaction, match_id: UUID) -> None:
    match = lock_match(match_id)
    if match.status is MatchStatus.SCHEDULED:
        cancel_match(transaction, match)
