from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import User
from cueline.accounts.users import get_visible_user
from cueline.core.database import db
from cueline.core.errors import NOT_FOUND, Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.matches.visibility import get_visible_match
from cueline.reports.models import Report, ReportTargetType

OWN_ACCOUNT_REPORTED = Refusal(
    "own_account_reported",
    422,
    LocalizedText(en="You can’t report yourself.", ru="Нельзя пожаловаться на самого себя."),
)
ALREADY_REPORTED = Refusal(
    "already_reported",
    409,
    LocalizedText(
        en="You’ve already reported this. A moderator will review it.",
        ru="Вы уже отправили жалобу. Её рассмотрит модератор.",
    ),
)


def create_report(
    reporter: User, target_type: ReportTargetType, target_id: UUID, reason: str
) -> Report:
    """Open a report. One reporter has at most one open report about a target."""
    if target_type is ReportTargetType.MATCH:
        if get_visible_match(reporter, target_id).reported_at is None:
            raise RefusalError(NOT_FOUND)
    elif get_visible_user(target_id).id == reporter.id:
        raise RefusalError(OWN_ACCOUNT_REPORTED)
    report = db.session.scalar(
        insert(Report)
        .values(
            reporter_id=reporter.id, target_type=target_type, target_id=target_id, reason=reason
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        raise RefusalError(ALREADY_REPORTED)
    return report
