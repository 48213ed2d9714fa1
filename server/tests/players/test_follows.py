from cueline.players import follows
from tests.factories import create_user, create_users
from tests.players.factories import BERLIN, create_block, create_follow, list_names, mark_deleted
from tests.results.factories import create_confirmed_match, create_pending_match


def list_followed_names(client, user):
    return list_names(client.get("/players?followedOnly=true", user=user))


def list_result_ids(user, limit=5):
    return [result.match.id for result in follows.list_followed_results(user, limit)]


def test_following_twice_lists_the_player_once(client, user, opponent):
    client.put(f"/players/{opponent.id}/follow", user=user)
    client.put(f"/players/{opponent.id}/follow", user=user)

    assert list_followed_names(client, user) == ["Tom Reyes"]


def test_unfollowing_removes_the_player(client, user, opponent):
    create_follow(user, opponent)

    client.delete(f"/players/{opponent.id}/follow", user=user)

    assert list_followed_names(client, user) == []


def test_following_again_sends_no_second_push(client, services, user, opponent):
    create_follow(user, opponent)
    client.delete(f"/players/{opponent.id}/follow", user=user)
    create_follow(user, opponent)

    bodies = [message.body for message in services.push_sender.messages]
    assert bodies == ["Mira Holt is following your results."]


def test_following_oneself_is_refused(client, user):
    assert client.put(f"/players/{user.id}/follow", user=user).json["error"] == "self_follow"


def test_follow_beyond_the_limit_is_refused(client, user, opponent, monkeypatch):
    monkeypatch.setattr(follows, "MAX_FOLLOW_COUNT", 1)
    create_follow(user, create_user())

    response = client.put(f"/players/{opponent.id}/follow", user=user)

    assert response.json["error"] == "follow_limit_reached"


def test_deleted_player_is_no_longer_listed(client, user, opponent):
    create_follow(user, opponent)
    mark_deleted(opponent)

    assert list_followed_names(client, user) == []


def test_followed_results_are_the_newest_confirmed_matches(user, opponent):
    first_player, second_player, third_player = create_users(3)
    create_follow(user, opponent)
    create_confirmed_match(opponent, first_player)
    loss = create_confirmed_match(second_player, opponent)
    win = create_confirmed_match(opponent, third_player)
    create_pending_match(opponent, first_player)
    create_confirmed_match(first_player, second_player)

    assert list_result_ids(user, limit=2) == [win.id, loss.id]


def test_match_of_two_followed_players_is_listed_once_for_the_winner(user, opponent):
    winner = create_user()
    create_follow(user, opponent)
    create_follow(user, winner)
    create_confirmed_match(winner, opponent)

    assert [result.player.id for result in follows.list_followed_results(user, 5)] == [winner.id]


def test_followed_results_omit_the_own_matches(user, opponent):
    create_follow(user, opponent)
    create_confirmed_match(opponent, user)

    assert list_result_ids(user) == []


def test_followed_results_omit_matches_against_a_blocked_player(user, opponent):
    blocked_player = create_user()
    create_follow(user, opponent)
    create_confirmed_match(opponent, blocked_player)
    create_block(user, blocked_player)

    assert list_result_ids(user) == []


def test_followed_filter_covers_every_city_and_no_other_player(client, user, opponent):
    create_follow(user, create_user("Jonas Berg", city=BERLIN))

    assert list_followed_names(client, user) == ["Jonas Berg"]
