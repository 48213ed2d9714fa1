from cueline.accounts import schemas
from cueline.accounts.authentication import get_current_user
from cueline.accounts.cities import search_cities
from cueline.accounts.models import City, User
from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.localization import Language
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction

account_blueprint = Blueprint("account", __name__)
city_blueprint = Blueprint("cities", __name__)


@account_blueprint.get("/me")
@account_blueprint.response(200, schemas.AccountSchema)
def get_account() -> User:
    """Return the caller's account, private fields included."""
    return get_current_user()


@account_blueprint.put("/me/language")
@account_blueprint.body(schemas.LanguageRequestSchema)
@account_blueprint.response(200, schemas.AccountSchema)
def set_language(language: Language) -> User:
    """Set the language of the caller's pushes and e-mails."""
    user = get_current_user()
    with open_transaction():
        user.language = language
    return user


@city_blueprint.get("/cities")
@city_blueprint.query(schemas.CityQuerySchema)
@city_blueprint.response(200, build_page_schema(schemas.CitySchema))
@allow_anonymous
def list_cities(query: str) -> Page[City]:
    """Suggest existing cities, ignoring case, accents and spacing."""
    return Page(search_cities(query))
