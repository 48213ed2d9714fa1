import pytest
from marshmallow import Schema

from cueline.accounts.schemas import AccountSchema
from cueline.core.database import db
from cueline.home.schemas import HomeSchema
from cueline.home.service import build_home
from cueline.matches.models import Match
from cueline.matches.records import select_match_records
from cueline.matches.schemas import MatchSchema
from tests.results.factories import create_confirmed_match, create_pending_match


def test_dump_of_scalar_fields_equals_that_of_marshmallow(user, opponent):
    match = create_confirmed_match(user, opponent)

    assert MatchSchema().dump(match) == Schema.dump(MatchSchema(), match)


def test_dump_of_lists_equals_that_of_marshmallow(user, opponent):
    create_pending_match(user, opponent)
    home = build_home(user)

    assert HomeSchema().dump(home) == Schema.dump(HomeSchema(), home)


def test_dump_of_a_record_equals_that_of_its_model(user, opponent):
    matches = [create_confirmed_match(user, opponent), create_pending_match(user, opponent)]
    records = db.session.scalars(select_match_records().order_by(Match.created_at))

    assert MatchSchema(many=True).dump(records) == MatchSchema(many=True).dump(matches)


def test_missing_attribute_fails_the_dump():
    with pytest.raises(AttributeError):
        AccountSchema().dump({})
