"""Sessions and their access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Literal
from uuid import UUID

from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError
from sqlalchemy import Select, bindparam, delete, select
from sqlalchemy.orm import joinedload

from cueline.accounts.errors import TOKEN_EXPIRED, UNAUTHORIZED
from cueline.accounts.models import AuthSession, User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str


def create_session(user: User) -> Tokens:
    auth_session = AuthSession(user=user, expires_at=calculate_session_expiry())
    db.session.add(auth_session)
    db.session.flush()
    return create_tokens(auth_session)


def refresh_session(refresh_token: str) -> Tokens:
    """Rotate the refresh token.

    The previous token stays valid until its successor is used, and yields that same successor,
    so a lost response signs nobody out.
    """
    claims = decode_claims(refresh_token, "refresh")
    auth_session = db.session.get(AuthSession, UUID(claims["sid"]), with_for_update=True)
    if auth_session is None or claims["generation"] < auth_session.generation - 1:
        raise RefusalError(UNAUTHORIZED)
    auth_session.generation = claims["generation"] + 1
    auth_session.expires_at = calculate_session_expiry()
    return create_tokens(auth_session)


@cache
def select_session() -> Select[AuthSession]:
    return (
        select(AuthSession)
        .where(AuthSession.id == bindparam("session_id"))
        .options(joinedload(AuthSession.user, innerjoin=True).joinedload(User.city))
    )


def load_session(access_claims: dict[str, Any]) -> AuthSession:
    """Load the session with its user and city, or refuse with 401 if it was revoked."""
    auth_session = db.session.scalar(select_session(), {"session_id": UUID(access_claims["sid"])})
    if auth_session is None or auth_session.user.is_deleted:
        raise RefusalError(UNAUTHORIZED)
    return auth_session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_user_sessions(user: User) -> None:
    """Revoke all tokens and push tokens of `user`. Their sockets close at the next check."""
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def decode_claims(token: str, expected_type: Literal["access", "refresh"]) -> dict[str, Any]:
    try:
        claims = decode_token(token)
    except ExpiredSignatureError as error:
        raise RefusalError(TOKEN_EXPIRED) from error
    except (PyJWTError, JWTExtendedException) as error:
        raise RefusalError(UNAUTHORIZED) from error
    if claims["type"] != expected_type:
        raise RefusalError(UNAUTHORIZED)
    return claims


def create_tokens(auth_session: AuthSession) -> Tokens:
    subject, claims = auth_session.user.auth_id, {"sid": str(auth_session.id)}
    return Tokens(
        access_token=create_access_token(subject, additional_claims=claims),
        refresh_token=create_refresh_token(
            subject, additional_claims={**claims, "generation": auth_session.generation}
        ),
    )


def calculate_session_expiry() -> datetime:
    expires_at: datetime = get_current_time() + current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    return expires_at
