"""Correction of the cities that players created at sign-up."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import City, CityAlias, User
from cueline.accounts.profiles import CITY_TAGS, PROFILE_TAGS
from cueline.clubs.models import Club
from cueline.core.database import Base, db, get_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.pagination import Page, fetch_page
from cueline.core.realtime import publish_change
from cueline.core.results_lock import lock_results
from cueline.core.text import build_name_key
from cueline.moderation import errors
from cueline.moderation.audit import ActionContext, record_action
from cueline.moderation.models import ModerationAction


@dataclass(frozen=True)
class CityUsage:
    city: City
    player_count: int
    club_count: int


def fetch_cities(query: str, cursor: str | None, limit: int) -> Page[CityUsage]:
    """Fetch cities by name, so that misspellings are next to each other."""
    statement = select(City).where(City.name_key.contains(build_name_key(query)))
    page = fetch_page(statement, [City.name_key, City.region_key], cursor, limit)
    city_ids = [city.id for city in page.items]
    player_counts, club_counts = (count_by_city(model, city_ids) for model in (User, Club))
    usages = [
        CityUsage(city, player_counts.get(city.id, 0), club_counts.get(city.id, 0))
        for city in page.items
    ]
    return Page(usages, page.next_cursor)


def count_by_city(model: type[User | Club], city_ids: list[UUID]) -> dict[UUID, int]:
    statement = select(model.city_id, func.count()).where(model.city_id.in_(city_ids))
    return {row[0]: row[1] for row in db.session.execute(statement.group_by(model.city_id))}


def edit_city(context: ActionContext, city_id: UUID, choice: CityChoice) -> City:
    city = lock_city(city_id)
    name_key, region_key = build_name_key(choice.name), build_name_key(choice.region or "")
    namesake_id = db.session.scalar(
        select(City.id)
        .filter_by(name_key=name_key, region_key=region_key)
        .where(City.id != city.id)
    )
    if namesake_id is not None:
        raise RefusalError(errors.CITY_EXISTS, {"cityId": namesake_id})
    subject_name = city.name if city.name == choice.name else f"{city.name} → {choice.name}"
    city.name, city.name_key = choice.name, name_key
    city.region, city.region_key = (choice.region if region_key else None), region_key
    city.country, city.time_zone = choice.country, choice.time_zone
    record_action(context, ModerationAction.EDIT_CITY, subject_name=subject_name)
    publish_city_change(context, city)
    return city


def merge_city(context: ActionContext, city_id: UUID, target_city_id: UUID) -> City:
    """Move everything in the city to the target, and replace the city with an alias."""
    if city_id == target_city_id:
        raise RefusalError(errors.SAME_CITY)
    city = lock_city(city_id)
    target = get_row(City, target_city_id)
    for table in Base.metadata.tables.values():
        for foreign_key in table.foreign_keys:
            if foreign_key.column is City.__table__.c.id:
                column = foreign_key.parent
                db.session.execute(
                    update(table).where(column == city.id).values({column: target.id})
                )
    db.session.merge(
        CityAlias(name_key=city.name_key, region_key=city.region_key, city_id=target.id)
    )
    db.session.delete(city)
    record_action(context, ModerationAction.MERGE_CITY, subject_name=f"{city.name} → {target.name}")
    publish_city_change(context, target)
    return target


def lock_city(city_id: UUID) -> City:
    """Lock the row against new references too. A merge updates user and event rows in any order."""
    lock_results(is_replay=True)
    city = db.session.get(City, city_id, with_for_update=True, populate_existing=True)
    if city is None:
        raise RefusalError(NOT_FOUND)
    return city


def publish_city_change(context: ActionContext, city: City) -> None:
    user_ids = db.session.scalars(select(User.id).where(User.city_id == city.id))
    publish_change(context.transaction, user_ids, *PROFILE_TAGS, *CITY_TAGS)
