from datetime import timedelta

import pytest
from sqlalchemy import select

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.matches.models import HistorySnapshot
from cueline.privacy.deletion import request_deletion
from cueline.privacy.purge import purge_user
from cueline.results.locks import lock_match
from cueline.results.organizer import change_frames, change_winner
from cueline.stats.tasks import renew_history_snapshots
from tests.factories import create_user
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_snapshots,
    restore_match,
    void_matches,
)


@pytest.fixture
def get_stats(client, user):
    return lambda: client.get("/me/stats?gameType=pool", user=user).json


@pytest.fixture
def interval_of_two(monkeypatch):
    monkeypatch.setattr("cueline.matches.snapshots.SNAPSHOT_INTERVAL", 2)


def get_snapshot_counts():
    return dict(
        db.session.execute(select(HistorySnapshot.user_id, HistorySnapshot.match_count)).all()
    )


def test_snapshot_leaves_stats_unchanged(user, opponent, get_stats):
    create_confirmed_matches(user, opponent, 2)
    create_confirmed_matches(opponent, user, 2)
    expected_stats = get_stats()

    create_snapshots(user)

    assert get_stats() == expected_stats


def test_late_report_after_a_snapshot_is_in_played_order(user, opponent, get_stats):
    create_confirmed_match(user, opponent)
    create_snapshots(user)

    create_confirmed_match(opponent, user, played_at=get_current_time() - timedelta(days=1))

    assert get_stats()["form"] == [False, True]


def test_void_of_other_players_match_invalidates_a_snapshot(user, opponent, get_stats):
    earlier_match = create_confirmed_match(opponent, create_user())
    create_confirmed_match(opponent, user)
    create_snapshots(user)

    void_matches(earlier_match)

    assert get_stats()["rating"] == 1180


def test_restored_match_counts_although_it_precedes_the_snapshot(user, opponent, get_stats):
    first_match, _ = create_confirmed_matches(user, opponent, 2)
    void_matches(first_match)
    create_snapshots(user)

    restore_match(first_match)

    assert get_stats()["wins"] == 2


@pytest.mark.parametrize(
    ("correct_match", "frames_won", "frames_lost"), [(change_frames, 5, 0), (change_winner, 1, 5)]
)
def test_correction_invalidates_a_snapshot(
    user, opponent, get_stats, correct_match, frames_won, frames_lost
):
    match = create_confirmed_match(user, opponent)
    create_snapshots(user)

    with open_transaction() as transaction:
        correct_match(transaction, lock_match(match.id, is_replay=True), frames_won, frames_lost)

    assert get_stats()["frameDifference"] == frames_won - frames_lost


@pytest.mark.usefixtures("interval_of_two")
def test_task_stores_snapshots_of_players_who_reached_the_interval(user, opponent):
    create_confirmed_match(user, opponent)
    create_confirmed_match(user, create_user())

    renew_history_snapshots()

    assert get_snapshot_counts() == {user.id: 2}


@pytest.mark.usefixtures("interval_of_two")
def test_task_keeps_a_snapshot_until_the_next_interval(user, opponent):
    create_confirmed_matches(user, opponent, 2)
    renew_history_snapshots()
    create_confirmed_match(user, opponent)

    renew_history_snapshots()

    assert get_snapshot_counts()[user.id] == 2


def test_purge_deletes_the_snapshot(user, opponent):
    create_confirmed_match(user, opponent)
    create_snapshots(user)

    with open_transaction() as transaction:
        request_deletion(transaction, user)
        purge_user(transaction, user.id)

    assert get_snapshot_counts() == {}
