"""A deletion request against the same user's simultaneous entry into an event."""

from tests.concurrency import send_concurrently
from tests.factories import create_user, create_users
from tests.leagues.factories import create_league, get_season, list_entrants
from tests.tournaments.factories import create_tournament

USER_COUNT = 8


def post_during_deletion(client, path):
    for user in create_users(USER_COUNT):
        send_concurrently(
            client, [{"path": path, "user": user}, {"path": "/me/deletion", "user": user}]
        )


def test_deleted_user_keeps_no_tournament_entry(client):
    tournament = create_tournament(create_user("Olga Sokolova"))

    post_during_deletion(client, f"/tournaments/{tournament.id}/entries")

    assert tournament.entries == []


def test_deleted_user_keeps_no_league_entry(client):
    season = get_season(create_league())

    post_during_deletion(client, f"/leagues/{season.league_id}/join")

    assert list_entrants(season) == []
