"""Confirmations and voids from separate processes, each with its own database connection."""

import multiprocessing
from itertools import combinations
from random import Random

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.matches.models import Match
from cueline.results.responses import confirm_match
from tests.factories import create_users
from tests.ratings.reference import assert_stored_values_equal_reference
from tests.results.factories import (
    create_confirmed_match,
    create_pending_match,
    restore_match,
    void_matches,
)

CONFIRMING_PROCESS_COUNT = 3
TIMEOUT_SECONDS = 120


def confirm_by_id(match_id):
    confirmer = db.session.get(User, db.session.get(Match, match_id).confirmer_id)
    with open_transaction() as transaction:
        confirm_match(transaction, confirmer, match_id)


def void_by_id(match_id):
    void_matches(db.session.get(Match, match_id))


def restore_by_id(match_id):
    restore_match(db.session.get(Match, match_id))


def run_operations(app, barrier, operation, match_ids):
    # The forked process must not use its parent's connections.
    db.engine.dispose(close=False)
    barrier.wait(TIMEOUT_SECONDS)
    for match_id in match_ids:
        with app.app_context():
            operation(match_id)


def run_processes(app, jobs):
    """Run each `(operation, matches)` in a process of its own, and return the exit codes."""
    context = multiprocessing.get_context("fork")
    barrier = context.Barrier(len(jobs))
    processes = [
        context.Process(
            target=run_operations,
            args=(app, barrier, operation, [match.id for match in matches]),
            daemon=True,
        )
        for operation, matches in jobs
    ]
    db.session.commit()
    for process in processes:
        process.start()
    for process in processes:
        process.join(TIMEOUT_SECONDS)
    return [process.exitcode for process in processes]


def test_confirmations_racing_with_voids_leave_exact_ratings(app, services):
    random = Random(1)
    pairs = [random.sample(pair, 2) for pair in combinations(create_users(7), 2)]
    random.shuffle(pairs)
    confirmed_matches = [create_confirmed_match(*pair) for pair in pairs[:10]]
    pending_matches = [create_pending_match(*pair) for pair in pairs * 2]
    void_matches(confirmed_matches[2])
    # A later replay can repair the damage of a race, so the confirmations outlast the replays.
    jobs = [(void_by_id, confirmed_matches[:2]), (restore_by_id, [confirmed_matches[2]])]
    for index in range(CONFIRMING_PROCESS_COUNT):
        jobs.append((confirm_by_id, pending_matches[index::CONFIRMING_PROCESS_COUNT]))

    exit_codes = run_processes(app, jobs)

    assert exit_codes == [0] * len(jobs)
    assert_stored_values_equal_reference()
