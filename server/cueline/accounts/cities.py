from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import City, CityAlias
from cueline.core.database import db, get_row
from cueline.core.text import build_name_key

CITY_SUGGESTION_COUNT = 10


@dataclass(frozen=True)
class CityChoice:
    """A city as a player named it. The other fields matter only if no such city exists yet."""

    name: str
    region: str | None = None
    country: str | None = None
    time_zone: str = "UTC"


def search_cities(query: str) -> Sequence[City]:
    """Return cities whose name contains `query`, those that start with it first."""
    key = build_name_key(query)
    return db.session.scalars(
        select(City)
        .where(City.name_key.contains(key))
        .order_by(City.name_key.startswith(key).desc(), City.name_key, City.region_key)
        .limit(CITY_SUGGESTION_COUNT)
    ).all()


def find_city(name: str, region: str | None = None) -> City | None:
    """Return the city called `name`. Only two different stated regions tell namesakes apart."""
    region_key = build_name_key(region or "")
    statement = select(City).where(City.name_key == build_name_key(name))
    if region_key:
        statement = statement.where(City.region_key.in_([region_key, ""]))
    return db.session.scalars(
        statement.order_by((City.region_key == region_key).desc(), City.region_key)
    ).first()


def find_merge_target(name: str, region: str | None) -> City | None:
    """Return the city that one called `name` was merged into. Another `region` is a namesake."""
    region_key = build_name_key(region or "")
    statement = select(City).join(CityAlias).where(CityAlias.name_key == build_name_key(name))
    if region_key:
        statement = statement.where(
            (CityAlias.region_key == region_key) | (City.region_key == region_key)
        )
    return db.session.scalars(statement.order_by(CityAlias.region_key)).first()


def find_or_create_city(choice: CityChoice) -> City:
    city = find_city(choice.name, choice.region) or find_merge_target(choice.name, choice.region)
    if city is not None:
        return city
    keys = {
        "name_key": build_name_key(choice.name),
        "region_key": build_name_key(choice.region or ""),
    }
    # A concurrent sign-up may insert the same city first.
    db.session.execute(
        insert(City)
        .values(
            name=choice.name,
            region=choice.region if keys["region_key"] else None,
            country=choice.country,
            time_zone=choice.time_zone,
            **keys,
        )
        .on_conflict_do_nothing()
    )
    return db.session.scalars(select(City).filter_by(**keys)).one()


def resolve_city(choice: UUID | CityChoice) -> City:
    """Return the suggested city with id `choice`, or the city that `choice` names."""
    return get_row(City, choice) if isinstance(choice, UUID) else find_or_create_city(choice)


def select_region_city_ids(city: City) -> Select[UUID]:
    """Select the ids of the cities in the region of `city`; only its own if it has no region."""
    if not city.region_key:
        return select(City.id).where(City.id == city.id)
    return select(City.id).where(
        City.region_key == city.region_key, City.country.is_not_distinct_from(city.country)
    )
