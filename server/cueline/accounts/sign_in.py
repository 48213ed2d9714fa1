"""Sign-in and sign-up with a single-use code sent by e-mail."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.errors import ACCOUNT_DELETED, CODE_EXPIRED, PROFILE_REQUIRED
from cueline.accounts.models import SignInCode, User
from cueline.accounts.users import Profile, create_user, find_user_by_email
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.hashing import compute_keyed_hash
from cueline.core.localization import Language, LocalizedText
from cueline.core.services import MailMessage

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

CODE_SUBJECT = LocalizedText(en="{code} is your Cueline code", ru="{code} — ваш код Cueline")
CODE_BODY = LocalizedText(
    en="Your sign-in code is {code}.\n\n"
    "It works once, for 10 minutes. If you didn’t ask for it, you can ignore this message.",
    ru="Ваш код для входа: {code}.\n\n"
    "Он действует один раз в течение 10 минут. Если вы его не запрашивали, просто удалите письмо.",
)


def create_code_request(email: str, language: Language) -> UUID:
    """Replace any earlier code for `email` with a request that the worker fulfils."""
    request_id = uuid4()
    values = {
        "id": request_id,
        "language": language,
        "code_hash": None,
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return request_id


def generate_code_message(request_id: UUID) -> MailMessage | None:
    """Generate and store the code. Return None if the request was replaced or has expired."""
    sign_in_code = db.session.get(SignInCode, request_id, with_for_update=True)
    if sign_in_code is None or sign_in_code.expires_at <= get_current_time():
        return None
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    sign_in_code.code_hash = hash_code(sign_in_code.email, code)
    return MailMessage(
        recipient=sign_in_code.email,
        subject=CODE_SUBJECT.render(sign_in_code.language, code=code),
        body=CODE_BODY.render(sign_in_code.language, code=code),
    )


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign-in-code", f"{email}:{code}")


def redeem_code(email: str, code: str, profile: Profile | None, language: Language) -> User | None:
    """Consume the code and return the account, which is created from `profile` if it is new.

    A wrong code returns None instead of raising, so that the failed attempt is committed.
    Every refusal rolls back and leaves the code usable.
    """
    sign_in_code = db.session.scalar(
        select(SignInCode).where(SignInCode.email == email).with_for_update()
    )
    if (
        sign_in_code is None
        or sign_in_code.expires_at <= get_current_time()
        or sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise RefusalError(CODE_EXPIRED)
    if not hmac.compare_digest(sign_in_code.code_hash or "", hash_code(email, code)):
        sign_in_code.failed_attempt_count += 1
        return None
    db.session.delete(sign_in_code)
    return find_or_create_user(email, profile, language)


def find_or_create_user(email: str, profile: Profile | None, language: Language) -> User:
    user = find_user_by_email(email)
    if user is None:
        if profile is None:
            raise RefusalError(PROFILE_REQUIRED)
        return create_user(email, profile, language)
    if user.purge_at is not None:
        details = {"purgeAt": user.purge_at.isoformat()}
        raise RefusalError(ACCOUNT_DELETED, details, purge_date=user.purge_at)
    return user
