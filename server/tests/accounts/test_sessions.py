from datetime import timedelta

import pytest
import time_machine

from cueline.accounts.models import Role, UserStatus
from cueline.accounts.sessions import create_session
from cueline.core.clock import get_current_time
from cueline.core.database import db
from tests.factories import create_suspended_user


@pytest.fixture
def tokens(user):
    return create_session(user)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.mark.parametrize("headers", [{}, build_headers("not-a-token")])
def test_request_without_a_valid_token_is_unauthorized(client, headers):
    response = client.get("/me", headers=headers)

    assert (response.status_code, response.json["error"]) == (401, "unauthorized")


def test_access_token_expires_after_fifteen_minutes(client, tokens):
    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        response = client.get("/me", headers=build_headers(tokens.access_token))

    assert (response.status_code, response.json["error"]) == (401, "token_expired")


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (91, 401)])
def test_refresh_token_lasts_ninety_days(client, tokens, day_count, expected_status):
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        response = refresh_tokens(client, tokens.refresh_token)

    assert response.status_code == expected_status


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert client.get("/me", headers=build_headers(tokens.refresh_token)).status_code == 401


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert refresh_tokens(client, tokens.access_token).status_code == 401


def test_refresh_accepts_the_token_as_bearer(client, tokens):
    response = client.post("/auth/refresh", headers=build_headers(tokens.refresh_token))

    assert response.status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens.refresh_token)

    successor = refresh_tokens(client, tokens.refresh_token).json["refreshToken"]

    assert refresh_tokens(client, successor).status_code == 200


def test_refresh_token_is_invalid_once_its_successor_is_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens.refresh_token).json["refreshToken"])

    assert refresh_tokens(client, tokens.refresh_token).status_code == 401


def test_sign_out_revokes_both_tokens(client, tokens):
    client.post("/auth/sign-out", headers=build_headers(tokens.access_token))

    assert client.get("/me", headers=build_headers(tokens.access_token)).status_code == 401
    assert refresh_tokens(client, tokens.refresh_token).status_code == 401


def test_suspension_refuses_the_next_write_with_an_existing_token(client, user, tokens):
    user.status = UserStatus.SUSPENDED

    response = client.post("/notifications/read", headers=build_headers(tokens.access_token))

    assert (response.status_code, response.json["error"]) == (403, "account_suspended")


def test_suspended_user_can_read(client):
    assert client.get("/me", user=create_suspended_user()).json["status"] == "suspended"


def test_suspended_user_can_sign_out(client):
    assert client.post("/auth/sign-out", user=create_suspended_user()).status_code == 204


def test_grant_moderator_command_changes_the_role(app, user):
    app.test_cli_runner().invoke(args=["grant-moderator", user.email.upper()])

    db.session.refresh(user)
    assert user.role is Role.MODERATOR


def test_grant_moderator_command_names_an_unknown_address(app, services):
    result = app.test_cli_runner().invoke(args=["grant-moderator", "nobody@example.com"])

    assert "nobody@example.com" in result.output
    assert result.exit_code == 1
