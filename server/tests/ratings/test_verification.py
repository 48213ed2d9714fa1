import pytest
from sqlalchemy import delete, update

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.matches.models import Match
from cueline.ratings.models import Rating, ReputationEntry
from tests.results.factories import create_confirmed_matches, create_snapshots


@pytest.fixture
def run_verification(app, user, opponent):
    create_confirmed_matches(user, opponent, 2)
    create_snapshots(user)

    def run_command():
        db.session.commit()
        return app.test_cli_runner().invoke(args=["verify-ratings"])

    return run_command


def test_consistent_data_passes(run_verification):
    assert run_verification().exit_code == 0


@pytest.mark.parametrize(
    ("corruption", "expected_prefix"),
    [
        pytest.param(update(Rating).values(value=1300), "rating ", id="rating"),
        pytest.param(update(Rating).values(rated_matches=3), "rating ", id="rated count"),
        pytest.param(delete(Rating), "rating ", id="missing rating"),
        pytest.param(update(Match).values(rating_delta_a=1), "match ", id="delta"),
        pytest.param(update(User).values(reputation=7), "reputation ", id="reputation"),
        pytest.param(delete(ReputationEntry), "reputation ", id="ledger"),
        pytest.param(update(Match).values(frames_b=0), "history ", id="snapshot"),
    ],
)
def test_difference_is_reported(run_verification, corruption, expected_prefix):
    db.session.execute(corruption)

    result = run_verification()

    assert result.exit_code == 1
    assert result.output.startswith(expected_prefix)
