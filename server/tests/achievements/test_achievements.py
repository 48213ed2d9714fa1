from uuid import uuid4

import pytest

from cueline.achievements.definitions import ACHIEVEMENTS, AchievementCode
from cueline.achievements.service import (
    grant_achievement,
    list_earned_achievements,
    revoke_achievement,
)
from cueline.core.transaction import open_transaction
from cueline.rules.game_types import GameType
from tests.factories import create_users
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_pending_match,
    restore_match,
    void_matches,
)

CHAMPION = AchievementCode.TOURNAMENT_CHAMPION


def get_earned_codes(user):
    return {earned.code for earned in list_earned_achievements(user.id)}


def get_achievement(client, user, code):
    items = client.get("/me/achievements", user=user).json["items"]
    return next(item for item in items if item["code"] == code)


def test_every_code_has_one_definition():
    assert [achievement.code for achievement in ACHIEVEMENTS] == list(AchievementCode)


def test_confirmation_grants_first_win_to_the_winner_only(user, opponent):
    create_confirmed_match(user, opponent)

    assert (get_earned_codes(user), get_earned_codes(opponent)) == ({"first_win"}, set())


def test_pending_match_makes_no_progress(client, user, opponent):
    create_pending_match(user, opponent)

    assert get_achievement(client, user, "first_win")["progress"] == 0


def test_progress_counts_unrated_wins(client, user, opponent):
    create_confirmed_matches(user, opponent, match_count=7)

    achievement = get_achievement(client, user, "ten_wins")

    assert (achievement["progress"], achievement["target"]) == (7, 10)


def test_loss_interrupts_a_streak(client, user, opponent):
    create_confirmed_matches(user, opponent, match_count=3)
    create_confirmed_match(opponent, user)
    create_confirmed_matches(user, opponent, match_count=2)

    assert get_achievement(client, user, "five_win_streak")["progress"] == 3


@pytest.mark.parametrize(("frames_won", "expected_progress"), [(4, 0), (5, 1)])
def test_whitewash_needs_five_frames(client, user, opponent, frames_won, expected_progress):
    create_confirmed_match(user, opponent, frames_won=frames_won, frames_lost=0)

    assert get_achievement(client, user, "whitewash")["progress"] == expected_progress


@pytest.mark.parametrize(("frames_lost", "expected_progress"), [(0, 0), (4, 1)])
def test_single_frame_match_has_no_decider(client, user, opponent, frames_lost, expected_progress):
    create_confirmed_match(user, opponent, frames_won=frames_lost + 1, frames_lost=frames_lost)

    assert get_achievement(client, user, "five_deciders")["progress"] == expected_progress


def test_win_in_each_game_type_grants_all_rounder(user, opponent):
    for game_type in GameType:
        create_confirmed_match(user, opponent, game_type=game_type)

    assert "all_rounder" in get_earned_codes(user)


def test_win_over_a_much_stronger_player_grants_giant_killer(user, opponent):
    for other_player in create_users(10):
        create_confirmed_match(opponent, other_player)

    create_confirmed_match(user, opponent)

    assert "giant_killer" in get_earned_codes(user)


def test_replay_revokes_a_rating_badge_of_a_third_party(user, opponent):
    boosting_matches = [create_confirmed_match(opponent, other) for other in create_users(10)]
    create_confirmed_match(user, opponent)

    void_matches(*boosting_matches)

    assert "giant_killer" not in get_earned_codes(user)


def test_void_revokes_a_badge(user, opponent):
    void_matches(create_confirmed_match(user, opponent))

    assert get_earned_codes(user) == set()


def test_restore_grants_the_badge_again(user, opponent):
    match = create_confirmed_match(user, opponent)
    void_matches(match)

    restore_match(match)

    assert get_earned_codes(user) == {"first_win"}


def test_badge_is_new_until_it_is_marked_seen(client, user, opponent):
    create_confirmed_match(user, opponent)
    assert get_achievement(client, user, "first_win")["isNew"] is True

    client.post("/me/achievements/seen", json={"codes": ["first_win"]}, user=user)

    assert get_achievement(client, user, "first_win")["isNew"] is False


@pytest.mark.parametrize(("title_count", "expected_codes"), [(1, set()), (2, {CHAMPION})])
def test_event_badge_is_revoked_with_its_last_source(user, title_count, expected_codes):
    tournament_ids = [uuid4() for _ in range(title_count)]
    with open_transaction() as transaction:
        for tournament_id in tournament_ids:
            grant_achievement(transaction, user, CHAMPION, tournament_id)

    with open_transaction():
        revoke_achievement(user, CHAMPION, tournament_ids[0])

    assert get_earned_codes(user) == expected_codes
