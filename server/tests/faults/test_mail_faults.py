from uuid import uuid4

import pytest

from tests.faults.clients import request_code, send_with_retries, wait_for_log_entry

pytestmark = pytest.mark.usefixtures("worker")

PROFILE = {"displayName": "Nina Park", "birthDate": "1990-05-17", "city": "Leeds"}


def test_code_sent_through_celery_and_smtp_signs_a_player_up(api, mailbox):
    email = request_code(api)
    body = {"email": email, "code": mailbox.wait_for_code(email), **PROFILE}

    response = send_with_retries(api, "POST", "/auth/verify", json=body)

    assert response.json()["account"]["displayName"] == "Nina Park"


def test_address_and_code_never_pass_through_redis(api, mailbox, redis_proxy):
    email = request_code(api)
    code = mailbox.wait_for_code(email)

    traffic = b"".join(redis_proxy.received_chunks)

    assert b"send_sign_in_code" in traffic
    assert email.encode() not in traffic
    assert f"'{code}'".encode() not in traffic


@pytest.mark.parametrize("fault", ["cut", "stall"])
def test_code_is_sent_after_an_smtp_outage(api, worker, mailbox, mail_proxy, fault):
    request_id = uuid4().hex
    getattr(mail_proxy, fault)()
    email = request_code(api, {"X-Request-ID": request_id})
    retry_entry = wait_for_log_entry(worker, requestId=request_id)

    mail_proxy.restore()

    assert "Retry in" in retry_entry["message"]
    assert mailbox.wait_for_code(email)
