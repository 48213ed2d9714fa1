from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.matches.models import ConfirmationMethod
from cueline.reports.models import Report, ReportTrigger
from cueline.results.confirmation import apply_confirmation
from cueline.results.entries import ResultEntry
from cueline.results.organizer import enter_confirmed_result
from cueline.rules.game_types import GameType
from tests.factories import create_user
from tests.moderation.factories import REPORT_REASON
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_disputed_match,
    create_scheduled_match,
)


@pytest.fixture
def post_report(client, user):
    def send_report(target_type, target_id):
        body = {"targetType": target_type, "targetId": str(target_id), "reason": REPORT_REASON}
        return client.post("/reports", user=user, json=body)

    return send_report


@pytest.fixture
def play_rated_matches(user, opponent, time_machine):
    def play_matches(outcomes, interval=timedelta(days=2, hours=12)):
        for is_win in outcomes:
            time_machine.move_to(get_current_time() + interval)
            create_confirmed_match(opponent, user, frames_lost=7 if is_win else 3)

    return play_matches


def list_system_reports():
    return [(report.trigger, report.target_id) for report in db.session.scalars(select(Report))]


def dismiss_dispute(disputer):
    match = create_disputed_match(create_user(), disputer)
    with open_transaction() as transaction:
        apply_confirmation(transaction, match, ConfirmationMethod.MODERATOR)


def enter_own_result(organizer, opponent, frames_a, frames_b):
    entry = ResultEntry(
        game_type=GameType.POOL,
        player_a_id=organizer.id,
        player_b_id=opponent.id,
        frames_a=frames_a,
        frames_b=frames_b,
        played_at=get_current_time(),
    )
    with open_transaction() as transaction:
        return enter_confirmed_result(transaction, organizer, entry)


def test_player_can_be_reported(post_report, opponent):
    assert post_report("user", opponent.id).json["status"] == "open"


def test_confirmed_match_of_other_players_can_be_reported(post_report, opponent):
    match = create_confirmed_match(opponent, create_user())

    assert post_report("match", match.id).status_code == 201


def test_match_without_result_cannot_be_reported(post_report, user, opponent):
    assert post_report("match", create_scheduled_match(user, opponent).id).status_code == 404


@pytest.mark.parametrize("target_type", ["user", "match"])
def test_unknown_target_is_refused(post_report, target_type):
    assert post_report(target_type, uuid4()).status_code == 404


def test_player_cannot_report_themselves(post_report, user):
    assert post_report("user", user.id).json["error"] == "own_account_reported"


def test_second_open_report_of_one_target_is_refused(post_report, opponent):
    post_report("user", opponent.id)

    assert post_report("user", opponent.id).json["error"] == "already_reported"


def test_ninth_straight_rated_win_opens_one_report(play_rated_matches, user):
    play_rated_matches([True] * 8)
    assert list_system_reports() == []

    play_rated_matches([True] * 2)

    assert list_system_reports() == [(ReportTrigger.ONE_SIDED_PAIR, user.id)]


def test_wins_spread_over_more_than_30_days_open_no_report(play_rated_matches):
    play_rated_matches([True] * 9, interval=timedelta(days=4))

    assert list_system_reports() == []


def test_unrated_wins_open_no_report(user, opponent):
    create_confirmed_matches(user, opponent, 9)

    assert list_system_reports() == []


def test_third_dismissed_dispute_opens_a_report(user):
    for _ in range(3):
        dismiss_dispute(user)

    assert list_system_reports() == [(ReportTrigger.DISMISSED_DISPUTES, user.id)]


def test_dismissed_dispute_is_forgotten_after_30_days(user, time_machine):
    dismiss_dispute(user)
    time_machine.move_to(get_current_time() + timedelta(days=31))

    dismiss_dispute(user)
    dismiss_dispute(user)

    assert list_system_reports() == []


def test_entry_of_the_organizers_own_win_opens_a_report(user, opponent):
    match = enter_own_result(user, opponent, 5, 3)

    assert list_system_reports() == [(ReportTrigger.ORGANIZER_OWN_WIN, match.id)]


def test_entry_of_the_organizers_own_loss_opens_no_report(user, opponent):
    enter_own_result(user, opponent, 3, 5)

    assert list_system_reports() == []
