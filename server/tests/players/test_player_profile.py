from uuid import uuid4

import pytest

from cueline.rules.game_types import GameType
from tests.factories import create_suspended_user, create_user
from tests.players.factories import create_block, create_follow, mark_deleted, store_rating
from tests.results.factories import create_confirmed_match, create_pending_match


def get_profile(client, viewer, player):
    return client.get(f"/players/{player.id}", user=viewer).json


def get_pool_profile(client, viewer, player):
    return get_profile(client, viewer, player)["games"][0]


def test_profile_has_ratings_and_reputation(client, user, opponent):
    create_confirmed_match(opponent, user)

    profile = get_profile(client, user, opponent)

    assert profile["reputation"] == 1
    assert profile["ratings"][0] == {"gameType": "pool", "value": 1220, "ratedMatches": 1}


def test_profile_has_no_private_field(client, user, opponent):
    body = client.get(f"/players/{opponent.id}", user=user).text

    assert opponent.email not in body
    assert opponent.birth_date.isoformat() not in body


def test_win_probability_is_that_of_the_viewer(client, user, opponent):
    store_rating(opponent, 1600)

    matchup = get_pool_profile(client, user, opponent)["matchup"]

    assert matchup["winProbability"] == pytest.approx(1 / 11)


def test_head_to_head_counts_confirmed_matches_of_the_game_type(client, user, opponent):
    create_confirmed_match(user, opponent)
    create_confirmed_match(user, opponent)
    create_confirmed_match(opponent, user, game_type=GameType.SNOOKER)
    create_pending_match(user, opponent)

    matchup = get_pool_profile(client, user, opponent)["matchup"]

    assert matchup["headToHead"] == {"wins": 2, "losses": 0}


def test_own_profile_has_no_matchup(client, user):
    assert get_pool_profile(client, user, user)["matchup"] is None


def test_trend_starts_before_the_first_match(client, user, opponent):
    create_confirmed_match(opponent, user)

    assert get_pool_profile(client, user, opponent)["trend"] == [1200, 1220]


def test_profile_has_the_city_position(client, user, opponent):
    store_rating(user, 1400)
    store_rating(opponent, 1300)

    assert get_pool_profile(client, user, opponent)["cityPosition"] == 2


def test_profile_has_earned_achievements(client, user, opponent):
    create_confirmed_match(opponent, user)

    achievements = get_profile(client, user, opponent)["achievements"]

    assert "first_win" in [achievement["code"] for achievement in achievements]


def test_recent_matches_are_confirmed_only(client, user, opponent):
    match = create_confirmed_match(opponent, create_user())
    create_pending_match(opponent, create_user())

    recent_matches = get_profile(client, user, opponent)["recentMatches"]

    assert [recent_match["id"] for recent_match in recent_matches] == [str(match.id)]


def test_recent_matches_omit_opponents_hidden_from_the_viewer(client, user, opponent):
    blocked_player = create_user()
    create_confirmed_match(opponent, blocked_player)
    create_block(user, blocked_player)

    assert get_profile(client, user, opponent)["recentMatches"] == []


def test_follower_count_omits_deleted_accounts(client, user, opponent):
    deleted_follower = create_user()
    create_follow(user, opponent)
    create_follow(deleted_follower, opponent)
    mark_deleted(deleted_follower)

    assert get_profile(client, user, opponent)["followerCount"] == 1


def test_suspended_player_is_shown_as_inactive(client, user):
    assert get_profile(client, user, create_suspended_user())["isActive"] is False


def test_deleted_profile_is_hidden(client, user, opponent):
    mark_deleted(opponent)

    assert get_profile(client, user, opponent)["error"] == "player_not_found"


def test_unknown_player_is_not_found(client, user):
    assert client.get(f"/players/{uuid4()}", user=user).status_code == 404
