"""Lists of clubs."""

import math

from sqlalchemy import ColumnElement, Double, Select, case, func, or_, select
from sqlalchemy.orm import contains_eager, with_expression

from cueline.accounts.models import City, User
from cueline.clubs.models import Club
from cueline.core.pagination import Page, fetch_page
from cueline.core.text import build_name_key

EARTH_RADIUS_KM = 6371.0
NEARBY_RADIUS_KM = 100
NEARBY_LATITUDE_DEGREES = math.degrees(NEARBY_RADIUS_KM / EARTH_RADIUS_KM)
# Longer than any real distance, so that clubs without coordinates sort last.
UNKNOWN_DISTANCE_KM = 100_000.0


def select_visible_clubs(user: User) -> Select[Club]:
    return (
        select(Club)
        .join(Club.city)
        .options(contains_eager(Club.city))
        .where(or_(Club.approved, Club.suggested_by_id == user.id))
    )


def fetch_clubs(user: User, query: str, cursor: str | None, limit: int) -> Page[Club]:
    """List the clubs of the user's city, or those of any city that match `query`."""
    is_in_own_city = Club.city_id == user.city_id
    key = build_name_key(query)
    condition = Club.name_key.contains(key) | City.name_key.contains(key) if key else is_in_own_city
    sort_keys = [case((is_in_own_city, 0), else_=1), Club.name_key, Club.id]
    return fetch_page(select_visible_clubs(user).where(condition), sort_keys, cursor, limit)


def fetch_nearby_clubs(
    user: User, lat: float, lng: float, cursor: str | None, limit: int
) -> Page[Club]:
    """List the clubs within `NEARBY_RADIUS_KM` or in the user's city, nearest first."""
    distance_km = build_distance_expression(lat, lng)
    is_in_latitude_band = Club.lat.between(
        lat - NEARBY_LATITUDE_DEGREES, lat + NEARBY_LATITUDE_DEGREES
    )
    is_nearby = is_in_latitude_band & (distance_km <= NEARBY_RADIUS_KM)
    statement = (
        select_visible_clubs(user)
        .where(is_nearby | (Club.city_id == user.city_id))
        .options(with_expression(Club.distance_km, distance_km))
    )
    sort_keys = [func.coalesce(distance_km, UNKNOWN_DISTANCE_KM), Club.name_key, Club.id]
    return fetch_page(statement, sort_keys, cursor, limit)


def build_distance_expression(lat: float, lng: float) -> ColumnElement[float]:
    """Return the great-circle distance to a club in kilometres; null without coordinates."""
    polar_term = func.sind(lat) * func.sind(Club.lat)
    equatorial_term = func.cosd(lat) * func.cosd(Club.lat) * func.cosd(Club.lng - lng)
    # Rounding can push the cosine beyond the domain of acos.
    cosine = func.greatest(-1.0, func.least(1.0, polar_term + equatorial_term))
    return case((Club.lat.is_not(None), func.acos(cosine, type_=Double) * EARTH_RADIUS_KM))
