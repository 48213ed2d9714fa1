"""HTTP and Socket.IO clients of a running API process, and readers of its log."""

import json
from uuid import uuid4

import requests
import socketio

from tests.waiting import wait_until

# A request that takes this long counts as hanging.
TIMEOUT_SECONDS = 90


def send_request(api, method, path, headers=None, **options):
    with requests.Session() as session:
        session.trust_env = False
        return session.request(
            method, api.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )


def try_request(*arguments, **options):
    """Return the response, or None after a 503 or a lost connection, which the app would retry."""
    try:
        response = send_request(*arguments, **options)
    except requests.ConnectionError:
        return None
    return None if response.status_code == 503 else response


def send_with_retries(*arguments, **options):
    """Repeat the request until it gets a final answer, which must be a success."""

    def try_successful_request():
        response = try_request(*arguments, **options)
        assert response is None or response.ok, response.text
        return response

    return wait_until(try_successful_request, TIMEOUT_SECONDS)


def request_code(api, headers=None):
    """Request a code for a new address, and return the address."""

    def try_new_address():
        email = f"{uuid4().hex}@example.com"
        return try_request(api, "POST", "/auth/code", headers, json={"email": email}) and email

    return wait_until(try_new_address, TIMEOUT_SECONDS)


class RecordingSocket(socketio.Client):
    def __init__(self):
        super().__init__(reconnection=False, request_timeout=TIMEOUT_SECONDS, handle_sigint=False)
        self.event_names = []
        self.refusals = []
        self.on("*", lambda event_name, payload: self.event_names.append(event_name))
        self.on("connect_error", self.refusals.append)

    def connect_to_api(self, api, headers):
        token = headers["Authorization"].removeprefix("Bearer ")
        self.connect(
            api.url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )


def read_log_entries(process, **expected_fields):
    """Return the entries that have `expected_fields`. Every complete line must be JSON."""
    *lines, _ = process.log_path.read_text().split("\n")
    entries = map(json.loads, lines)
    return [entry for entry in entries if expected_fields.items() <= entry.items()]


def wait_for_log_entry(process, **expected_fields):
    return wait_until(lambda: read_log_entries(process, **expected_fields), TIMEOUT_SECONDS)[-1]


def get_worker_pid(api):
    """Return the process id of the gunicorn worker that serves `api`."""
    request_id = send_request(api, "GET", "/health").headers["X-Request-ID"]
    return wait_for_log_entry(api, requestId=request_id)["pid"]
