from datetime import timedelta

import pytest

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.moderation.models import CaseKind
from cueline.reports.detection import open_system_report
from cueline.reports.models import ReportTargetType, ReportTrigger
from tests.clubs.factories import create_club
from tests.database import count_request_queries
from tests.factories import create_user, create_users
from tests.leagues.factories import create_league
from tests.moderation.factories import create_match_report, create_user_report, suspend_user
from tests.results.factories import (
    create_confirmed_match,
    create_disputed_match,
    create_pending_match,
)
from tests.tournaments.factories import create_tournament


def create_case_of_every_kind(moderator, user):
    organizer, opponent = create_users(2)
    create_club(f"Club {organizer.id}", suggested_by=opponent)
    create_disputed_match(opponent, user)
    create_match_report(user, create_confirmed_match(opponent, user))
    with open_transaction() as transaction:
        trigger = ReportTrigger.ONE_SIDED_PAIR
        open_system_report(transaction, trigger, ReportTargetType.USER, opponent.id, user.id)
    create_pending_match(organizer, user)
    create_league(organizer)
    create_tournament(organizer)
    suspend_user(moderator, organizer)


@pytest.fixture
def every_case(moderator, user):
    create_case_of_every_kind(moderator, user)


def test_queue_counts_every_kind_whatever_the_filter(moderation, every_case):
    counts = moderation.get("/moderation/cases", kind="club").json["counts"]

    assert counts == [{"kind": kind, "count": 1} for kind in CaseKind]


def test_filter_lists_only_its_kind(moderation, every_case):
    for kind in CaseKind:
        assert [case["kind"] for case in moderation.list_cases(kind=kind)] == [kind]


def test_every_listed_case_opens_with_actions(moderation, every_case):
    cases = [moderation.get_case(case["kind"], case["id"]) for case in moderation.list_cases()]

    assert [bool(case["actions"]) for case in cases] == [True] * len(CaseKind)


def test_queue_uses_a_constant_number_of_queries(client, moderator, user, every_case):
    expected_count = count_request_queries(client, "/moderation/cases", moderator)
    create_case_of_every_kind(moderator, create_user())

    assert count_request_queries(client, "/moderation/cases", moderator) == expected_count


def test_pages_run_oldest_first_across_kinds(moderation, user, opponent, time_machine):
    report = create_user_report(user, opponent)
    time_machine.move_to(get_current_time() - timedelta(days=1))
    match = create_disputed_match(user, opponent)

    first_page = moderation.get("/moderation/cases", limit=1).json
    cases = first_page["items"] + moderation.list_cases(cursor=first_page["nextCursor"])

    assert [case["id"] for case in cases] == [str(match.id), str(report.id)]


def test_player_cannot_read_the_queue(client, user):
    assert client.get("/moderation/cases", user=user).status_code == 403


def test_case_of_another_kind_is_not_found(moderation, user, opponent):
    match = create_pending_match(user, opponent)

    assert moderation.get_case("dispute", match.id)["error"] == "not_found"
