import json
import logging
from uuid import uuid4

import pytest

from cueline.core.log_format import REDACTED, JsonFormatter, redact_text


@pytest.mark.parametrize(
    ("template", "private_value"),
    [
        ("SMTPRecipientsRefused({{'{}': (550, b'No such user')}})", "mira.o'neil+pool@example.com"),
        ("Message to <{}> was deferred", "мира@пример.рф"),
        ("Subject '{} is your Cueline code'", "004217"),
        ("Invalid header: Bearer {}", "eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2ln-_"),
        ("Exception on /p/{}/content [GET]", "k7m2x9q4w8r5"),
        ("Exception on /photos/{}.jpg [GET]", uuid4().hex),
        ("Error handling request GET /players{}", "?query=mira&limit=5"),
        ("value {} is out of range", "-1.548567"),
        ("duplicate key value\n{}", "DETAIL:  Key (token)=(k7m2x9q4w8r5) already exists."),
    ],
    ids=["email", "idn", "code", "token", "page", "photo", "query", "position", "row"],
)
def test_private_value_is_redacted(template, private_value):
    assert redact_text(template.format(private_value)) == template.format(REDACTED)


def test_ids_addresses_and_durations_are_kept():
    text = "row_id=12345678-1234-4234-9234-123456789012 at 127.0.0.1:5432 took 0.0123456s"

    assert redact_text(text) == text


def test_exception_is_logged_as_one_redacted_line(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    try:
        raise ValueError("Unknown address\nmira@example.com")
    except ValueError:
        logging.getLogger(__name__).exception("Lookup failed")

    (line,) = caplog.text.splitlines()

    assert json.loads(line)["exception"]["message"] == f"Unknown address\n{REDACTED}"


def test_request_id_of_the_proxy_is_kept(client):
    request_id = uuid4().hex

    response = client.get("/me", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_malformed_request_id_is_replaced(client):
    response = client.get("/missing", headers={"X-Request-ID": "mira@example.com"})

    assert "mira" not in response.headers["X-Request-ID"]
