import pytest

from cueline.accounts.models import Role
from cueline.matches.models import MatchStatus
from tests.concurrency import send_concurrently
from tests.factories import create_user
from tests.moderation.factories import MODERATOR_REASON
from tests.ratings.queries import get_pool_ratings
from tests.results.factories import DISPUTE_REASON, create_confirmed_match, create_disputed_match


@pytest.fixture
def match(user, opponent):
    return create_disputed_match(user, opponent)


def test_dispute_appears_in_the_queue_with_its_reason(moderation, match):
    (case,) = moderation.list_cases()

    assert (case["kind"], case["id"]) == ("dispute", str(match.id))
    assert case["disputeReason"] == DISPUTE_REASON


def test_upheld_dispute_voids_the_match_and_costs_the_reporter_five(moderation, match, user):
    moderation.decide_case("dispute", match.id, "uphold_dispute")

    assert (match.status, user.reputation) == (MatchStatus.VOIDED, -5)


def test_void_with_no_fault_costs_nobody(moderation, match, user, opponent):
    moderation.decide_case("dispute", match.id, "void_match")

    assert (match.status, user.reputation, opponent.reputation) == (MatchStatus.VOIDED, 0, 0)


def test_dismissed_dispute_confirms_the_match(moderation, match, user, opponent):
    moderation.decide_case("dispute", match.id, "dismiss_dispute")

    assert get_pool_ratings(user, opponent) == [1220, 1180]


def test_decided_dispute_leaves_the_queue(moderation, match):
    moderation.decide_case("dispute", match.id, "dismiss_dispute")

    assert moderation.list_cases() == []


def test_restore_reverses_the_penalty_of_an_upheld_dispute(moderation, match, user):
    moderation.decide_case("dispute", match.id, "uphold_dispute")

    moderation.send(f"/matches/{match.id}/restore")

    assert user.reputation == 1


def test_action_of_another_case_kind_is_refused(moderation, match):
    response = moderation.decide_case("dispute", match.id, "approve_club")

    assert response.json["error"] == "action_unavailable"


def test_decision_needs_a_reason(moderation, match):
    response = moderation.decide_case("dispute", match.id, "void_match", reason=" ")

    assert response.status_code == 422


def test_moderator_cannot_decide_their_own_dispute(moderation, moderator, user):
    match = create_disputed_match(user, moderator)

    response = moderation.decide_case("dispute", match.id, "uphold_dispute")

    assert response.json["error"] == "own_case"


def test_case_shows_the_history_of_the_pair(moderation, match, user, opponent):
    create_confirmed_match(opponent, user)
    create_confirmed_match(user, create_user())

    case = moderation.get_case("dispute", match.id)

    assert (len(case["matches"]), case["headToHead"]) == (2, {"wins": 0, "losses": 1})


def test_case_shows_earlier_warnings_and_disputes(moderation, match, user, opponent):
    moderation.apply_action(user, "warn")
    moderation.decide_case("dispute", create_disputed_match(user, opponent).id, "uphold_dispute")

    record = moderation.get_case("dispute", match.id)["records"][0]

    assert (record["warningCount"], record["upheldDisputeCount"]) == (1, 1)
    assert [entry["action"] for entry in record["history"]] == ["uphold_dispute", "warn"]


def test_racing_moderators_produce_one_action(client, moderation, match):
    actions = ["uphold_dispute", "dismiss_dispute"] * 3
    requests = [
        {
            "path": f"/moderation/cases/{match.id}/decision",
            "user": create_user(role=Role.MODERATOR),
            "json": {"kind": "dispute", "action": action, "reason": MODERATOR_REASON},
        }
        for action in actions
    ]

    responses = send_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [204] + [409] * 5
    assert len(moderation.list_audit_entries()) == 1
