import pytest
import time_machine
from limits import parse

from cueline.core.clock import get_current_time
from cueline.core.pagination import MAX_PAGE_SIZE
from cueline.core.rate_limits import WRITE_RATE_LIMIT


def send_anonymous_write(client, client_address):
    return client.post("/auth/refresh", headers={"X-Forwarded-For": client_address})


@pytest.fixture
def flooded_client(app, client, monkeypatch):
    """A client behind one proxy, after 192.0.2.1 has used up its writes. The clock stands still."""
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)
    with time_machine.travel(get_current_time(), tick=False):
        for _ in range(parse(WRITE_RATE_LIMIT).amount):
            send_anonymous_write(client, "192.0.2.1")
        yield client


def test_write_flood_is_refused_with_a_retry_time(flooded_client):
    response = send_anonymous_write(flooded_client, "192.0.2.1")

    assert (response.status_code, response.json["error"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_write_flood_does_not_limit_other_clients_of_the_proxy(flooded_client):
    assert send_anonymous_write(flooded_client, "192.0.2.2").status_code == 401


def test_every_page_size_has_a_maximum(app):
    maximums = {
        parameter["schema"].get("maximum")
        for path_item in app.extensions["api"].spec.to_dict()["paths"].values()
        for parameter in path_item.get("get", {}).get("parameters", [])
        if parameter["name"] == "limit"
    }

    assert maximums == {MAX_PAGE_SIZE}


@pytest.mark.parametrize("limit", [0, MAX_PAGE_SIZE + 1, 10**30])
def test_page_size_out_of_range_is_refused(client, user, limit):
    response = client.get(f"/matches?limit={limit}", user=user)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["limit"])


def test_deeply_nested_field_is_refused(client, user):
    body = '{"ids": ' + "[" * 1000 + "]" * 1000 + "}"

    assert client.post("/notifications/read", data=body, user=user).status_code in (400, 422)
