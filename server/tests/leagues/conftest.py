import pytest

from tests.leagues.factories import create_running_league, get_season, list_entrants


@pytest.fixture
def group(services):
    """A running league of one division with three entrants."""
    return create_running_league(3)


@pytest.fixture
def season(group):
    return get_season(group)


@pytest.fixture
def players(season):
    """The entrants of `season` in their first table order."""
    return list_entrants(season)
