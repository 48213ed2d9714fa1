import pytest

from cueline.core.config import MAX_BODY_BYTES


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status", "expected_code"),
    [
        ("GET", "/missing", None, 404, "not_found"),
        ("DELETE", "/health", None, 405, "method_not_allowed"),
        ("POST", "/auth/code", "{", 400, "bad_request"),
        ("POST", "/auth/code", "[" * 20_000, 400, "bad_request"),
        ("POST", "/auth/code", '{"email": "\\ud800"}', 400, "bad_request"),
        ("POST", "/auth/code", "[]", 422, "validation_failed"),
        ("POST", "/auth/code", '{"email": "a\\u0000@example.com"}', 422, "validation_failed"),
        ("POST", "/auth/code", " " * (MAX_BODY_BYTES + 1), 413, "payload_too_large"),
    ],
    ids=["404", "405", "malformed", "deep", "surrogate", "array", "nul", "oversized"],
)
def test_refusal_has_the_error_shape(client, method, path, body, expected_status, expected_code):
    response = client.open(path, method=method, data=body, content_type="application/json")

    assert (response.status_code, response.json["error"]) == (expected_status, expected_code)
    assert response.json["message"]


def test_unhandled_exception_has_the_error_shape(client, monkeypatch):
    def raise_runtime_error(query):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("cueline.accounts.routes.search_cities", raise_runtime_error)

    response = client.get("/cities")

    assert (response.status_code, response.json["error"]) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_validation_error_names_the_field(client):
    response = client.post("/auth/code", json={"email": "mira"})

    assert list(response.json["details"]["fields"]) == ["email"]


def test_refusal_message_follows_accept_language(client):
    response = client.get("/me", headers={"Accept-Language": "ru"})

    assert response.json["message"] == "Войдите в аккаунт снова."
