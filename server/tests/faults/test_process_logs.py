from uuid import uuid4

from tests.faults.clients import (
    read_log_entries,
    request_code,
    send_request,
    send_with_retries,
    wait_for_log_entry,
)
from tests.public_pages.events import create_tournament, enable_page


def test_request_is_logged_under_the_id_of_its_response(api, user, user_headers):
    response = send_with_retries(api, "GET", f"/players/{user.id}", user_headers)

    entry = wait_for_log_entry(api, requestId=response.headers["X-Request-ID"])

    assert (entry["route"], entry["status"]) == ("/players/<uuid:player_id>", 200)


def test_api_log_has_no_private_value_even_after_failures(
    api, client, database_proxy, create_socket, user, user_headers
):
    page_path = enable_page(client, user, create_tournament(client, user))
    create_socket().connect_to_api(api, user_headers)

    def send_private_requests():
        send_request(api, "GET", page_path)
        send_request(api, "GET", "/players?query=quillfeather", user_headers)
        send_request(api, "POST", "/auth/verify", json={"email": user.email, "code": "907531"})
        send_request(api, "POST", "/clubs/nearby", user_headers, json={"lat": 53.79648, "lng": 0})

    send_private_requests()
    database_proxy.cut()
    send_private_requests()

    assert read_log_entries(api, message="Database operation failed")
    access_token = user_headers["Authorization"].removeprefix("Bearer ")
    values = [page_path[3:], "quillfeather", user.email, " 907531", "53.79648", access_token]
    assert [value for value in values if value in api.log_path.read_text()] == []


def test_worker_log_omits_the_address_and_code_that_smtp_quotes(api, worker, mailbox):
    request_id = uuid4().hex
    mailbox.is_refusing = True
    email = request_code(api, {"X-Request-ID": request_id})

    message = wait_for_log_entry(worker, requestId=request_id)["message"]

    assert "was deferred" in message
    assert mailbox.list_codes(email)[0] not in message
    assert email not in worker.log_path.read_text()
