import os
import subprocess
import sys

import pytest

from cueline.accounts.profile_routes import MAX_UPLOAD_BYTES
from cueline.core.config import MAX_BODY_BYTES
from dev.settings import SERVER_DIRECTORY
from tests.faults.clients import TIMEOUT_SECONDS, send_request
from tests.waiting import wait_until


@pytest.mark.parametrize("command", ["gunicorn", "celery --quiet -A cueline.worker worker"])
def test_process_with_a_weak_secret_exits_with_one_line(environment, command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment | {"SECRET_KEY": "secret"},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    (line,) = (result.stdout + result.stderr).splitlines()
    assert result.returncode == 1
    assert line.startswith("Cueline cannot start: SECRET_KEY")


def test_process_with_all_services_is_ready(api):
    assert wait_until(lambda: send_request(api, "GET", "/health/ready").json() == {"status": "ok"})


def test_development_routes_do_not_exist(api):
    assert send_request(api, "POST", "/dev/users", json={"displayName": "Max"}).status_code == 404


def test_chunked_body_within_the_limit_is_read(api, user_headers):
    chunks = iter([b'{"displayName":', b'"Mira Stone"}'])

    response = send_request(api, "PATCH", "/me", user_headers, data=chunks)

    assert response.json()["displayName"] == "Mira Stone"


def test_oversized_chunked_body_is_refused_rather_than_truncated(api, user_headers):
    chunks = iter([b'{"displayName": "Mira Stone"}', b" " * MAX_BODY_BYTES])

    response = send_request(api, "PATCH", "/me", user_headers, data=chunks)

    assert (response.status_code, response.json()["error"]) == (413, "payload_too_large")


def test_oversized_chunked_upload_is_refused(api, user_headers):
    headers = user_headers | {"Content-Type": "multipart/form-data; boundary=part"}
    head = b'--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
    chunks = iter([head, bytes(MAX_UPLOAD_BYTES), b"\r\n--part--\r\n"])

    assert send_request(api, "PUT", "/me/photo", headers, data=chunks).status_code == 413
