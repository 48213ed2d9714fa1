import pytest

from tests.factories import create_user
from tests.public_pages.events import build_link_path, create_league, create_tournament, enable_page


@pytest.fixture
def tournament_id(client, user, opponent):
    return create_tournament(client, user, entrants=[opponent])


def test_page_is_off_at_first(client, user, tournament_id):
    link = client.get(build_link_path(tournament_id), user=user).json

    assert link == {"url": None, "canManage": True}


def test_entrant_receives_the_link(client, user, opponent, tournament_id):
    path = enable_page(client, user, tournament_id)

    assert client.get(build_link_path(tournament_id), user=opponent).json["url"].endswith(path)


def test_league_entrant_receives_the_link(client, user, opponent):
    league_id = create_league(client, user, [opponent])
    path = enable_page(client, user, league_id, "league")

    link = client.get(build_link_path(league_id, "league"), user=opponent).json

    assert link["url"].endswith(path)


def test_other_player_receives_no_link(client, user, tournament_id):
    enable_page(client, user, tournament_id)

    assert client.get(build_link_path(tournament_id), user=create_user()).json["url"] is None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_the_organizer_manages_the_link(client, opponent, tournament_id, method):
    response = client.open(build_link_path(tournament_id), method=method, user=opponent)

    assert response.status_code == 403


def test_enabling_twice_keeps_the_link(client, user, tournament_id):
    assert enable_page(client, user, tournament_id) == enable_page(client, user, tournament_id)


@pytest.mark.parametrize("suffix", ["", "/content", "/qr.svg"])
def test_revoked_link_is_not_found(client, user, tournament_id, suffix):
    path = enable_page(client, user, tournament_id) + suffix
    assert client.get(path).status_code == 200

    client.delete(build_link_path(tournament_id), user=user)

    assert client.get(path).status_code == 404


def test_enabling_after_revocation_makes_a_new_link(client, user, tournament_id):
    old_path = enable_page(client, user, tournament_id)
    client.delete(build_link_path(tournament_id), user=user)

    assert enable_page(client, user, tournament_id) != old_path


def test_malformed_token_is_not_found(client):
    assert client.get("/p/%00").status_code == 404
