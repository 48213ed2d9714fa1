import pytest

from tests.factories import create_user, create_users
from tests.tournaments.factories import DOUBLE, create_live_tournament


@pytest.fixture
def organizer(services):
    return create_user("Olga Sokolova")


@pytest.fixture
def players(services):
    return create_users(4)


@pytest.fixture
def single(organizer, players):
    """A live single elimination. Match 1 is seeds 1 and 4, match 2 is 2 and 3, 3 is the final."""
    return create_live_tournament(organizer, players)


@pytest.fixture
def double(organizer, players):
    """Matches 1 and 2 as in `single`, 3 and 5 losers, 4 winners, 6 the final and 7 its reset."""
    return create_live_tournament(organizer, players, format=DOUBLE)
