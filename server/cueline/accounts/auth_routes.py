from dataclasses import asdict
from typing import Any

from flask_limiter.util import get_remote_address
from kombu.exceptions import OperationalError as BrokerError

from cueline.accounts import schemas, sessions, sign_in
from cueline.accounts.authentication import get_bearer_token, get_current_session
from cueline.accounts.errors import INVALID_CODE
from cueline.accounts.tasks import send_sign_in_code
from cueline.accounts.users import Profile, hash_email
from cueline.core.access import allow_anonymous, allow_suspended
from cueline.core.blueprint import Blueprint
from cueline.core.errors import SERVICE_UNAVAILABLE, RefusalError
from cueline.core.localization import get_request_language
from cueline.core.rate_limits import limiter
from cueline.core.transaction import open_transaction

CODE_LIMIT_PER_EMAIL = "5 per 15 minutes; 20 per day"
# Admits a full 128-player tournament on one Wi-Fi, with resends.
CODE_LIMIT_PER_IP_ADDRESS = "500 per hour"

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@blueprint.body(schemas.CodeRequestSchema)
@blueprint.response(200, schemas.CodeDeliverySchema)
@allow_anonymous
def request_code(email: str) -> dict[str, int]:
    """E-mail a sign-in code. The answer is the same for known and unknown addresses."""
    with (
        limiter.limit(CODE_LIMIT_PER_IP_ADDRESS, key_func=get_remote_address),
        limiter.limit(CODE_LIMIT_PER_EMAIL, key_func=lambda: hash_email(email)),
        open_transaction(),
    ):
        request_id = sign_in.create_code_request(email, get_request_language())
    try:
        send_sign_in_code.delay(str(request_id))
    except BrokerError as error:
        raise RefusalError(SERVICE_UNAVAILABLE) from error
    return {"expires_in_seconds": int(sign_in.CODE_LIFETIME.total_seconds())}


@blueprint.post("/verify")
@blueprint.body(schemas.VerifyRequestSchema)
@blueprint.response(200, schemas.SignInSchema)
@allow_anonymous
def verify_code(email: str, code: str, profile: Profile | None) -> dict[str, Any]:
    """Exchange a code for a session. A new address also needs name, birth date and city."""
    with open_transaction():
        user = sign_in.redeem_code(email, code, profile, get_request_language())
        if user is not None:
            return {**asdict(sessions.create_session(user)), "account": user}
    raise RefusalError(INVALID_CODE)


@blueprint.post("/refresh")
@blueprint.body(schemas.RefreshRequestSchema)
@blueprint.response(200, schemas.TokensSchema)
@allow_anonymous
def refresh_tokens(refresh_token: str | None) -> sessions.Tokens:
    """Exchange a refresh token, sent in the body or as the bearer token, for a new pair."""
    with open_transaction():
        return sessions.refresh_session(refresh_token or get_bearer_token())


@blueprint.post("/sign-out")
@blueprint.response(204)
@allow_suspended
def sign_out() -> None:
    """Revoke the caller's session and its push token."""
    with open_transaction():
        sessions.revoke_session(get_current_session().id)
