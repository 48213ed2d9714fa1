from celery import shared_task

from cueline.core.jobs import process_rows
from cueline.privacy.purge import purge_user, select_due_user_ids


@shared_task
def purge_deleted_accounts() -> None:
    process_rows(select_due_user_ids(), purge_user)
