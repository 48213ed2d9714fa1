from cueline.accounts.cities import find_or_create_city
from cueline.clubs import service
from cueline.core.transaction import open_transaction
from dev.users import DEFAULT_CITY


def create_club(name="Northern Cue Club", *, city=DEFAULT_CITY, suggested_by=None, **details):
    """Create a club in Leeds, which is approved unless `suggested_by` is given."""
    with open_transaction():
        club_details = service.ClubDetails(name, **details)
        return service.create_club(find_or_create_city(city), club_details, suggested_by)
