import pytest

from cueline.accounts.models import UserStatus
from cueline.matches.models import MatchStatus
from cueline.reports.models import ReportStatus
from tests.factories import create_user
from tests.moderation.factories import create_match_report, create_user_report
from tests.results.factories import create_confirmed_match, create_confirmed_matches


@pytest.fixture
def report(user, opponent):
    """A report by `opponent` about `user`."""
    return create_user_report(opponent, user)


def test_actioned_report_costs_ten(moderation, report, user):
    moderation.decide_case("report", report.id, "warn")

    assert (report.status, user.reputation) == (ReportStatus.ACTIONED, -10)


def test_dismissed_report_costs_nothing(moderation, report, user):
    moderation.decide_case("report", report.id, "dismiss_report")

    assert (report.status, user.reputation) == (ReportStatus.DISMISSED, 0)


def test_report_can_end_in_a_suspension(moderation, report, user):
    moderation.decide_case("report", report.id, "suspend")

    assert user.status is UserStatus.SUSPENDED


def test_reports_about_one_player_form_one_case(moderation, report, user):
    create_user_report(create_user(), user)

    (case,) = moderation.list_cases()

    assert (case["id"], len(case["reports"])) == (str(report.id), 2)


def test_reports_closed_together_cost_once(moderation, report, user):
    create_user_report(create_user(), user)

    moderation.decide_case("report", report.id, "warn")

    assert (moderation.list_cases(), user.reputation) == ([], -10)


def test_report_left_out_of_a_decision_stays_open(moderation, report, user):
    other_report = create_user_report(create_user(), user)

    moderation.decide_case("report", report.id, "warn", reportIds=[])

    assert [case["id"] for case in moderation.list_cases()] == [str(other_report.id)]


def test_later_report_of_the_same_match_costs_nothing_more(moderation, user, opponent):
    match = create_confirmed_match(user, opponent)

    for reporter in (opponent, create_user()):
        report = create_match_report(reporter, match)
        moderation.decide_case("report", report.id, "warn", playerId=user.id)

    assert user.reputation == 1 - 10


def test_void_of_a_reported_match_penalizes_only_the_named_player(moderation, user, opponent):
    match = create_confirmed_match(user, opponent)
    report = create_match_report(create_user(), match)

    moderation.decide_case("report", report.id, "void_match", playerId=opponent.id)

    assert (match.status, user.reputation, opponent.reputation) == (MatchStatus.VOIDED, 0, -10)


def test_sanction_for_a_match_needs_a_named_player(moderation, user, opponent):
    report = create_match_report(opponent, create_confirmed_match(user, opponent))

    assert moderation.decide_case("report", report.id, "warn").json["error"] == "player_required"


def test_named_player_must_be_a_party(moderation, report, opponent):
    response = moderation.decide_case("report", report.id, "warn", playerId=opponent.id)

    assert response.json["error"] == "player_required"


def test_report_about_a_player_can_void_their_matches(moderation, report, user):
    matches = create_confirmed_matches(user, create_user(), 2)

    moderation.decide_case(
        "report", report.id, "void_match", matchIds=[item.id for item in matches]
    )

    assert {match.status for match in matches} == {MatchStatus.VOIDED}


def test_report_cannot_void_a_match_of_other_players(moderation, report, opponent):
    match = create_confirmed_match(opponent, create_user())

    response = moderation.decide_case("report", report.id, "void_match", matchIds=[match.id])

    assert response.json["error"] == "matches_required"


def test_case_does_not_reveal_the_reporter(moderation, report, opponent):
    case_text = str(moderation.get_case("report", report.id))

    assert str(opponent.id) not in case_text


def test_reported_moderator_cannot_read_the_report(moderation, moderator, user):
    create_user_report(user, moderator)

    (case,) = moderation.list_cases()

    assert (case["isOwn"], case["reports"]) == (True, [])


def test_moderator_cannot_decide_a_report_that_they_made(moderation, moderator, user):
    report = create_user_report(moderator, user)

    assert moderation.decide_case("report", report.id, "warn").json["error"] == "own_case"


def test_moderator_cannot_sanction_a_player_whom_they_reported(moderation, moderator, user):
    create_user_report(moderator, user)

    assert moderation.apply_action(user, "suspend").json["error"] == "own_case"


def test_reporter_is_told_the_outcome(moderation, services, report, opponent):
    moderation.decide_case("report", report.id, "dismiss_report")

    (push,) = services.push_sender.messages
    assert (push.user_id, push.title) == (opponent.id, "Your report was reviewed")
