from datetime import timedelta

import pytest

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.localization import Language
from cueline.matches.models import ConfirmationMethod, MatchStatus
from cueline.results.tasks import (
    auto_confirm_matches,
    expire_scheduled_matches,
    remind_unopened_results,
)
from tests.ratings.queries import get_pool_ratings
from tests.results.factories import (
    create_disputed_match,
    create_pending_match,
    create_scheduled_match,
)


@pytest.fixture
def run_jobs_after(time_machine):
    def run_jobs(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        remind_unopened_results()
        auto_confirm_matches()
        expire_scheduled_matches()
        # Tasks use a database session of their own.
        db.session.expire_all()

    return run_jobs


def test_result_is_still_pending_after_71_hours(run_jobs_after, user, opponent):
    match = create_pending_match(user, opponent)

    run_jobs_after(hours=71)

    assert (match.is_pending, get_pool_ratings(user, opponent)) == (True, [1200, 1200])


def test_result_is_confirmed_automatically_after_72_hours(run_jobs_after, user, opponent):
    match = create_pending_match(user, opponent)

    run_jobs_after(hours=72)

    assert match.confirmation_method is ConfirmationMethod.AUTOMATIC
    assert get_pool_ratings(user, opponent) == [1220, 1180]


def test_deletion_by_the_loser_does_not_take_away_a_reported_win(
    client, run_jobs_after, user, opponent
):
    create_pending_match(user, opponent)
    client.post("/me/deletion", user=opponent)

    run_jobs_after(hours=72)

    assert get_pool_ratings(user) == [1220]


def test_72_hours_run_from_receipt(run_jobs_after, user, opponent):
    match = create_pending_match(user, opponent, played_at=get_current_time() - timedelta(days=5))

    run_jobs_after(hours=1)

    assert match.is_pending


def test_disputed_result_is_never_confirmed_automatically(run_jobs_after, user, opponent):
    match = create_disputed_match(user, opponent)

    run_jobs_after(days=30)

    assert match.status is MatchStatus.DISPUTED


def test_no_email_is_sent_within_24_hours(run_jobs_after, services, user, opponent):
    create_pending_match(user, opponent)

    run_jobs_after(hours=23)

    assert services.mail_sender.messages == []


def test_unopened_result_is_emailed_once(run_jobs_after, services, user, opponent):
    create_pending_match(user, opponent)

    run_jobs_after(hours=24)
    run_jobs_after(hours=24)

    (message,) = services.mail_sender.messages
    assert message.recipient == opponent.email
    assert "you lost 3–5 to Mira Holt" in message.body


def test_email_uses_the_language_of_the_recipient(run_jobs_after, services, user, opponent):
    opponent.language = Language.RU
    db.session.commit()
    create_pending_match(user, opponent)

    run_jobs_after(hours=24)

    assert "Пул: ваше поражение 3–5" in services.mail_sender.messages[0].body


def test_email_names_a_deleted_reporter_in_that_language(
    run_jobs_after, client, services, user, opponent
):
    opponent.language = Language.RU
    create_pending_match(user, opponent)
    client.post("/me/deletion", user=user)

    run_jobs_after(hours=24)

    assert "Удалённый игрок" in services.mail_sender.messages[0].subject


def test_opened_result_is_not_emailed(run_jobs_after, client, services, user, opponent):
    client.get(f"/matches/{create_pending_match(user, opponent).id}", user=opponent)

    run_jobs_after(hours=24)

    assert services.mail_sender.messages == []


def test_result_opened_only_by_its_reporter_is_emailed(
    run_jobs_after, client, services, user, opponent
):
    client.get(f"/matches/{create_pending_match(user, opponent).id}", user=user)

    run_jobs_after(hours=24)

    assert len(services.mail_sender.messages) == 1


def test_failed_email_is_sent_by_the_next_run(
    run_jobs_after, services, user, opponent, monkeypatch
):
    def refuse_connection(message):
        raise ConnectionRefusedError

    create_pending_match(user, opponent)
    with monkeypatch.context() as patch:
        patch.setattr(services.mail_sender, "send", refuse_connection)
        run_jobs_after(hours=24)

    run_jobs_after(minutes=10)

    assert len(services.mail_sender.messages) == 1


@pytest.mark.parametrize(
    ("day_count", "expected_status"), [(13, MatchStatus.SCHEDULED), (14, MatchStatus.CANCELLED)]
)
def test_scheduled_match_expires_14_days_after_its_time(
    run_jobs_after, user, opponent, day_count, expected_status
):
    match = create_scheduled_match(user, opponent, scheduled_at=get_current_time())

    run_jobs_after(days=day_count)

    assert match.status is expected_status
