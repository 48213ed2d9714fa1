import pytest

from cueline.matches.models import MatchStatus
from tests.database import count_request_queries
from tests.factories import create_user, create_users
from tests.moderation.factories import MODERATOR_REASON
from tests.ratings.queries import get_pool_ratings
from tests.results.factories import create_confirmed_match, create_scheduled_match, void_matches


@pytest.fixture
def players(services):
    return create_users(3)


@pytest.fixture
def matches(players):
    """A beats B, then A beats C."""
    return [create_confirmed_match(players[0], loser) for loser in players[1:]]


def test_preview_lists_every_changed_rating(moderation, matches):
    preview = moderation.send("/moderation/voids/preview", matchIds=[matches[0].id]).json

    assert [
        (change["player"]["displayName"], change["ratingBefore"], change["ratingAfter"])
        for change in preview["ratingChanges"]
    ] == [("Player 2", 1180, 1200), ("Player 1", 1239, 1220), ("Player 3", 1181, 1180)]


def test_preview_stores_nothing(moderation, players, matches):
    moderation.send("/moderation/voids/preview", matchIds=[matches[0].id])

    assert get_pool_ratings(*players) == [1239, 1180, 1181]


def test_void_returns_the_match_without_deltas(moderation, matches):
    match = moderation.send(f"/matches/{matches[0].id}/void").json

    assert (match["status"], match["rated"], match["ratingDeltaA"]) == ("voided", False, None)


def test_restore_returns_the_match_with_its_deltas(moderation, matches):
    void_matches(matches[0])

    match = moderation.send(f"/matches/{matches[0].id}/restore").json

    assert (match["status"], match["rated"], match["ratingDeltaA"]) == ("confirmed", True, 20)


def test_several_matches_are_voided_together(moderation, players, matches):
    moderation.send("/moderation/voids", matchIds=[match.id for match in matches])

    assert get_pool_ratings(*players) == [1200, 1200, 1200]


def test_one_unvoidable_match_refuses_the_whole_request(moderation, matches):
    void_matches(matches[1])

    response = moderation.send("/moderation/voids", matchIds=[match.id for match in matches])

    assert (response.status_code, matches[0].status) == (409, MatchStatus.CONFIRMED)


def test_moderator_cannot_void_their_own_match(moderation, moderator):
    match = create_confirmed_match(create_user(), moderator)

    assert moderation.send(f"/matches/{match.id}/void").json["error"] == "own_case"


def test_player_cannot_void_a_match(client, players, matches):
    path = f"/matches/{matches[0].id}/void"

    assert client.post(path, user=players[1], json={"reason": MODERATOR_REASON}).status_code == 403


def test_audit_log_lists_actions_newest_first(moderation, moderator, matches):
    moderation.send(f"/matches/{matches[0].id}/void", reason="Never played.")
    moderation.send(f"/matches/{matches[0].id}/restore", reason="It was played after all.")

    assert [
        (entry["action"], entry["reason"], entry["moderator"]["id"], entry["match"]["id"])
        for entry in moderation.list_audit_entries()
    ] == [
        ("restore_match", "It was played after all.", str(moderator.id), str(matches[0].id)),
        ("void_match", "Never played.", str(moderator.id), str(matches[0].id)),
    ]


def test_audit_log_uses_a_constant_number_of_queries(client, moderation, moderator, matches):
    moderation.send(f"/matches/{matches[0].id}/void")
    expected_count = count_request_queries(client, "/moderation/audit-log", moderator)
    moderation.send(f"/matches/{matches[1].id}/void")

    assert count_request_queries(client, "/moderation/audit-log", moderator) == expected_count


def test_player_review_lists_results_but_no_arrangements(moderation, players, matches):
    create_scheduled_match(players[1], players[2])

    review = moderation.get(f"/moderation/players/{players[1].id}").json

    assert [item["id"] for item in review["items"]] == [str(matches[0].id)]
