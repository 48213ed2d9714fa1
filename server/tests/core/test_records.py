from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import false, select

from cueline.accounts.models import City, User
from cueline.accounts.schemas import PlayerSummarySchema
from cueline.accounts.summaries import PLAYER_SUMMARY
from cueline.core.database import db
from cueline.core.records import RecordBundle


@dataclass
class CityRecord:
    id: UUID
    name: str
    resident: object


CITY_RECORD = RecordBundle(CityRecord, City, resident=PLAYER_SUMMARY)


def test_record_holds_its_columns_and_nested_records(user):
    record = db.session.scalars(select(CITY_RECORD).join(User, User.city_id == City.id)).one()

    assert (record.name, record.resident.id) == (user.city.name, user.id)


def test_record_of_an_unmatched_outer_join_is_none(user):
    statement = select(CITY_RECORD).select_from(City).outerjoin(User, false())

    assert db.session.scalars(statement).one().resident is None


def test_player_summary_dumps_like_its_user(user):
    user.photo_key = "portrait"

    summary = db.session.scalars(select(PLAYER_SUMMARY)).one()

    assert PlayerSummarySchema().dump(summary) == PlayerSummarySchema().dump(user)
