"""The e-mail that keeps a result from being confirmed automatically without being seen."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.localization import LocalizedText
from cueline.core.services import MailMessage, get_services
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchStatus
from cueline.notifications.service import ACTOR_PLACEHOLDER, LINK_PREFIX
from cueline.results.notifications import describe_result, get_confirmer

REMINDER_DELAY = timedelta(hours=24)
REMINDER_LOCK_KEY = 2

SUBJECT = LocalizedText(
    en="Confirm your match with {name}", ru="Подтвердите результат матча: {name}"
)
BODY = LocalizedText(
    en=(
        "A result is waiting for you in Cueline.\n\n{result}\n\n"
        "Open the app to confirm or dispute it: {link}\n\n"
        "If you do nothing, it will be confirmed on {deadline:%-d %B at %H:%M %Z}.\n"
    ),
    ru=(
        "В Cueline вас ждёт результат матча.\n\n{result}\n\n"
        "Откройте приложение, чтобы подтвердить или оспорить его: {link}\n\n"
        "Если не ответить, он будет подтверждён {deadline:%d.%m.%Y в %H:%M %Z}.\n"
    ),
)


def select_unopened_match_ids() -> Select[UUID]:
    return select(Match.id).where(
        Match.status == MatchStatus.PENDING_CONFIRMATION,
        Match.reported_at <= get_current_time() - REMINDER_DELAY,
        Match.opened_at.is_(None),
        Match.reminded_at.is_(None),
    )


def send_reminder(transaction: Transaction, match_id: UUID) -> None:
    """Send the e-mail before the commit, so that the next run retries a failed delivery.

    An advisory lock excludes a concurrent run. A row lock would make the confirmation of the
    match wait for the mail server.
    """
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(REMINDER_LOCK_KEY))):
        return
    if db.session.scalar(select_unopened_match_ids().where(Match.id == match_id)) is None:
        return
    match = db.session.get_one(Match, match_id)
    message = build_reminder(match)
    if message is not None:
        get_services().mail_sender.send(message)
        match.reminded_at = get_current_time()


def build_reminder(match: Match) -> MailMessage | None:
    """Return None if the confirmer is deleted or the match will not be confirmed automatically."""
    confirmer = get_confirmer(match)
    if confirmer.is_deleted or confirmer.email is None or match.auto_confirms_at is None:
        return None
    language = confirmer.language
    name = match.get_opponent(confirmer.id).get_public_name(language)
    result = describe_result(match, confirmer).get_template(language)
    body = BODY.render(
        language,
        result=result.replace(ACTOR_PLACEHOLDER, name),
        link=f"{LINK_PREFIX}matches/{match.id}/confirm",
        deadline=match.auto_confirms_at.astimezone(ZoneInfo(confirmer.city.time_zone)),
    )
    return MailMessage(confirmer.email, SUBJECT.render(language, name=name), body)
