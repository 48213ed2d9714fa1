from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from kombu.exceptions import OperationalError
from sqlalchemy import func, select

from cueline.accounts.models import City, SignInCode, User, UserStatus
from cueline.accounts.tasks import send_sign_in_code
from cueline.accounts.users import hash_email
from cueline.core.clock import get_current_time
from cueline.core.database import db

EMAIL = "new@example.com"
PROFILE = {"displayName": "Nina Clarke", "birthDate": "1999-04-02", "city": "Leeds"}


@pytest.fixture
def request_code(client, services):
    def request_code_for(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 200
        return services.mail_sender.messages[-1].subject[:6]

    return request_code_for


def verify_code(client, code, email=EMAIL, **profile):
    return client.post("/auth/verify", json={"email": email, "code": code, **profile})


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_sign_up_returns_a_working_access_token(client, request_code):
    access_token = verify_code(client, request_code(), **PROFILE).json["accessToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["displayName"] == "Nina Clarke"


@pytest.mark.parametrize(
    "field",
    [
        {"birthDate": "0001-01-01"},
        {"birthDate": "9999-12-31"},
        {"displayName": "a\0b"},
        {"city": "a\0b"},
        {"region": "a\0b"},
        {"country": "a\0"},
        {"timeZone": "a\0b"},
        {"timeZone": "Europe"},
    ],
)
def test_sign_up_with_an_extreme_value_is_no_server_error(client, request_code, field):
    assert verify_code(client, request_code(), **PROFILE | field).status_code < 500


def test_email_case_and_padding_reach_the_same_account(client, request_code, user):
    typed_email = f"  {user.email.upper()} "

    response = verify_code(client, request_code(typed_email), typed_email)

    assert response.json["account"]["id"] == str(user.id)


def test_code_request_answers_the_same_for_known_and_unknown_addresses(client, user):
    known_response = client.post("/auth/code", json={"email": user.email})
    unknown_response = client.post("/auth/code", json={"email": EMAIL})

    assert known_response.data == unknown_response.data


def test_code_is_stored_as_a_hash(request_code):
    code = request_code()

    assert code not in db.session.scalar(select(SignInCode.code_hash))


def test_code_mail_follows_accept_language(client, services):
    client.post("/auth/code", json={"email": EMAIL}, headers={"Accept-Language": "ru-RU"})

    assert "ваш код" in services.mail_sender.messages[0].subject


def test_code_pasted_with_a_space_is_accepted(client, request_code):
    code = request_code()

    assert verify_code(client, f"{code[:3]} {code[3:]}", **PROFILE).status_code == 200


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code, **PROFILE)

    assert verify_code(client, code).json["error"] == "code_expired"


def test_code_expires_after_ten_minutes(client, request_code):
    code = request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        assert verify_code(client, code, **PROFILE).json["error"] == "code_expired"


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_is_invalid_after_five_wrong_attempts(
    client, request_code, failed_attempt_count, expected_status
):
    code = request_code()
    for _ in range(failed_attempt_count):
        verify_code(client, "wrong")

    assert verify_code(client, code, **PROFILE).status_code == expected_status


def test_new_code_invalidates_the_previous_one(client, request_code):
    previous_code = request_code()
    request_code()

    assert verify_code(client, previous_code, **PROFILE).json["error"] == "invalid_code"


def test_unknown_address_needs_a_profile(client, request_code):
    assert verify_code(client, request_code()).json["error"] == "profile_required"


@pytest.mark.parametrize(
    "refused_profile", [{}, PROFILE | {"displayName": "N"}, PROFILE | {"birthDate": "2090-01-01"}]
)
def test_profile_refusal_keeps_the_code_usable(client, request_code, refused_profile):
    code = request_code()
    assert verify_code(client, code, **refused_profile).status_code == 422

    assert verify_code(client, code, **PROFILE).status_code == 200


@time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC))
def test_sign_up_the_day_before_turning_sixteen_is_refused(client, request_code):
    response = verify_code(client, request_code(), **PROFILE | {"birthDate": "2011-03-11"})

    assert response.json == {"error": "underage", "message": "You must be 16 or older."}


@time_machine.travel(datetime(2027, 3, 10, 20, tzinfo=UTC))
def test_sign_up_on_the_sixteenth_birthday_in_local_time_is_accepted(client, request_code):
    profile = PROFILE | {"birthDate": "2011-03-11", "city": "Tokyo", "timeZone": "Asia/Tokyo"}

    assert verify_code(client, request_code(), **profile).status_code == 200


def test_refused_sign_up_stores_no_profile_data(client, request_code):
    verify_code(client, request_code(), **PROFILE | {"birthDate": "2090-01-01"})

    assert (count_rows(User), count_rows(City)) == (0, 0)


def test_deleted_account_is_answered_with_its_purge_date(client, request_code, user):
    user.status, user.purge_at = UserStatus.DELETION_REQUESTED, datetime(2031, 2, 3, tzinfo=UTC)

    response = verify_code(client, request_code(user.email), user.email)

    assert "3 February 2031" in response.json["message"]


def test_address_of_a_purged_suspended_account_cannot_sign_up(client, request_code, user):
    user.suspended_email_hash = hash_email(EMAIL)

    assert verify_code(client, request_code(), **PROFILE).json["error"] == "email_suspended"


def test_sixth_code_request_for_one_address_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json["error"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_one_ip_address_can_request_128_codes(request_code, services):
    for index in range(128):
        request_code(f"player{index}@example.com")

    assert len(services.mail_sender.messages) == 128


def test_code_task_is_enqueued_after_its_row_is_committed(client, monkeypatch):
    visible_rows = []

    def read_row_as_worker(request_id):
        with db.engine.connect() as connection:
            visible_rows.extend(connection.scalars(select(SignInCode.email)))

    monkeypatch.setattr(send_sign_in_code, "delay", read_row_as_worker)

    client.post("/auth/code", json={"email": EMAIL})

    assert visible_rows == [EMAIL]


def test_code_request_is_unavailable_when_the_broker_fails(client, monkeypatch):
    def raise_broker_error(*arguments):
        raise OperationalError("connection refused")

    monkeypatch.setattr(send_sign_in_code, "delay", raise_broker_error)

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 503
