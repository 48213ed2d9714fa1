from uuid import UUID

from celery import shared_task
from sqlalchemy import delete

from cueline.accounts.models import AuthSession, SignInCode
from cueline.accounts.sign_in import generate_code_message
from cueline.core.clock import get_current_time
from cueline.core.database import DATABASE_FAILURES, db
from cueline.core.services import get_services
from cueline.core.transaction import open_transaction


@shared_task(
    autoretry_for=(OSError, *DATABASE_FAILURES),
    retry_backoff=2,
    retry_backoff_max=30,
    max_retries=20,
    acks_late=True,
    reject_on_worker_lost=True,
)
def send_sign_in_code(request_id: str) -> None:
    """Generate and send the code here, so that neither it nor the address is stored in Redis."""
    with open_transaction():
        message = generate_code_message(UUID(request_id))
    if message is not None:
        get_services().mail_sender.send(message)


@shared_task
def delete_expired_credentials() -> None:
    with open_transaction():
        db.session.execute(delete(SignInCode).where(SignInCode.expires_at < get_current_time()))
        db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))
