import pytest


@pytest.mark.parametrize("language", ["en", "ru"])
@pytest.mark.parametrize("path", ["/terms", "/privacy", "/account-deletion"])
def test_page_links_to_operator_contact(client, path, language):
    assert 'href="mailto:hello@cueline.test"' in client.get(f"{path}?lang={language}").text


def test_unknown_language_falls_back_to_browser_language(client):
    response = client.get("/terms?lang=xx", headers={"Accept-Language": "ru-RU"})

    assert "Условия использования" in response.text


def test_privacy_page_discloses_email_hash(client):
    assert "keyed hash of your e-mail address" in client.get("/privacy").text


def test_stylesheet_needs_no_token(client):
    with client.get("/static/pages/base.css") as response:
        assert response.status_code == 200
