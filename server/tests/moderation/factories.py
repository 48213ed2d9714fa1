from cueline.core.transaction import open_transaction
from cueline.moderation.audit import ActionContext
from cueline.moderation.models import ModerationAction
from cueline.moderation.sanctions import apply_player_action
from cueline.reports import service as report_service
from cueline.reports.models import ReportTargetType

REPORT_REASON = "This never happened, I was there all evening."
MODERATOR_REASON = "Checked with the club."


def create_user_report(reporter, user):
    with open_transaction():
        return report_service.create_report(reporter, ReportTargetType.USER, user.id, REPORT_REASON)


def create_match_report(reporter, match):
    with open_transaction():
        return report_service.create_report(
            reporter, ReportTargetType.MATCH, match.id, REPORT_REASON
        )


def suspend_user(moderator, user):
    with open_transaction() as transaction:
        context = ActionContext(transaction, moderator, MODERATOR_REASON)
        apply_player_action(context, ModerationAction.SUSPEND, user.id)
