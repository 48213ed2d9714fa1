from datetime import timedelta

import pytest
from sqlalchemy import delete

from cueline.accounts.models import UserStatus
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.matches.models import MatchStatus
from cueline.ratings.models import Rating
from cueline.ratings.verification import find_differences
from cueline.rules.eligibility import UnratedReason
from cueline.rules.game_types import GameType
from tests.factories import create_user, create_users
from tests.ratings.queries import get_pool_ratings, get_rating
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_disputed_match,
    create_scheduled_match,
    restore_match,
    void_matches,
)


@pytest.fixture
def players(services):
    return create_users(3)


@pytest.fixture
def matches(players):
    """A beats B, then A beats C."""
    player_a, player_b, player_c = players
    return create_confirmed_match(player_a, player_b), create_confirmed_match(player_a, player_c)


def purge_ratings(user):
    user.status = UserStatus.DELETION_REQUESTED
    db.session.execute(delete(Rating).where(Rating.user_id == user.id))
    db.session.commit()


def test_two_wins_give_the_reference_ratings(players, matches):
    assert get_pool_ratings(*players) == [1239, 1180, 1181]


def test_void_replays_later_matches(players, matches):
    void_matches(matches[0])

    assert get_pool_ratings(*players) == [1220, 1200, 1180]


def test_void_corrects_rated_match_counts(players, matches):
    void_matches(matches[0])

    assert [get_rating(player).rated_matches for player in players] == [1, 0, 1]


def test_void_corrects_rated_opponent_counts(players, matches):
    void_matches(matches[0])

    assert [get_rating(player).rated_opponent_count for player in players] == [1, 0, 1]


def test_void_rewrites_the_deltas_of_later_matches(matches):
    void_matches(matches[0])

    assert (matches[1].rating_before_a, matches[1].rating_delta_a) == (1200, 20)


def test_void_takes_back_reputation(players, matches):
    void_matches(matches[0])

    assert [player.reputation for player in players] == [1, 0, 1]


def test_void_tells_a_third_party_their_new_rating(services, players, matches):
    void_matches(matches[0])

    pushes = [push for push in services.push_sender.messages if push.user_id == players[2].id]
    assert "from 1181 to 1180" in pushes[-1].body


def test_void_makes_the_app_of_a_third_party_refetch_stats(services, players, matches):
    services.event_publisher.events.clear()

    void_matches(matches[0])

    payloads = services.event_publisher.get_payloads("data:changed", f"user:{players[2].id}")
    assert {"matches", "stats"} <= set(payloads[-1]["tags"])


def test_restore_returns_the_original_ratings(players, matches):
    void_matches(matches[0])

    restore_match(matches[0])

    assert get_pool_ratings(*players) == [1239, 1180, 1181]


def test_deletion_of_an_opponent_changes_no_rating(players, matches):
    purge_ratings(players[1])

    assert get_pool_ratings(players[0], players[2]) == [1239, 1181]


def test_history_names_a_deleted_opponent_deleted_player(client, players, matches):
    purge_ratings(players[1])

    items = client.get("/matches", user=players[0]).json["items"]

    assert items[-1]["playerB"]["displayName"] == "Deleted player"


def test_replay_through_a_purged_player_stays_exact(players):
    player_a, player_b, player_c = players
    first_match = create_confirmed_match(player_a, player_b)
    create_confirmed_match(player_b, player_c)
    purge_ratings(player_b)

    void_matches(first_match)
    restore_match(first_match)

    assert list(find_differences()) == []


def test_void_in_several_game_types_replays_each(user, opponent):
    matches = [create_confirmed_match(user, opponent, game_type=game) for game in GameType]

    void_matches(*matches)

    assert [get_rating(user, game_type).value for game_type in GameType] == [1200] * 3


def test_void_leaves_a_match_over_the_pair_limit_unrated(user, opponent):
    matches = create_confirmed_matches(user, opponent, 4)

    void_matches(matches[0])

    assert not matches[3].rated


def test_restore_is_unrated_once_the_pair_limit_has_filled(user, opponent):
    match = create_confirmed_match(user, opponent)
    void_matches(match)
    create_confirmed_matches(user, opponent, 3)

    restore_match(match)

    assert (match.status, match.unrated_reason) == (MatchStatus.CONFIRMED, UnratedReason.PAIR_LIMIT)


def test_restore_of_an_unrated_match_stays_unrated(user, opponent):
    matches = create_confirmed_matches(user, opponent, 4)
    void_matches(*matches)

    restore_match(matches[3])

    assert not matches[3].rated


def test_restore_long_after_the_report_is_not_late(user, opponent, time_machine):
    match = create_confirmed_match(user, opponent)
    void_matches(match)
    time_machine.move_to(get_current_time() + timedelta(days=30))

    restore_match(match)

    assert match.rated


def test_restore_confirms_a_match_that_was_voided_in_dispute(user, opponent):
    match = create_disputed_match(user, opponent)
    void_matches(match)

    restore_match(match)

    assert get_pool_ratings(user, opponent) == [1220, 1180]


def test_match_without_result_cannot_be_voided(user):
    match = create_scheduled_match(user, create_user())

    with pytest.raises(RefusalError, match="match_not_voidable"):
        void_matches(match)


def test_confirmed_match_cannot_be_restored(matches):
    with pytest.raises(RefusalError, match="match_not_voided"):
        restore_match(matches[0])
