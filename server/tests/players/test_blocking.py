from cueline.invites.models import InviteStatus
from cueline.matches.models import MatchStatus
from cueline.players.follows import count_followers
from tests.invites.factories import create_invite
from tests.leagues.factories import create_running_league, get_season, list_entrants, send_challenge
from tests.players.factories import create_block, create_follow, list_names


def list_blocked_names(client, user):
    return list_names(client.get("/players/blocked", user=user))


def test_blocking_twice_lists_the_player_once(client, user, opponent):
    client.put(f"/players/{opponent.id}/block", user=user)
    client.put(f"/players/{opponent.id}/block", user=user)

    assert list_blocked_names(client, user) == ["Tom Reyes"]


def test_blocked_player_is_not_told(client, services, user, opponent):
    create_block(user, opponent)

    assert list_blocked_names(client, opponent) == []
    assert services.push_sender.messages == []


def test_block_hides_both_profiles(client, user, opponent):
    create_block(user, opponent)

    assert client.get(f"/players/{opponent.id}", user=user).status_code == 404
    assert client.get(f"/players/{user.id}", user=opponent).status_code == 404


def test_unblocking_restores_the_profile(client, user, opponent):
    create_block(user, opponent)

    client.delete(f"/players/{opponent.id}/block", user=user)

    assert client.get(f"/players/{opponent.id}", user=user).status_code == 200


def test_blocked_player_cannot_remove_the_block(client, user, opponent):
    create_block(user, opponent)

    client.delete(f"/players/{user.id}/block", user=opponent)

    assert list_blocked_names(client, user) == ["Tom Reyes"]


def test_block_ends_follows_in_both_directions(user, opponent):
    create_follow(user, opponent)
    create_follow(opponent, user)

    create_block(user, opponent)

    assert count_followers(user.id) == count_followers(opponent.id) == 0


def test_blocked_player_cannot_follow(client, user, opponent):
    create_block(user, opponent)

    assert client.put(f"/players/{user.id}/follow", user=opponent).status_code == 404


def test_block_cancels_an_open_invite(user, opponent):
    invite = create_invite(opponent, user)

    create_block(user, opponent)

    assert invite.status is InviteStatus.CANCELLED


def test_block_cancels_a_scheduled_friendly(client, user, opponent):
    invite = create_invite(opponent, user)
    client.post(f"/invites/{invite.id}/accept", user=user)

    create_block(user, opponent)

    assert invite.match.status is MatchStatus.CANCELLED


def test_blocking_oneself_is_refused(client, user):
    assert client.put(f"/players/{user.id}/block", user=user).json["error"] == "self_block"


def test_block_does_not_stop_a_league_challenge(client):
    season = get_season(create_running_league(2))
    challenger, opponent = list_entrants(season)
    create_block(opponent, challenger)

    assert send_challenge(client, season, challenger, opponent).status_code == 201


def test_block_keeps_an_open_league_challenge(client):
    season = get_season(create_running_league(2))
    challenger, opponent = list_entrants(season)
    invite_id = send_challenge(client, season, challenger, opponent).json["id"]

    create_block(opponent, challenger)

    assert client.post(f"/invites/{invite_id}/accept", user=opponent).status_code == 200
