from sqlalchemy import select

from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.ratings.verification import find_differences
from tests.faults.clients import send_with_retries
from tests.results.factories import build_report_body

COMMIT_MESSAGE = b"COMMIT\0"


def record_and_confirm_match(api, reporter_headers, opponent, opponent_headers):
    """Retry both steps as the app does, and return the id of the match."""
    body = build_report_body(opponent, isSeparateMatch=True)
    match_id = send_with_retries(api, "POST", "/matches", reporter_headers, json=body).json()["id"]
    send_with_retries(api, "POST", f"/matches/{match_id}/confirm", opponent_headers)
    return match_id


def list_match_statuses():
    db.session.rollback()
    return db.session.scalars(select(Match.status)).all()


def assert_results_applied_once(expected_match_count):
    """Assert the number of matches, and that `flask verify-ratings` would find no difference."""
    assert list_match_statuses() == [MatchStatus.CONFIRMED] * expected_match_count
    assert list(find_differences()) == []
