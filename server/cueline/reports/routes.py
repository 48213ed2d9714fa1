from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.rate_limits import limiter
from cueline.core.realtime import publish_moderation_change
from cueline.core.transaction import open_transaction
from cueline.reports import schemas, service
from cueline.reports.models import Report, ReportTargetType

REPORT_RATE_LIMIT = "20 per hour"

blueprint = Blueprint("reports", __name__)


@blueprint.post("/reports")
@blueprint.body(schemas.ReportRequestSchema)
@blueprint.response(201, schemas.ReportSchema)
@limiter.limit(REPORT_RATE_LIMIT)
def create_report(target_type: ReportTargetType, target_id: UUID, reason: str) -> Report:
    """Report a player or a match to the moderators, anonymously."""
    with open_transaction() as transaction:
        publish_moderation_change(transaction)
        return service.create_report(get_current_user(), target_type, target_id, reason)
