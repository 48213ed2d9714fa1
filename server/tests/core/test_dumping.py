import pytest
from marshmallow import Schema

from cueline.accounts.schemas import AccountSchema
from cueline.home.schemas import HomeSchema
from cueline.home.service import build_home
from cueline.matches.schemas import MatchSchema
from tests.results.factories import create_confirmed_match, create_pending_match


def test_dump_of_scalar_fields_equals_that_of_marshmallow(user, opponent):
    match = create_confirmed_match(user, opponent)

    assert MatchSchema().dump(match) == Schema.dump(MatchSchema(), match)


def test_dump_of_lists_equals_that_of_marshmallow(user, opponent):
    create_pending_match(user, opponent)
    home = build_home(user)

    assert HomeSchema().dump(home) == Schema.dump(HomeSchema(), home)


def test_missing_attribute_fails_the_dump():
    with pytest.raises(AttributeError):
        AccountSchema().dump({})
