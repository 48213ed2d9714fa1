from celery import shared_task
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.jobs import process_rows
from cueline.invites.models import Invite, InviteStatus
from cueline.invites.service import expire_invite


@shared_task
def expire_overdue_invites() -> None:
    overdue_ids = select(Invite.id).where(
        Invite.status == InviteStatus.OPEN, Invite.expires_at <= get_current_time()
    )
    process_rows(overdue_ids, expire_invite)
