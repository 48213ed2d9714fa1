"""Authentication and access control of HTTP requests. A route is private unless it opts out."""

from flask import current_app, g, request

from cueline.accounts.errors import ACCOUNT_SUSPENDED, UNAUTHORIZED
from cueline.accounts.models import AuthSession, User
from cueline.accounts.sessions import decode_claims, load_session
from cueline.core.access import AccessLevel, get_access_level
from cueline.core.errors import FORBIDDEN, RefusalError
from cueline.core.rate_limits import READ_METHODS


def authenticate_request() -> None:
    """Load the caller from the database and enforce the access level of the route."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access_level = get_access_level(current_app.view_functions[request.endpoint])
    if access_level is AccessLevel.ANONYMOUS:
        return
    g.auth_session = load_session(decode_claims(get_bearer_token(), "access"))
    g.user = user = g.auth_session.user
    is_restricted_write = (
        request.method not in READ_METHODS and access_level is not AccessLevel.SUSPENDED
    )
    if is_restricted_write and not user.is_active:
        raise RefusalError(ACCOUNT_SUSPENDED)
    if access_level is AccessLevel.MODERATOR and not (user.is_moderator and user.is_active):
        raise RefusalError(FORBIDDEN)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise RefusalError(UNAUTHORIZED)
    return authorization.token


def get_current_user() -> User:
    user: User = g.user
    return user


def get_current_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session
